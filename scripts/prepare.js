import { relative } from 'node:path';
import { ROOT } from './support/run.js';
import { buildWebApp } from './support/webBuild.js';

// npm runs this when the project is installed from a git URL, which needs the web app built. It also
// runs it on every install inside the checkout, which does not.
if (relative(ROOT, process.env.INIT_CWD ?? ROOT) !== '') await buildWebApp();

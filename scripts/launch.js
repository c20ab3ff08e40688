import { installServer } from './support/install.js';
import { buildWebApp } from './support/webBuild.js';

// Sets a checkout up, then is the `boiler-service` command, with the same arguments.
await installServer();
await buildWebApp();
await import('../server/bin/boiler-service.js');

import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { APP, ROOT, setUp, succeeds } from './run.js';

const packagesIn = (file) => (existsSync(file) ? JSON.parse(readFileSync(file)).packages : {});

const matchesLockFile = (folder) => {
  const installed = packagesIn(join(folder, 'node_modules/.package-lock.json'));
  return Object.entries(packagesIn(join(folder, 'package-lock.json'))).every(
    ([path, { version, optional, devOptional }]) =>
      path === '' || optional || devOptional || installed[path]?.version === version,
  );
};

const install = (title, folder) =>
  setUp(title, 'npm', ['ci', '--include=dev', '--no-audit', '--no-fund', '--loglevel=error'], {
    cwd: folder,
    // An outer `npm install --global` or `npm pack --dry-run` hands its settings down.
    env: { npm_config_global: 'false', npm_config_dry_run: 'false' },
  });

// The embedded database is native code, which a change of Node version leaves unusable.
const databaseOpens = () =>
  succeeds(
    process.execPath,
    [
      '--input-type=module',
      '--eval',
      `import { openDatabase } from './server/src/database/index.js'; await openDatabase({});`,
    ],
    { stdio: 'ignore' },
  );

export const installServer = async () => {
  if (matchesLockFile(ROOT) && (await databaseOpens())) return;
  await install('Installing the server’s packages (up to two minutes)', ROOT);
};

export const installApp = async () => {
  if (!matchesLockFile(APP)) await install('Installing the app’s packages (2 GB, a minute)', APP);
};

import { installApp } from './install.js';
import { APP, setUp } from './run.js';

/** Bundles the app into a folder under app/. Needs no SDK and no network. */
export const exportApp = async (title, folder, args) => {
  await installApp();
  await setUp(
    title,
    process.execPath,
    ['node_modules/expo/bin/cli', 'export', '--output-dir', folder, ...args],
    { cwd: APP, env: { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
};

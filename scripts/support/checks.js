import { exportApp } from './expo.js';
import { installApp } from './install.js';
import { succeeds } from './run.js';

/** Checks that are not tests, each counted as one. */
export const CHECKS = {
  lint: async () => {
    await installApp();
    const passed = await succeeds('npm', ['run', 'lint']);
    return passed ? { passed: 1 } : { failed: 1 };
  },

  // The web build accepts imports that a phone does not.
  phones: async () => {
    // Hermes ships no compiler for Linux on Arm.
    const bytecode =
      process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
    const platforms = ['--platform', 'android', '--platform', 'ios'];
    await exportApp('Bundling for Android and iOS', 'dist/phones', [...platforms, ...bytecode]);
    return { passed: 1 };
  },
};

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '../..');
export const APP = join(ROOT, 'app');

const HEARTBEAT_MS = 15_000;

/** Runs a program on this terminal, and says whether it succeeded. */
export const succeeds = async (program, args, { cwd = ROOT, env, ...options } = {}) => {
  const child = spawn(program, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: 'inherit',
    // On Windows, npm is a batch file.
    shell: process.platform === 'win32' && program === 'npm',
    ...options,
  });
  const [code] = await once(child, 'exit');
  return code === 0;
};

/** A set-up step, which must succeed. It talks on stderr, and leaves stdout to the real command. */
export const setUp = async (title, program, args, options) => {
  console.error(`${title}…`);
  const began = Date.now();
  const heartbeat = setInterval(
    () => console.error(`  still working (${Math.round((Date.now() - began) / 1000)} s)`),
    HEARTBEAT_MS,
  );
  const passed = await succeeds(program, args, { stdio: ['ignore', 2, 2], ...options });
  clearInterval(heartbeat);
  if (passed) return;
  console.error(`${title} failed. The cause is above.`);
  process.exit(1);
};

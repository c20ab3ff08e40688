import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const BIN = join(import.meta.dirname, '../../bin/boiler-service.js');

// Whoever runs the tests may have a real server's settings in their environment.
const CLEAN_ENV = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !name.startsWith('BOILER_SERVICE_')),
);

/** A folder that is removed when the test `t` ends. */
export const temporaryFolder = (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'boiler-service-test-'));
  t.after(() => rmSync(folder, { recursive: true, force: true, maxRetries: 5 }));
  return folder;
};

export const launch = (args, { command = [process.execPath, BIN], env, cwd } = {}) => {
  const child = spawn(command[0], [...command.slice(1), ...args], {
    cwd,
    env: { ...CLEAN_ENV, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const output = { stdout: '', stderr: '' };
  for (const name of Object.keys(output)) {
    child[name].setEncoding('utf8').on('data', (text) => (output[name] += text));
  }
  return { child, output, ended: once(child, 'close').then(([code]) => ({ code, ...output })) };
};

/** Runs `boiler-service` to its end, and gives `{ code, stdout, stderr }`. */
export const runCommand = (args, options) => launch(args, options).ended;

/**
 * Starts `boiler-service serve` or `demo` on a free port, until the test `t` ends. `link` is the
 * first manager's, and `people` are the demo's.
 */
export const startCommand = async (t, [name, ...args], options) => {
  const { child, output, ended } = launch([name, '--port', '0', ...args], options);
  const stop = (signal = 'SIGTERM') => {
    child.kill(signal);
    return ended;
  };
  t.after(() => stop());
  await Promise.race([once(child.stdout, 'data'), ended]);
  const [, url] = /^Listening on (\S+)/.exec(output.stdout) ?? [];
  if (!url) throw new Error(`The server did not start:\n${output.stderr}`);
  const logins = output.stdout.matchAll(/^ +(\w+) +(\S+@\S+) +(.+)$/gm);
  return {
    url,
    link: /\S+token=\S+/.exec(output.stdout)?.[0],
    people: [...logins].map(([, role, email, password]) => ({ role, email, password })),
    child,
    output,
    stop,
  };
};

import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { delimiter, join } from 'node:path';

const PATH_FOLDERS = (process.env.PATH ?? '').split(delimiter).filter(Boolean);

/** The path of the first of these programs on PATH or in one of the other folders. */
export const findProgram = (names, otherFolders = []) =>
  [...PATH_FOLDERS, ...otherFolders]
    .flatMap((folder) => names.map((name) => join(folder, name)))
    .find(existsSync);

/** A test's `skip` option for a program that is missing. In CI nothing may be skipped. */
export const skipWithout = (path, advice) => {
  if (path) return false;
  if (process.env.FAIL_ON_SKIP) throw new Error(advice);
  return advice;
};

export const freePort = () =>
  new Promise((resolve) => {
    const probe = createServer().listen(0, '127.0.0.1', () => {
      const { port } = probe.address();
      probe.close(() => resolve(port));
    });
  });

import { databaseFailureCode } from '../database/failures.js';
import { OperatorError } from '../operatorError.js';
import { Problem } from '../problem.js';

const diskFull = () => 'The disk is full. Free some space and try again';

const EXPLANATIONS = {
  EADDRINUSE: ({ port }) =>
    `Port ${port} is already in use. Stop the other program, or choose another with --port`,
  EADDRNOTAVAIL: ({ address }) => `${address} is not an address of this machine. Check --host`,
  EACCES: ({ path, port }) =>
    path
      ? `This user has no permission for ${path}`
      : `This user may not listen on port ${port}. Choose one above 1023 with --port`,
  ENOENT: ({ path }) => `${path} does not exist`,
  EISDIR: () => 'That is a folder, where a file is needed',
  ENOTFOUND: ({ hostname }) => `The host ${hostname} was not found`,
  ECONNREFUSED: () => 'The database is not answering. Check --database-url, and that it is running',
  ENOSPC: diskFull,
  SQLITE_FULL: diskFull,
  SQLITE_CANTOPEN: () =>
    'The database file cannot be opened. Check --data, and who owns the folder',
  SQLITE_IOERR: () => 'The database cannot be read or written. Check that its disk is not full',
  SQLITE_READONLY: () => 'This user may not write to the database. Check who owns its files',
  SQLITE_BUSY: () => 'Another process has held the database for too long. Try again',
  SQLITE_NOTADB: () => 'The database file is damaged. Restore a backup into an empty folder',
  SQLITE_CORRUPT: () => 'The database file is damaged. Restore a backup into an empty folder',
};

/** What the command prints when it fails. Only a fault in the program itself gets a stack trace. */
export const explainFailure = (error) => {
  if (error instanceof Problem && error.cause) {
    return `${error.message}.\nWhat stopped it: ${explainFailure(error.cause)}`;
  }
  if (error instanceof OperatorError || error instanceof Problem) return error.message;
  // SQLite adds detail to a code, as in SQLITE_IOERR_WRITE.
  const code = /^SQLITE_[A-Z]+/.exec(error.code)?.[0] ?? error.code;
  if (code) return EXPLANATIONS[code]?.(error) ?? error.message;
  return databaseFailureCode(error)
    ? `The database is not answering (${error.message})`
    : error.stack;
};

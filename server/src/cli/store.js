import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { migrate, openDatabase } from '../database/index.js';
import { OperatorError } from '../operatorError.js';

/** The database that `--data` or `--database-url` names, as it stands. */
export const connect = ({ data, databaseUrl }) => {
  if (databaseUrl === undefined) return openDatabase({ dataDir: data });
  // Not the option parser's check, which would print the address with its password.
  if (!/^postgres(ql)?:\/\//.test(databaseUrl)) {
    throw new OperatorError('--database-url must look like postgres://user:password@host/name');
  }
  return openDatabase({ databaseUrl });
};

/** For commands that have nothing to do on a new database, where a mistyped folder would make one. */
export const assertStoreExists = ({ data, databaseUrl }) => {
  if (databaseUrl !== undefined || existsSync(data)) return;
  throw new OperatorError(`There is no data in ${resolve(data)}. Check --data`);
};

export const openStore = async (options) => {
  const db = await connect(options);
  await migrate(db);
  return db;
};

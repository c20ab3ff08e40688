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

export const openStore = async (options) => {
  const db = await connect(options);
  await migrate(db);
  return db;
};

import { after } from 'node:test';
import { openDatabase, TABLES } from '../../src/database/index.js';
import { clientFor } from './client.js';
import { startCommand, temporaryFolder } from './command.js';
import { foundFirm } from './firm.js';
import { skipWithoutPostgres, startPostgres } from './postgres.js';

// A store is `{ flags, settings }`: its arguments for the command, and for `openDatabase`.

let cluster;
after(async () => (await cluster)?.stop());

/** This test file's own cluster, started when first needed. */
export const ownCluster = () => (cluster ??= startPostgres());

export const folderStore = (dataDir) => ({ flags: ['--data', dataDir], settings: { dataDir } });

export const SQLITE = {
  name: 'SQLite',
  skip: false,
  make: async (t) => folderStore(temporaryFolder(t)),
};

export const POSTGRES = {
  name: 'PostgreSQL',
  skip: skipWithoutPostgres(),
  make: async () => {
    const databaseUrl = await (await ownCluster()).createDatabase();
    return { flags: ['--database-url', databaseUrl], settings: { databaseUrl } };
  },
};

export const serve = (t, store, options) => startCommand(t, ['serve', ...store.flags], options);

/** A server on a new store, with a firm that is set up. */
export const serveFirm = async (t, store, options) => {
  const server = await serve(t, store, options);
  return { server, firm: await foundFirm(server.url, { link: server.link }) };
};

/** The same sign-in, at another process. */
export const at = (server, person) => clientFor(server.url, person.token);

export const withDatabase = async (store, use) => {
  const db = await openDatabase(store.settings);
  return use(db).finally(() => db.destroy());
};

/** Every row of every table, as stored and in a fixed order. */
export const everyRow = (store) =>
  withDatabase(store, async (db) => {
    const tables = {};
    for (const table of TABLES) {
      const rows = await db.withoutPlugins().selectFrom(table).selectAll().execute();
      tables[table] = rows.map((row) => JSON.stringify({ ...row, sync_epoch: undefined })).sort();
    }
    return tables;
  });

import { v7 as newId } from 'uuid';
import { appliedMigration, LATEST_MIGRATION, migrate } from '../database/index.js';
import { OperatorError } from '../operatorError.js';
import { decodeRow, newerBackup, readArchive } from './archive.js';

const ROWS_PER_INSERT = 200;
const BYTES_PER_INSERT = 2 * 1024 * 1024;

/** Reads a whole backup without touching any database, and gives its header if it is sound. */
export const checkBackup = async (file, onProgress) => {
  let header;
  let done = 0;
  for await (const item of readArchive(file)) {
    header ??= item;
    if (Array.isArray(item)) onProgress((done += 1), header.rows);
  }
  if (header.migration > LATEST_MIGRATION) throw newerBackup(file);
  return header;
};

async function* batchesOf(file) {
  let batch = { rows: [] };
  for await (const item of readArchive(file)) {
    const isFull = batch.rows.length >= ROWS_PER_INSERT || batch.bytes >= BYTES_PER_INSERT;
    if (item.table || isFull) {
      if (batch.rows.length > 0) yield batch;
      const { table, columns } = item.table ? item : batch;
      batch = { table, columns, rows: [], bytes: 0 };
    }
    if (!Array.isArray(item)) continue;
    const values = decodeRow(item);
    batch.rows.push(Object.fromEntries(batch.columns.map((name, at) => [name, values[at]])));
    batch.bytes += values.reduce((total, value) => total + (value?.length ?? 0), 0);
  }
  if (batch.rows.length > 0) yield batch;
}

const assertEmpty = async (db) => {
  if (!(await db.selectFrom('companies').select('id').executeTakeFirst())) return;
  throw new OperatorError(
    'This database already holds a company. Restore only into an empty folder or database',
  );
};

/** Loads a checked backup into an empty database, in one transaction. */
export const restoreBackup = async (db, file, header, onProgress) => {
  const migration = await appliedMigration(db);
  if (migration) await assertEmpty(db);
  if (migration > header.migration) {
    throw new OperatorError('This backup needs a new folder or database, which no server has used');
  }
  // Rows go into the tables that they came from, and are then migrated like any others.
  await migrate(db, header.migration);
  await db.inTransaction(async (trx) => {
    await assertEmpty(trx);
    // All that a server without a company can have written.
    for (const table of ['invites', 'sign_in_failures']) await trx.deleteFrom(table).execute();
    let done = 0;
    for await (const { table, rows } of batchesOf(file)) {
      await trx.insertInto(table).values(rows).execute();
      onProgress((done += rows.length), header.rows);
    }
    // Phones may hold revisions that the backup never reached. A new epoch makes them start over.
    await trx.updateTable('companies').set({ sync_epoch: newId() }).execute();
  });
  await migrate(db);
};

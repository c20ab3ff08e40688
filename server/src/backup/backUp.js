import { existsSync } from 'node:fs';
import { open, rename } from 'node:fs/promises';
import { dirname } from 'node:path';
import { COUNT } from '../database/aggregates.js';
import { appliedMigration, LATEST_MIGRATION, TABLES } from '../database/index.js';
import { OperatorError } from '../operatorError.js';
import { RELEASE } from '../release.js';
import { encodeRow, writeArchive } from './archive.js';

// Few, because a row can hold a PDF.
const ROWS_PER_FETCH = 100;

export const draftOf = (file) => `${file}.${process.pid}.part`;

const countRows = async (db) => {
  let total = 0;
  for (const table of TABLES) {
    total += (await db.selectFrom(table).select(COUNT.as('count')).executeTakeFirst()).count;
  }
  return total;
};

async function* itemsOf(db, onRow) {
  for (const table of TABLES) {
    let columns;
    for await (const row of db.selectFrom(table).selectAll().stream(ROWS_PER_FETCH)) {
      if (!columns) yield { table, columns: (columns = Object.keys(row)) };
      yield encodeRow(Object.values(row));
      onRow();
    }
  }
}

const assertWorthKeeping = async (db) => {
  const migration = await appliedMigration(db);
  if (migration && migration !== LATEST_MIGRATION) {
    throw new OperatorError('An older release wrote this data. Back it up with that release');
  }
  if (!migration || !(await db.selectFrom('companies').select('id').executeTakeFirst())) {
    throw new OperatorError('There is nothing to back up: this database holds no company');
  }
};

/** Without this, a power cut could lose the file's name although its bytes were synced. */
const syncFolder = async (folder) => {
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
};

/** Writes every table as it stood at one moment, and gives the number of rows. */
export const backUp = async (db, file, onProgress) => {
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose another name`);
  if (!existsSync(dirname(file))) throw new OperatorError(`There is no folder ${dirname(file)}`);
  await assertWorthKeeping(db);
  const rows = await db.inSnapshot(async (snapshot) => {
    const trx = snapshot.withoutPlugins();
    const header = {
      release: RELEASE.version,
      migration: LATEST_MIGRATION,
      created_at: new Date().toISOString(),
      rows: await countRows(trx),
    };
    let done = 0;
    const items = itemsOf(trx, () => onProgress((done += 1), header.rows));
    await writeArchive(draftOf(file), header, items);
    return done;
  });
  await rename(draftOf(file), file);
  await syncFolder(dirname(file));
  return rows;
};

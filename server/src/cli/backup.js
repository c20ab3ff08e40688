import { rmSync } from 'node:fs';
import { backUp, draftOf } from '../backup/backUp.js';
import { checkBackup, restoreBackup } from '../backup/restore.js';
import { withProgress } from './progress.js';
import { assertStoreExists, connect } from './store.js';

export const backup = async (file, options) => {
  assertStoreExists(options);
  // However this ends, it leaves a whole backup or none.
  process.on('exit', () => rmSync(draftOf(file), { force: true }));
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));
  const db = await connect(options);
  const rows = await withProgress('Backing up', (onProgress) => backUp(db, file, onProgress));
  await db.destroy();
  console.log(`Wrote ${rows} rows to ${file}`);
};

export const restore = async (file, options) => {
  const header = await withProgress('Checking', (onProgress) => checkBackup(file, onProgress));
  const db = await connect(options);
  await withProgress('Restoring', (onProgress) => restoreBackup(db, file, header, onProgress));
  await db.destroy();
  console.log(`Restored ${header.rows} rows, as they stood at ${header.created_at}`);
};

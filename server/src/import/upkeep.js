import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';

// An import outruns what each database does by itself to stay quick.

/** Left alone, the log grows until copying it to the database stops the server for a moment. */
const checkpoint = async (db, stored) => {
  if (stored % 4 > 0) return;
  await setTimeout(1);
  await sql`pragma wal_checkpoint(passive)`.execute(db);
};

/** Plans made for a few rows read whole tables, so they are renewed at each eightfold growth. */
const analyze = async (db, stored) => {
  if (![16, 128, 1024].includes(stored)) return;
  await sql`analyze (skip_locked) customers, devices, stock_items, services`.execute(db);
};

/** What is due once so many batches are `stored`. It holds no company's lock. */
export const upkeep = (db, stored) => (db.dialect.isSqlite ? checkpoint : analyze)(db, stored);

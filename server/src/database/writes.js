import { v7 as newId } from 'uuid';
import { wallClock } from '../../../domain/calendar.js';
import { Problem } from '../problem.js';
import { toRow } from './columns.js';
import { prepared, preparedByKey } from './prepared.js';
import { inTurn } from './sharedCommits.js';

// Phones ask for the rows of these tables that are newer than the revision they hold.
const SYNCED_TABLES = new Set(['customers', 'services', 'stock_items', 'orders']);

const ROWS_PER_INSERT = 200;

/** What every query function takes first: whose data it is, who asks, and when. */
export const contextOf = (db, company, user) => {
  const now = new Date().toISOString();
  return { db, company, user, now, today: wallClock(company.time_zone, now).date };
};

const takeNextRevision = prepared(({ db }, { companyId }) =>
  db
    .updateTable('companies')
    .set((eb) => ({ revision: eb('revision', '+', 1) }))
    .where('id', '=', companyId)
    .returningAll(),
);

/**
 * Runs a write all or nothing. Its first statement locks the company's row and takes the next
 * revision, so a company's writes run one at a time on any number of servers, and commit in the
 * order of their revisions. Order numbers, stock, overlaps and sync all rely on that.
 *
 * A write that returns a Problem, rather than throwing it, commits before it is refused.
 */
export const writeForCompany = async (db, companyId, write, user = null) => {
  const result = await inTurn(db, companyId, async (trx) => {
    const [company] = await takeNextRevision({ db: trx }, { companyId });
    if (!company) throw new Problem('not_found');
    return write(contextOf(trx, company, user));
  });
  if (result instanceof Problem) throw result;
  return result;
};

const stamped = (tx, table, values) => {
  const row = toRow(values);
  if (SYNCED_TABLES.has(table)) row.revision = tx.company.revision;
  return row;
};

const ownedRow = (tx, table, values) =>
  Object.assign(stamped(tx, table, values), {
    id: values.id ?? newId(),
    company_id: tx.company.id,
  });

const insertRow = preparedByKey(({ db }, table, row) => db.insertInto(table).values(row));

const updateRow = preparedByKey(({ db }, table, { id, ...row }) =>
  db.updateTable(table).set(row).where('id', '=', id),
);

/** Adds a row to the company's data, and gives its id. */
export const insert = async (tx, table, values) => {
  const row = ownedRow(tx, table, values);
  await insertRow(tx, table, row);
  return row.id;
};

/** As `insert`, for thousands of rows. Each also gets the `shared` values. */
export const insertMany = async (tx, table, rows, shared) => {
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const batch = rows
      .slice(start, start + ROWS_PER_INSERT)
      .map((row) => ownedRow(tx, table, { ...row, ...shared }));
    await tx.db.insertInto(table).values(batch).execute();
  }
};

export const update = (tx, table, id, values) =>
  updateRow(tx, table, Object.assign(stamped(tx, table, values), { id }));

import { sql } from 'kysely';
import { searchWords } from '../../../domain/search.js';
import { soughtGrams } from './searchGrams.js';

// These tables grow without bound, so their `search_text` has an index of word pieces, which the
// database keeps up to date. PostgreSQL's planner uses its own by itself. SQLite's is a table that has
// to be asked, keyed by the company's rowid in the high bits and one of these in the low 40.
const KEYS = { orders: 'orders.position', customers: 'customers.rowid', devices: 'devices.rowid' };
const KEY_BOUND = 2 ** 40;
const MOST_CANDIDATES = 200;

/**
 * The company's rows that may match a search, as a `condition`, or nothing if the index cannot help.
 * Unless `isComplete`, they are only the last MOST_CANDIDATES whose keys are below `before`.
 */
export const searchCandidates = async ({ db, company }, table, text = '', before = KEY_BOUND) => {
  const grams = new Set(searchWords(text).flatMap(soughtGrams));
  if (grams.size === 0 || !db.dialect.isSqlite) return null;
  const index = sql.table(`${table}_search`);
  const firstKey = sql`(select rowid << 40 from companies where id = ${company.id})`;
  const { rows } = await sql`
    select rowid % ${sql.lit(KEY_BOUND)} as key from ${index}
    where ${index} match ${[...grams].map((gram) => `"${gram}"`).join(' ')}
      and rowid >= ${firstKey}
      and rowid < ${firstKey} + cast(${Math.min(before, KEY_BOUND)} as integer)
    order by rowid desc limit ${sql.lit(MOST_CANDIDATES)}`.execute(db);
  const keys = JSON.stringify(rows.map(({ key }) => key));
  return {
    condition: sql`${sql.ref(KEYS[table])} in (select value from json_each(${keys}))`,
    isComplete: rows.length < MOST_CANDIDATES,
  };
};

/** The same for a list in the order of names. With many candidates, reading on soon fills a page. */
export const directoryCandidates = async (context, table, text) => {
  const candidates = await searchCandidates(context, table, text);
  return candidates?.isComplete ? candidates.condition : sql.lit(true);
};

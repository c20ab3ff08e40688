import { sql } from 'kysely';

// Left to guess, SQLite takes `company_id` for as telling as an id, and reads a company's whole
// table where a better index exists. ANALYZE would teach it, but would have to be repeated as the
// data grows. Fixed figures give every installation the plans that the tests and the bench saw.

const ROWS = 100_000;
// The partial indexes hold what is open, waiting, low or deactivated, except for this one.
const ROWS_IN_PARTIAL_INDEX = 200;
const LARGE_PARTIAL_INDEX = 'orders_completed';

/** How many rows share a value, for the columns where that is more than a handful. */
const ROWS_PER_VALUE = {
  company_id: ROWS / 4,
  closed_at: ROWS,
  status: 1000,
  assignee_id: 5000,
  user_id: 5000,
  item_id: 500,
  due_date: 50,
  completed_on: 50,
  date: 20,
  id: 1,
  position: 1,
};
const HANDFUL = 5;

const statisticOf = ({ name, partial, is_unique, columns }) => {
  const figures = [partial && name !== LARGE_PARTIAL_INDEX ? ROWS_IN_PARTIAL_INDEX : ROWS];
  for (const column of columns.split(',')) {
    figures.push(Math.min(figures.at(-1), ROWS_PER_VALUE[column] ?? HANDFUL));
  }
  return `${(is_unique ? figures.with(-1, 1) : figures).join(' ')} noskipscan`;
};

/** Tells SQLite's planner what a large firm's data looks like. Run it after adding an index. */
export const describeTypicalData = async (db) => {
  const { rows: indexes } = await sql`
    select tables.name as table_name, list.name, list.partial, list."unique" as is_unique,
      (select group_concat(name) from pragma_index_info(list.name)) as columns
    from pragma_table_list as tables, pragma_index_list(tables.name) as list
    where tables.type = 'table'`.execute(db);
  // Analysing the schema table makes the table of statistics, and later makes SQLite read it.
  const reload = () => sql`analyze sqlite_schema`.execute(db);
  await reload();
  await db.deleteFrom('sqlite_stat1').execute();
  await db
    .insertInto('sqlite_stat1')
    .values(
      indexes.map((index) => ({
        tbl: index.table_name,
        idx: index.name,
        stat: statisticOf(index),
      })),
    )
    .execute();
  await reload();
};

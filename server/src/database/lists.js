import { sql } from 'kysely';
import { searchText, searchWords } from '../../../domain/search.js';
import { invalidField } from '../problem.js';

export const DEFAULT_PAGE_SIZE = 50;
const SORT_NAME_LENGTH = 100;

/** A count for `limit`. Given as a parameter, it would make SQLite plan the query anew each time. */
export const rowLimit = (count) => sql.lit(count);

const encodeCursor = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');

const fitsColumn = (value, column) =>
  column.endsWith('position')
    ? Number.isSafeInteger(value)
    : typeof value === 'string' && !value.includes('\0');

const parseCursor = (cursor) => {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return null;
  }
};

export const decodeCursor = (cursor, columns) => {
  const parts = parseCursor(cursor);
  const [firstColumn, ...values] = Array.isArray(parts) ? parts : [];
  if (firstColumn === columns[0] && columns.every((column, at) => fitsColumn(values[at], column))) {
    return values.slice(0, columns.length);
  }
  throw invalidField('cursor', 'not_a_cursor');
};

/** `rows` holds one more than the `limit` if another page follows. */
export const asPage = (rows, limit, by, present) => {
  const last = rows.length > limit && rows[limit - 1];
  return {
    items: rows.slice(0, limit).map(present),
    next_cursor: last ? encodeCursor([by[0], ...by.map((name) => last[name.split('.')[1]])]) : null,
  };
};

/**
 * One page of a query as `{ items, next_cursor }`. The `by` columns, each as `table.column`, must
 * be selected and together be unique. A cursor holds their values, so a deep page costs no more
 * than the first. `widen` turns a query that selects only those columns into one for whole rows.
 */
export const pageOf = async (query, { limit = DEFAULT_PAGE_SIZE, cursor }, order, present) => {
  const { by, direction = 'asc', widen } = order;
  const sorted = (rows) => by.reduce((partly, column) => partly.orderBy(column, direction), rows);
  let paged = sorted(query).limit(rowLimit(limit + 1));
  if (cursor) {
    const columns = sql`(${sql.join(by.map((column) => sql.ref(column)))})`;
    const values = sql`(${sql.join(decodeCursor(cursor, by))})`;
    paged = paged.where(columns, direction === 'asc' ? '>' : '<', values);
  }
  return asPage(await (widen ? sorted(widen(paged)) : paged).execute(), limit, by, present);
};

/** Adds each `[column, operator, value]` whose value was given. */
export const filtered = (query, filters) =>
  filters
    .filter(([, , value]) => value !== undefined)
    .reduce((narrowed, filter) => narrowed.where(...filter), query);

/** Folded words hold only letters and digits, so none can act as a wildcard. */
export const searched = (query, table, text) => {
  if (text === undefined) return query;
  // One character can fold to several words, and SQLite takes only so many conditions.
  const words = [...new Set(searchWords(text))];
  if (words.length === 0) return query.where(sql.lit(false));
  return filtered(
    query,
    words.map((word) => [`${table}.search_text`, 'like', `%${word}%`]),
  );
};

/** The columns by which a record is sorted and found. */
export const searchColumns = (name, text = searchText([name])) => ({
  sort_name: [...searchText([name])].slice(0, SORT_NAME_LENGTH).join(''),
  search_text: text,
});

/** A page of records that have a name and can be deactivated, in the order of their names. */
export const directoryPage = (query, table, { q, active, ...page }, present) => {
  const narrowed = filtered(searched(query, table, q), [
    [`${table}.active`, '=', active === undefined ? undefined : sql.lit(Number(active))],
  ]);
  return pageOf(
    narrowed.selectAll(table),
    page,
    { by: [`${table}.sort_name`, `${table}.id`] },
    present,
  );
};

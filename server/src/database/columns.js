import Big from 'big.js';
import { MONEY_PLACES, QUANTITY_PLACES } from '../../../domain/decimal.js';

// Both databases store decimals as scaled integers, flags as 0 or 1 and documents as JSON text. A
// column's name decides its type, in every table and in every alias.

const scaled = (places, shownPlaces) => {
  const scale = 10 ** places;
  const fractions = Array.from({ length: scale }, (_, units) => {
    const digits = String(units).padStart(places, '0').replace(/0+$/, '').padEnd(shownPlaces, '0');
    return digits && `.${digits}`;
  });
  const load = (units) =>
    units < 0
      ? `-${load(-units)}`
      : `${(units - (units % scale)) / scale}${fractions[units % scale]}`;
  const factor = Big(scale);
  return { store: (value) => factor.times(value).toNumber(), load };
};

const typed = (type, names) => names.split(' ').map((name) => [name, type]);

const COLUMN_TYPES = new Map([
  ...typed(scaled(MONEY_PLACES, MONEY_PLACES), 'price hourly_rate amount subtotal vat total'),
  ...typed(scaled(MONEY_PLACES, MONEY_PLACES), 'travel_cost turnover earnings warranty_cost'),
  ...typed(scaled(QUANTITY_PLACES, MONEY_PLACES), 'km_rate unit_price'),
  ...typed(scaled(QUANTITY_PLACES, 0), 'qty reserved min_qty delta km vat_rate'),
  ...typed(
    { store: Number, load: Boolean },
    'active set_up is_warranty parts_allowed late_lines cancelled',
  ),
  ...typed({ store: JSON.stringify, load: JSON.parse }, 'details people'),
]);

export const toColumn = (name, value) =>
  value != null && COLUMN_TYPES.has(name) ? COLUMN_TYPES.get(name).store(value) : value;

export const toRow = (values) => {
  const row = {};
  for (const name in values) row[name] = toColumn(name, values[name]);
  return row;
};

export const loadColumns = (rows) => {
  for (const name in rows[0]) {
    const type = COLUMN_TYPES.get(name);
    if (!type) continue;
    for (const row of rows) if (row[name] !== null) row[name] = type.load(row[name]);
  }
  return rows;
};

/** The Kysely plugin that turns every result back. `withoutPlugins()` reads rows as stored. */
export const columnLoader = {
  transformQuery: ({ node }) => node,
  transformResult: async ({ result }) => ({ ...result, rows: loadColumns(result.rows) }),
};

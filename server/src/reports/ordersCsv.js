import { setImmediate as letOthersRun } from 'node:timers/promises';
import { sql } from 'kysely';
import Papa from 'papaparse';
import { visible } from '../access/visibility.js';
import { rowLimit } from '../database/lists.js';
import { prepared } from '../database/prepared.js';
import { completedIn } from '../orders/orderList.js';

const ORDERS_PER_STEP = 200;

const TEXTS = ['number', 'completed_on', 'customer', 'technician', 'currency'];
const FIGURES = ['turnover', 'vat_rate', 'vat', 'earnings', 'warranty_cost', 'km', 'travel_cost'];

// As a spreadsheet in that language opens a file without being asked.
const DIALECTS = {
  en: { delimiter: ',', decimalMark: '.' },
  es: { delimiter: ';', decimalMark: ',' },
};

// No figure here is negative, so a cell that starts like this is text that would run as a formula.
const FORMULA = /^[=+\-@\t\r]/;

const nextOrders = prepared((context, { from, to, position }) =>
  visible(context, 'orders')
    .innerJoin('customers', 'customers.id', 'orders.customer_id')
    .innerJoin('users', 'users.id', 'orders.assignee_id')
    .select(['number', 'completed_on', 'customers.name as customer', 'users.name as technician'])
    .select([
      'position',
      'is_warranty',
      'subtotal',
      'vat_rate',
      'vat',
      'total as earnings',
      'km',
      'travel_cost',
    ])
    .where(completedIn({ from, to }))
    .where(sql`(completed_on, position) > (${from}, ${position})`)
    .orderBy('completed_on')
    .orderBy('position')
    .limit(rowLimit(ORDERS_PER_STEP)),
);

/** A period's completed orders, one a row. Each column adds up to the report's figure of its name. */
export async function* ordersCsv(context, { from, to }) {
  const { currency, language } = context.company;
  const { delimiter, decimalMark } = DIALECTS[language];
  const toLines = (rows) => `${Papa.unparse(rows, { delimiter, escapeFormulae: FORMULA })}\r\n`;
  const toCells = (order) => {
    const [turnover, warranty_cost] = order.is_warranty
      ? ['0.00', order.subtotal]
      : [order.subtotal, '0.00'];
    Object.assign(order, { currency, turnover, warranty_cost });
    return [
      ...TEXTS.map((name) => order[name]),
      ...FIGURES.map((name) => order[name].replace('.', decimalMark)),
    ];
  };
  yield Papa.BYTE_ORDER_MARK + toLines([[...TEXTS, ...FIGURES]]);
  // A completed order never changes, so the steps need no common snapshot.
  let orders = await nextOrders(context, { from, to, position: 0 });
  while (orders.length > 0) {
    yield toLines(orders.map(toCells));
    await letOthersRun();
    const { completed_on, position } = orders.at(-1);
    orders = await nextOrders(context, { from: completed_on, to, position });
  }
}

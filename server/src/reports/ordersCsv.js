import Papa from 'papaparse';
import { visible } from '../access/visibility.js';
import { completedIn } from '../orders/orderList.js';
import { monthByMonth } from './monthByMonth.js';

const TEXTS = ['number', 'completed_on', 'customer', 'technician', 'currency'];
const FIGURES = ['turnover', 'vat_rate', 'vat', 'earnings', 'warranty_cost', 'km', 'travel_cost'];

// As a spreadsheet in that language opens a file without being asked.
const DIALECTS = {
  en: { delimiter: ',', decimalMark: '.' },
  es: { delimiter: ';', decimalMark: ',' },
};

// No figure here is negative, so a cell that starts like this is text that would run as a formula.
const FORMULA = /^[=+\-@\t\r]/;

const readMonth = (context, period) =>
  visible(context, 'orders')
    .innerJoin('customers', 'customers.id', 'orders.customer_id')
    .innerJoin('users', 'users.id', 'orders.assignee_id')
    .select(['number', 'completed_on', 'customers.name as customer', 'users.name as technician'])
    .select([
      'is_warranty',
      'subtotal',
      'vat_rate',
      'vat',
      'total as earnings',
      'km',
      'travel_cost',
    ])
    .where(completedIn(period))
    .orderBy('completed_on')
    .orderBy('position')
    .execute();

/** A period's completed orders, one a row. Each column adds up to the report's figure of its name. */
export async function* ordersCsv(context, period) {
  const { currency, language } = context.company;
  const { delimiter, decimalMark } = DIALECTS[language];
  const toLines = (rows) => `${Papa.unparse(rows, { delimiter, escapeFormulae: FORMULA })}\r\n`;
  const toCells = (order) => {
    const [turnover, warranty_cost] = order.is_warranty
      ? ['0.00', order.subtotal]
      : [order.subtotal, '0.00'];
    const row = { ...order, currency, turnover, warranty_cost };
    return [
      ...TEXTS.map((name) => row[name]),
      ...FIGURES.map((name) => row[name].replace('.', decimalMark)),
    ];
  };
  yield Papa.BYTE_ORDER_MARK + toLines([[...TEXTS, ...FIGURES]]);
  for await (const orders of monthByMonth(context, period, readMonth)) {
    if (orders.length > 0) yield toLines(orders.map(toCells));
  }
}

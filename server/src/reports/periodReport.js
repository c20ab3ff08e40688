import { setImmediate as letOthersRun } from 'node:timers/promises';
import Big from 'big.js';
import { sql } from 'kysely';
import { monthsOfPeriod } from '../../../domain/calendar.js';
import { sum, toMoney, toQuantity } from '../../../domain/decimal.js';
import { isManager } from '../../../domain/roles.js';
import { toHours } from '../../../domain/timeEntries.js';
import { visible } from '../access/visibility.js';
import { completedIn } from '../orders/orderList.js';
import { COUNT, sumOf } from '../database/aggregates.js';
import { minutesWorked } from './hours.js';

const MONEY = ['turnover', 'vat', 'earnings', 'warranty_cost', 'travel_cost'];

const readMonth = async (context, period) => {
  const completed = visible(context, 'orders').where(completedIn(period));
  return {
    month: period.month,
    byPerson: await completed
      .select([
        'assignee_id as id',
        COUNT.as('orders'),
        sumOf('subtotal', sql`is_warranty = 0`).as('turnover'),
        sumOf('vat').as('vat'),
        sumOf('total').as('earnings'),
        sumOf('subtotal', sql`is_warranty = 1`).as('warranty_cost'),
        sumOf('km').as('km'),
        sumOf('travel_cost').as('travel_cost'),
      ])
      .groupBy('assignee_id')
      .execute(),
    bySource: await completed
      .innerJoin('order_lines', 'order_lines.order_id', 'orders.id')
      .select(['source_id as id', sumOf('qty').as('qty'), sumOf('amount').as('amount')])
      .where('cancelled', '=', 0)
      .groupBy('source_id')
      .execute(),
    hours: await minutesWorked(context, period),
  };
};

const column = (rows, name) => rows.map((row) => row[name]);

const count = (rows, name) => sum(column(rows, name)).toNumber();

const figuresOf = (rows) => ({
  orders: count(rows, 'orders'),
  ...Object.fromEntries(MONEY.map((name) => [name, toMoney(sum(column(rows, name)))])),
  km: toQuantity(sum(column(rows, 'km'))),
});

const largestFirst = (name) => (one, other) => Big(other[name]).cmp(one[name]);

const breakdown = async (context, table, columns, uses) => {
  const records = await visible(context, table).select(columns).orderBy('sort_name').execute();
  return records
    .filter(({ id }) => uses.has(id))
    .map((record) => {
      const { qty, amount } = uses.get(record.id);
      return { ...record, qty: toQuantity(qty), amount: toMoney(amount) };
    })
    .sort(largestFirst('amount'));
};

/** Everyone who worked in the period, whatever they are now, and every active technician. */
const technicians = async (context, byPerson, hours) => {
  const people = await visible(context, 'users')
    .select(['id', 'name', 'role', 'active'])
    .orderBy('sort_name')
    .execute();
  return people
    .map((person) => {
      const own = (rows) => rows.filter(({ id }) => id === person.id);
      const { orders, turnover, km } = figuresOf(own(byPerson));
      const minutes = count(own(hours), 'minutes');
      return { ...person, orders, minutes, hours: toHours(minutes), turnover, km };
    })
    .filter((row) => row.orders > 0 || row.minutes > 0 || (row.active && !isManager(row)))
    .sort(largestFirst('turnover'));
};

/** Reads a month at a time, so that no other request waits long. */
export const periodReport = async (context, period) => {
  const months = [];
  const uses = new Map();
  for (const part of monthsOfPeriod(period)) {
    await letOthersRun();
    const { bySource, ...month } = await context.db.inSnapshot((db) =>
      readMonth({ ...context, db }, part),
    );
    months.push(month);
    for (const { id, qty, amount } of bySource) {
      const before = uses.get(id) ?? { qty: 0, amount: 0 };
      uses.set(id, { qty: sum([before.qty, qty]), amount: sum([before.amount, amount]) });
    }
  }
  const byPerson = column(months, 'byPerson').flat();
  return {
    ...period,
    ...figuresOf(byPerson),
    parts: await breakdown(context, 'stock_items', ['id', 'name', 'sku', 'unit'], uses),
    services: await breakdown(context, 'services', ['id', 'name'], uses),
    months: months.map((month) => ({ month: month.month, ...figuresOf(month.byPerson) })),
    technicians: await technicians(context, byPerson, column(months, 'hours').flat()),
  };
};

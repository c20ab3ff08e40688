import { sql } from 'kysely';
import { visible } from '../access/visibility.js';
import { RUNNING_LOW } from '../catalog/stockItems.js';
import { COUNT, countWhere, sumOf } from '../database/aggregates.js';
import { prepared } from '../database/prepared.js';
import {
  completedIn,
  dueBefore,
  OPEN,
  thisMonth,
  URGENT,
  waitingForManager,
} from '../orders/orderList.js';

// One statement, so its figures are all of one moment.
const selectFigures = prepared((context, { today, from, to }) => {
  const { db } = context;
  const figures = (table, condition, columns) =>
    visible(context, table).where(condition).select(columns);
  const parts = [
    figures('orders', OPEN, [
      COUNT.as('open'),
      countWhere(URGENT).as('urgent'),
      countWhere(dueBefore(today)).as('delayed'),
    ]),
    figures('orders', completedIn({ from, to }), [
      COUNT.as('completed'),
      sumOf('total').as('earnings'),
      sumOf('km').as('km'),
      sumOf('travel_cost').as('travel_cost'),
    ]),
    figures('stock_items', RUNNING_LOW, COUNT.as('low_stock')),
    db.selectFrom(waitingForManager(context).as('waiting')).select(COUNT.as('attention')),
    db.selectNoFrom(sql`exists ${visible(context, 'orders').select('id')}`.as('has_orders')),
  ];
  return db.selectFrom(parts.map((part, at) => part.as(`part_${at}`))).selectAll();
});

export const dashboard = async (context) => {
  const period = { today: context.today, ...thisMonth(context) };
  const [{ open, has_orders, ...figures }] = await selectFigures(context, period);
  return { active: open, ...figures, has_orders: Boolean(has_orders) };
};

import { visible } from '../access/visibility.js';
import { RUNNING_LOW } from '../catalog/stockItems.js';
import { hasOrders } from '../company/company.js';
import {
  completedThisMonth,
  dueBefore,
  OPEN,
  URGENT,
  WAITING_FOR_MANAGER,
} from '../orders/orderList.js';
import { COUNT, countWhere, sumOf } from '../database/aggregates.js';

export const dashboard = async (context) => {
  const figures = (table, condition, columns) =>
    visible(context, table).where(condition).select(columns).executeTakeFirst();
  const { open, ...openCounts } = await figures('orders', OPEN, [
    COUNT.as('open'),
    countWhere(URGENT).as('urgent'),
    countWhere(dueBefore(context.today)).as('delayed'),
  ]);
  return {
    active: open,
    ...openCounts,
    ...(await figures('orders', completedThisMonth(context.today), [
      COUNT.as('completed'),
      sumOf('total').as('earnings'),
      sumOf('km').as('km'),
      sumOf('travel_cost').as('travel_cost'),
    ])),
    ...(await figures('stock_items', RUNNING_LOW, COUNT.as('low_stock'))),
    ...(await figures('orders', WAITING_FOR_MANAGER, COUNT.as('attention'))),
    has_orders: await hasOrders(context),
  };
};

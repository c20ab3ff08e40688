import { companyRows, visibleRow } from '../access/visibility.js';
import { daysFromNow } from '../clock.js';
import { Problem } from '../problem.js';

const GRACE_DAYS = 7;

/**
 * The order that a write is for. A queued write also reaches an order that was taken from its author
 * in the last days, and the order then comes with `isHandedOver`.
 */
export const findOrderForWrite = async (tx, id, isQueued) => {
  const order = await visibleRow(tx, 'orders', id);
  if (order) return order;
  const former =
    isQueued &&
    (await companyRows(tx, 'handovers')
      .innerJoin('orders', 'orders.id', 'handovers.order_id')
      .selectAll('orders')
      .where('order_id', '=', id)
      .where('user_id', '=', tx.user.id)
      .where('at', '>=', daysFromNow(-GRACE_DAYS))
      .executeTakeFirst());
  if (!former) throw new Problem('not_found');
  return { ...former, isHandedOver: true };
};

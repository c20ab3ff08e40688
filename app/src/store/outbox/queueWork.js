import { isOpen } from '../../../../domain/orderStatus.js';
import { orderChangeSchema, reasonSchema } from '../../../../domain/schemas/orders.js';
import { checked, Problem } from '../../utils/Problem';
import { selectOrder } from '../cache/orderSelectors';
import { syncSoon } from '../sync/syncNow';
import { editOutbox } from './storedOutbox';

/** Edits the outbox, then sends it in the background. Settles once the edit is on the device. */
export const queue = (task) => async (dispatch) => {
  let hasRun = false;
  const result = await dispatch(
    editOutbox((outbox) => {
      hasRun = true;
      return task(outbox);
    }),
  );
  if (!hasRun) throw new Problem('not_signed_in');
  dispatch(syncSoon());
  return result;
};

/** `task(order, add)` sees the order as every earlier tap left it, and queues writes to it. */
export const queueOnOrder = (orderId, task) => (dispatch, getState) =>
  dispatch(
    queue((outbox) => {
      const order = selectOrder(getState(), orderId);
      if (!order) throw new Problem('not_found');
      if (!isOpen(order)) throw new Problem('order_closed');
      return task(order, (type, details, id) => outbox.add({ id, type, order, details }));
    }),
  );

export const startOrder = (orderId) => queueOnOrder(orderId, (_, add) => add('start'));

export const holdOrder = (orderId, reason) =>
  queueOnOrder(orderId, (_, add) => add('hold', checked(reasonSchema, { reason })));

export const resumeOrder = (orderId) =>
  queueOnOrder(orderId, (order, add) => order.hold_reason && add('resume'));

export const saveWorkNote = (orderId, note) =>
  queueOnOrder(orderId, (order, add) => {
    const text = checked(orderChangeSchema, { work_note: note }).work_note;
    return text !== order.work_note && add('work_note', { text });
  });

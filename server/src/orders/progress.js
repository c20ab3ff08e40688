import Big from 'big.js';
import { statusAfter } from '../../../domain/orderStatus.js';
import { demandByItem } from '../../../domain/stock.js';
import { totalsFromSubtotal } from '../../../domain/totals.js';
import { findVisible } from '../access/visibility.js';
import { reserveStock } from '../catalog/movements.js';
import { plausibleInstant } from '../clock.js';
import { update } from '../database/writes.js';
import { Problem } from '../problem.js';
import { findOpenOrder } from './assigning.js';
import { liveLinesOf } from './orderDetail.js';
import { recordEvent } from './timeline.js';

export const startOrder = async (tx, id, input, eventId) => {
  const order = await findOpenOrder(tx, id);
  if (order.assignee_id !== tx.user.id) throw new Problem('forbidden');
  const status = statusAfter(order.status, 'start');
  if (!status) return;
  await update(tx, 'orders', id, {
    status,
    started_at: plausibleInstant(input.queued_at, order.created_at, tx.now),
    received_at: order.received_at ?? tx.now,
    hold_reason: null,
  });
  await recordEvent(tx, id, 'started', {}, eventId);
};

export const holdOrder = async (tx, id, { reason }, eventId) => {
  const order = await findOpenOrder(tx, id);
  if (order.hold_reason === reason) return;
  await update(tx, 'orders', id, { hold_reason: reason });
  await recordEvent(tx, id, 'held', { reason }, eventId);
};

export const resumeOrder = async (tx, id, input, eventId) => {
  const order = await findOpenOrder(tx, id);
  if (order.hold_reason === null) return;
  await update(tx, 'orders', id, { hold_reason: null });
  await recordEvent(tx, id, 'resumed', {}, eventId);
};

/** The columns that freeze an order's figures as it leaves by `complete` or `cancel`. */
export const closingFields = (tx, order, move) => ({
  status: statusAfter(order.status, move),
  closed_at: tx.now,
  hold_reason: null,
  short_item: null,
  vat_rate: tx.company.vat_rate,
  ...totalsFromSubtotal(order.subtotal, tx.company.vat_rate, order.is_warranty),
});

export const cancelOrder = async (tx, id, { reason }, eventId) => {
  const order = await findOpenOrder(tx, id);
  const { parts } = await liveLinesOf(tx, id);
  for (const [itemId, qty] of demandByItem(parts)) await reserveStock(tx, itemId, Big(qty).neg());
  await update(tx, 'orders', id, { ...closingFields(tx, order, 'cancel'), cancel_reason: reason });
  await recordEvent(tx, id, 'cancelled', { reason }, eventId);
};

export const markLateLinesReviewed = async (tx, id, input, eventId) => {
  const order = await findVisible(tx, 'orders', id);
  if (!order.late_lines) return;
  await update(tx, 'orders', id, { late_lines: false });
  await recordEvent(tx, id, 'reviewed', {}, eventId);
};

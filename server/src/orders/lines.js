import Big from 'big.js';
import { toMoney } from '../../../domain/decimal.js';
import { LIMITS } from '../../../domain/limits.js';
import { isOpen } from '../../../domain/orderStatus.js';
import { mayDrawParts } from '../../../domain/roles.js';
import { lineAmount } from '../../../domain/totals.js';
import { reserveStock } from '../catalog/movements.js';
import { prepared } from '../database/prepared.js';
import { update } from '../database/writes.js';
import { Problem } from '../problem.js';
import { findOrderForWrite } from './handovers.js';
import { recordEvent } from './timeline.js';

/** The answer to a queued write that came after its order closed. */
export const KEPT_ASIDE = { kept_aside: true };

export const orderTooLarge = () =>
  new Problem('order_too_large', { lines: LIMITS.linesPerOrder, subtotal: LIMITS.orderSubtotal });

export const findWritableOrder = async (tx, orderId, input) => {
  const order = await findOrderForWrite(tx, orderId, Boolean(input.queued_at));
  if (!isOpen(order) && !input.queued_at) throw new Problem('order_closed');
  return order;
};

export const assertMayDraw = (tx, order, kind) => {
  if (kind === 'parts' && !mayDrawParts(tx.user, order)) throw new Problem('forbidden');
};

const describeLine = ({ id, kind, name, unit, qty }) => ({ kind, line_id: id, name, unit, qty });

/** A closed order never changes, so the write goes to its timeline, for the manager to settle. */
export const keepAside = async (tx, order, action, line, eventId) => {
  await update(tx, 'orders', order.id, { late_lines: true });
  await recordEvent(tx, order.id, 'kept_aside', { action, ...describeLine(line) }, eventId);
};

/** Carries a line's move from one quantity to another into the subtotal, the stock and the timeline. */
export const applyToOrder = async (tx, order, line, [fromQty, toQty], event) => {
  const subtotal = Big(order.subtotal)
    .minus(lineAmount(fromQty, line.unit_price))
    .plus(lineAmount(toQty, line.unit_price));
  if (subtotal.gt(LIMITS.orderSubtotal)) throw orderTooLarge();
  const isPart = line.kind === 'parts';
  if (isPart) await reserveStock(tx, line.source_id, Big(toQty).minus(fromQty));
  const late = order.isHandedOver;
  await update(tx, 'orders', order.id, {
    subtotal: toMoney(subtotal),
    ...(late && { late_lines: true }),
    ...(isPart && Big(toQty).lt(fromQty) && { short_item: null }),
  });
  const { id, kind, ...details } = event;
  await recordEvent(tx, order.id, kind, { ...describeLine(line), ...details, late }, id);
};

const selectLine = prepared(({ db }, { orderId, kind, id }) =>
  db
    .selectFrom('order_lines')
    .selectAll()
    .where('id', '=', id)
    .where('order_id', '=', orderId)
    .where('kind', '=', kind),
);

export const findLine = async (tx, orderId, kind, id) =>
  (await selectLine(tx, { orderId, kind, id }))[0];

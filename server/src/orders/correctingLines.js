import Big from 'big.js';
import { LINE_FIELDS } from '../../../domain/lines.js';
import { isOpen } from '../../../domain/orderStatus.js';
import { lineAmount } from '../../../domain/totals.js';
import { findVisible } from '../access/visibility.js';
import { toRow } from '../database/columns.js';
import { once } from '../database/retries.js';
import { Problem } from '../problem.js';
import {
  applyToOrder,
  assertMayDraw,
  findLine,
  findWritableOrder,
  keepAside,
  KEPT_ASIDE,
} from './lines.js';
import { presentLine } from './orderDetail.js';

const updateLine = ({ db }, { order_id, id }, values) =>
  db
    .updateTable('order_lines')
    .set(toRow(values))
    .where('order_id', '=', order_id)
    .where('id', '=', id)
    .execute();

const presentCorrected = (line) => ({ ...presentLine(line), cancelled: line.cancelled });

export const getLine = async (context, { orderId, kind, lineId }) => {
  await findVisible(context, 'orders', orderId);
  const line = await findLine(context, orderId, kind, lineId);
  if (!line) throw new Problem('not_found');
  return presentCorrected(line);
};

const findEvent = (tx, orderId, id) =>
  tx.db
    .selectFrom('order_events')
    .select(['kind', 'user_id', 'details'])
    .where('id', '=', id)
    .where('order_id', '=', orderId)
    .executeTakeFirst();

/** A line that was kept aside exists only in the timeline, where its corrections follow it. */
const findCorrectableLine = async (tx, order, kind, id) => {
  let line = await findLine(tx, order.id, kind, id);
  if (!line) {
    const event = await findEvent(tx, order.id, id);
    const isKeptAside = event?.kind === 'kept_aside' && event.details.kind === kind;
    line = isKeptAside && { ...event.details, id, created_by: event.user_id };
  }
  if (!line || (order.isHandedOver && line.created_by !== tx.user.id))
    throw new Problem('not_found');
  return line;
};

const correctLine = async (tx, { orderId, kind, lineId }, action, input, correct) => {
  const changeId = await once(tx, [action, orderId, lineId], input, async (eventId) => {
    const order = await findWritableOrder(tx, orderId, input);
    const line = await findCorrectableLine(tx, order, kind, lineId);
    const qty = input[LINE_FIELDS[kind].quantity] ?? line.qty;
    if (!isOpen(order)) return keepAside(tx, order, action, { ...line, qty }, eventId);
    await correct(order, line, qty, { id: eventId, kind: action });
  });
  if ((await findEvent(tx, orderId, changeId))?.kind === 'kept_aside') return KEPT_ASIDE;
  return presentCorrected(await findLine(tx, orderId, kind, lineId));
};

export const changeLine = (tx, target, input) =>
  correctLine(tx, target, 'line_changed', input, async (order, line, qty, event) => {
    if (line.cancelled) throw new Problem('line_cancelled');
    if (qty === line.qty) return;
    if (Big(qty).gt(line.qty)) assertMayDraw(tx, order, line.kind);
    await applyToOrder(tx, order, { ...line, qty }, [line.qty, qty], { ...event, from: line.qty });
    await updateLine(tx, line, { qty, amount: lineAmount(qty, line.unit_price) });
  });

export const cancelLine = (tx, target, input) =>
  correctLine(tx, target, 'line_cancelled', input, async (order, line, qty, event) => {
    if (line.cancelled) return;
    await applyToOrder(tx, order, line, [qty, 0], event);
    await updateLine(tx, line, { cancelled: true });
  });

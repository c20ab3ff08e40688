import Big from 'big.js';
import { toMoney, toRate } from '../../../domain/decimal.js';
import { LIMITS } from '../../../domain/limits.js';
import { LINE_FIELDS } from '../../../domain/lines.js';
import { isOpen } from '../../../domain/orderStatus.js';
import { mayDrawParts } from '../../../domain/roles.js';
import { lineAmount } from '../../../domain/totals.js';
import { assertActive, findVisible } from '../access/visibility.js';
import { reserveStock } from '../catalog/movements.js';
import { wasRecentPrice } from '../catalog/prices.js';
import { COUNT } from '../database/aggregates.js';
import { toRow } from '../database/columns.js';
import { prepared } from '../database/prepared.js';
import { once } from '../database/retries.js';
import { insert, update } from '../database/writes.js';
import { Problem } from '../problem.js';
import { findOrderForWrite } from './handovers.js';
import { presentLine } from './orderDetail.js';
import { recordEvent } from './timeline.js';

const CATALOG_TABLES = { parts: 'stock_items', services: 'services' };

/** The answer to a queued write that came after its order closed. */
export const KEPT_ASIDE = { kept_aside: true };

const orderTooLarge = () =>
  new Problem('order_too_large', { lines: LIMITS.linesPerOrder, subtotal: LIMITS.orderSubtotal });

const findWritableOrder = async (tx, orderId, input) => {
  const order = await findOrderForWrite(tx, orderId, Boolean(input.queued_at));
  if (!isOpen(order) && !input.queued_at) throw new Problem('order_closed');
  return order;
};

const assertMayDraw = (tx, order, kind) => {
  if (kind === 'parts' && !mayDrawParts(tx.user, order)) throw new Problem('forbidden');
};

/** What a new line draws on: a stock item, a service, or the company's km rate. */
const sourceOf = async (tx, kind, input) => {
  const field = LINE_FIELDS[kind].source;
  if (!field) return { id: tx.company.id, name: '', unit: 'km', price: tx.company.km_rate };
  const source = await findVisible(tx, CATALOG_TABLES[kind], input[field], field);
  // A queued part is already fitted, even if its item has been retired since.
  return input.queued_at ? source : assertActive(source);
};

/** Nobody sets a price by sending one: a queued line keeps the one shown only if it was real. */
const olderPriceShown = async (tx, kind, source, input) => {
  const shown = input.queued_at && input[LINE_FIELDS[kind].price];
  const isOlder =
    shown && !Big(shown).eq(source.price) && (await wasRecentPrice(tx, source.id, shown));
  return isOlder ? toRate(shown) : null;
};

const describeLine = ({ id, kind, name, unit, qty }) => ({ kind, line_id: id, name, unit, qty });

/** A closed order never changes, so the write goes to its timeline, for the manager to settle. */
const keepAside = async (tx, order, action, line, eventId) => {
  await update(tx, 'orders', order.id, { late_lines: true });
  await recordEvent(tx, order.id, 'kept_aside', { action, ...describeLine(line) }, eventId);
};

/** Carries a line's move from one quantity to another into the subtotal, the stock and the timeline. */
const applyToOrder = async (tx, order, line, [fromQty, toQty], event) => {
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

const countLiveLines = prepared(({ db }, { orderId }) =>
  db
    .selectFrom('order_lines')
    .select(COUNT.as('count'))
    .where('order_id', '=', orderId)
    .where('cancelled', '=', 0),
);

const assertRoomForLine = async (tx, orderId) => {
  const [{ count }] = await countLiveLines(tx, { orderId });
  if (count >= LIMITS.linesPerOrder) throw orderTooLarge();
};

const selectLine = prepared(({ db }, { orderId, kind, id }) =>
  db
    .selectFrom('order_lines')
    .selectAll()
    .where('id', '=', id)
    .where('order_id', '=', orderId)
    .where('kind', '=', kind),
);

const findLine = async (tx, orderId, kind, id) => (await selectLine(tx, { orderId, kind, id }))[0];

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

/** Gives the stored line, or nothing if it was kept aside. */
const insertLine = async (tx, orderId, kind, input, id) => {
  const order = await findWritableOrder(tx, orderId, input);
  assertMayDraw(tx, order, kind);
  const source = await sourceOf(tx, kind, input);
  const olderPrice = await olderPriceShown(tx, kind, source, input);
  const { name, sku, unit } = source;
  const qty = input[LINE_FIELDS[kind].quantity];
  const price = olderPrice ?? source.price;
  const line = { id, kind, source_id: source.id, name, sku, unit, qty, unit_price: price };
  if (!isOpen(order)) return keepAside(tx, order, 'line_added', line, id);
  await assertRoomForLine(tx, orderId);
  const event = { id, kind: 'line_added', price, ...(olderPrice && { older_price: true }) };
  await applyToOrder(tx, order, line, [0, qty], event);
  const row = { ...line, order_id: orderId, amount: lineAmount(qty, price) };
  await insert(tx, 'order_lines', {
    ...row,
    position: tx.company.revision,
    created_by: tx.user.id,
  });
  return row;
};

export const addLine = async (tx, orderId, kind, input) => {
  let line;
  const lineId = await once(tx, [kind, orderId], input, async (id) => {
    line = await insertLine(tx, orderId, kind, input, id);
  });
  line ??= await findLine(tx, orderId, kind, lineId);
  return line ? presentLine(line) : KEPT_ASIDE;
};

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

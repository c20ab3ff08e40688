import Big from 'big.js';
import { toRate } from '../../../domain/decimal.js';
import { LIMITS } from '../../../domain/limits.js';
import { LINE_FIELDS } from '../../../domain/lines.js';
import { isOpen } from '../../../domain/orderStatus.js';
import { lineAmount } from '../../../domain/totals.js';
import { assertActive, findVisible } from '../access/visibility.js';
import { wasRecentPrice } from '../catalog/prices.js';
import { COUNT } from '../database/aggregates.js';
import { prepared } from '../database/prepared.js';
import { once } from '../database/retries.js';
import { insert } from '../database/writes.js';
import { presentLine } from './orderDetail.js';
import {
  applyToOrder,
  assertMayDraw,
  findLine,
  findWritableOrder,
  keepAside,
  KEPT_ASIDE,
  orderTooLarge,
} from './lines.js';

const CATALOG_TABLES = { parts: 'stock_items', services: 'services' };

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

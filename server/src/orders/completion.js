import Big from 'big.js';
import { sum } from '../../../domain/decimal.js';
import { isOpen, statusAfter } from '../../../domain/orderStatus.js';
import { orderDigest, signatureCovers } from '../../../domain/signature.js';
import { demandByItem } from '../../../domain/stock.js';
import { subtotalsByKind } from '../../../domain/totals.js';
import { findVisible } from '../access/visibility.js';
import { moveStock } from '../catalog/movements.js';
import { prepared } from '../database/prepared.js';
import { insert, update } from '../database/writes.js';
import { renderServiceRecord } from '../documents/serviceRecord.js';
import { Problem } from '../problem.js';
import { getOrder, presentOrder, withRecordContent } from './orderDetail.js';
import { closingFields } from './progress.js';
import { findSignature } from './signing.js';
import { recordEvent } from './timeline.js';

/** The ids of the items and services on an order's lines. */
const sourcesOf = (db, orderId) =>
  db
    .selectFrom('order_lines')
    .select('source_id')
    .where('order_id', '=', orderId)
    .where('cancelled', '=', 0);

const selectItems = prepared(({ db }, { orderId }) =>
  db
    .selectFrom('stock_items')
    .select(['id', 'name', 'qty', 'reserved', 'use_count'])
    .where('id', 'in', sourcesOf(db, orderId))
    .orderBy('sort_name'),
);

/** Each stock item that the order uses, with all of its lines counted together as `needed`. */
const itemsNeededBy = async (tx, order) => {
  const demand = demandByItem(order.parts);
  const items = await selectItems(tx, { orderId: order.id });
  return items.map((item) => ({ ...item, needed: Big(demand.get(item.id)) }));
};

/** Keeps who signed and tells the manager, so that after a receipt one call finishes the order. */
const refuseForStock = async (tx, order, signed, shortItems) => {
  const item = shortItems.map(({ name }) => name).join(', ');
  await update(tx, 'orders', order.id, { ...signed, short_item: item });
  if (order.short_item !== item) await recordEvent(tx, order.id, 'stock_refused', { item });
  return new Problem('not_enough_stock', { item });
};

const takeFromStock = async (tx, order, items) => {
  for (const item of items) {
    const movement = { delta: item.needed.neg(), reason: 'order', order_id: order.id };
    const reserved = Big(item.reserved).minus(item.needed);
    await moveStock(tx, item, movement, { reserved, use_count: item.use_count + 1 });
  }
};

const countServiceUses = prepared(({ db }, { orderId, revision }) =>
  db
    .updateTable('services')
    .set((eb) => ({ use_count: eb('use_count', '+', 1), revision }))
    .where('id', 'in', sourcesOf(db, orderId)),
);

const isSameCompletion = (order, input) =>
  order.status === 'completed' &&
  order.signature_key === input.signature_key &&
  order.signer_name === input.signer_name;

/** Stock, totals, the service record and the history change in one transaction, or none does. */
export const completeOrder = async (tx, id, input) => {
  const row = await findVisible(tx, 'orders', id);
  if (isSameCompletion(row, input)) return getOrder(tx, id);
  if (!isOpen(row)) throw new Problem('order_closed');
  if (!statusAfter(row.status, 'complete')) throw new Problem('order_not_started');
  const signature = await findSignature(tx, id, input.signature_key);
  if (!signature) throw new Problem('signature_missing');
  const order = await withRecordContent(tx, row);
  if (!signatureCovers(signature.digest, order)) throw new Problem('signature_outdated');

  const signed = { ...input, signed_digest: signature.digest };
  const items = await itemsNeededBy(tx, order);
  const shortItems = items.filter((item) => item.needed.gt(item.qty));
  if (shortItems.length > 0) return refuseForStock(tx, order, signed, shortItems);
  await takeFromStock(tx, order, items);
  await countServiceUses(tx, { orderId: id, revision: tx.company.revision });

  const completion = {
    ...signed,
    ...closingFields(tx, order, 'complete'),
    completed_at: tx.now,
    completed_on: tx.today,
    km: sum(order.travel.map((trip) => trip.km)),
    travel_cost: subtotalsByKind(order).travel,
    digest: orderDigest(order),
  };
  Object.assign(order, completion, { delayed: false, revision: tx.company.revision });
  const pdf = await renderServiceRecord({
    company: tx.company,
    order,
    signature: { ...signature, signer_name: input.signer_name },
  });
  const pdfKey = await insert(tx, 'documents', { pdf });
  await update(tx, 'orders', id, { ...completion, pdf_key: pdfKey });
  await recordEvent(tx, id, 'completed', { signer_name: input.signer_name });
  // A new revision sends the customer's other orders, with their longer history, to the phones.
  await update(tx, 'customers', order.customer_id, {});
  return presentOrder(tx, Object.assign(order, { pdf_key: pdfKey }));
};

import Big from 'big.js';
import { LIMITS } from '../../../domain/limits.js';
import { isManager } from '../../../domain/roles.js';
import { findVisible, visible } from '../access/visibility.js';
import { toColumn } from '../database/columns.js';
import { pageOf } from '../database/lists.js';
import { prepared } from '../database/prepared.js';
import { once } from '../database/retries.js';
import { insert, insertMany, update } from '../database/writes.js';
import { Problem } from '../problem.js';

const bookedBy = (tx) => ({ position: tx.company.revision, user_id: tx.user?.id, at: tx.now });

/** The only way that a quantity changes, so that it always equals the sum of its movements. */
export const moveStock = async (tx, item, movement, otherChanges) => {
  const qty = Big(item.qty).plus(movement.delta);
  if (qty.lt(0)) throw new Problem('not_enough_stock', { item: item.name });
  if (qty.gt(LIMITS.stockQuantity))
    throw new Problem('stock_too_large', { max: LIMITS.stockQuantity });
  await update(tx, 'stock_items', item.id, { ...otherChanges, qty });
  await insert(tx, 'stock_movements', { ...movement, item_id: item.id, ...bookedBy(tx) });
};

/** The receipts for items that this transaction has just added, each with its opening `qty`. */
export const bookOpeningStock = (tx, items) => {
  const receipts = items
    .filter(({ qty }) => Big(qty).gt(0))
    .map(({ id, qty }) => ({ item_id: id, delta: qty, reason: 'receipt' }));
  return insertMany(tx, 'stock_movements', receipts, bookedBy(tx));
};

const addToReserved = prepared(({ db }, { itemId, units, revision }) =>
  db
    .updateTable('stock_items')
    .set((eb) => ({ reserved: eb('reserved', '+', units), revision }))
    .where('id', '=', itemId),
);

/** Keeps `reserved` equal to the item's lines on open orders. A negative quantity releases. */
export const reserveStock = (tx, itemId, qty) =>
  addToReserved(tx, { itemId, units: toColumn('reserved', qty), revision: tx.company.revision });

const movementsOf = (context, itemId) =>
  visible(context, 'stock_movements')
    .leftJoin('orders', 'orders.id', 'stock_movements.order_id')
    .leftJoin('users', 'users.id', 'stock_movements.user_id')
    .selectAll('stock_movements')
    .select(['orders.number as order_number', 'orders.assignee_id', 'users.name as user_name'])
    .where('item_id', '=', itemId);

const OTHERS_ORDER = { order_id: null, order_number: null, user_id: null, user_name: null };

const presentMovement = ({ user }, { company_id, position, assignee_id, ...movement }) =>
  movement.order_id && assignee_id !== user.id && !isManager(user)
    ? { ...movement, ...OTHERS_ORDER }
    : movement;

export const listMovements = async (context, itemId, query) => {
  await findVisible(context, 'stock_items', itemId);
  const order = { by: ['stock_movements.position', 'stock_movements.id'], direction: 'desc' };
  return pageOf(movementsOf(context, itemId), query, order, (row) => presentMovement(context, row));
};

export const addMovement = async (tx, itemId, input) => {
  const item = await findVisible(tx, 'stock_items', itemId);
  const movementId = await once(tx, ['movement', itemId], input, (id) =>
    moveStock(tx, item, { ...input, id }),
  );
  const row = await movementsOf(tx, itemId)
    .where('stock_movements.id', '=', movementId)
    .executeTakeFirst();
  return presentMovement(tx, row);
};

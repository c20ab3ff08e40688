import Big from 'big.js';
import { toQuantity } from './decimal.js';

/** The reasons a manager can give. Completion writes the third, `order`. */
export const MANUAL_MOVEMENT_REASONS = ['receipt', 'adjustment'];

/** Goes by what is on the shelf, whatever is reserved. */
export const isLowStock = (item) => Big(item.qty).lte(item.min_qty);

export const availableStock = (item) => toQuantity(Big(item.qty).minus(item.reserved));

/** A map from item id to the quantity that all of that item's lines need together. */
export const demandByItem = (parts) => {
  const demand = new Map();
  for (const { item_id: itemId, qty } of parts) {
    demand.set(itemId, toQuantity(Big(demand.get(itemId) ?? 0).plus(qty)));
  }
  return demand;
};

import Big from 'big.js';
import { sum } from '../../../domain/decimal.js';
import { withUnit } from './lineText';

const exceedsStock = (item, parts, extra = 0) =>
  sum(parts.filter((line) => line.item_id === item.id).map((line) => line.qty))
    .plus(extra)
    .gt(item.qty);

/** Whether the stock, as a map by id, holds all of an order's `parts`. */
export const isInStock = (parts, stock) =>
  parts.every(({ item_id: id }) => stock.has(id) && !exceedsStock(stock.get(id), parts));

/** Whether all of an item is used up or reserved. A service never is. */
export const isUnavailable = (item) => Number(item.available) <= 0;

/**
 * The warning for an item that an open order's `parts` need more of than there is, if any. `extra`
 * counts a quantity that is about to be added.
 */
export const shortageText = (item, parts, { t, format, extra = 0 }) => {
  if (exceedsStock(item, parts, extra)) {
    return t('work.parts.short', { inStock: withUnit(item.qty, item.unit, format) });
  }
  return Big(item.available).lt(extra) ? t('work.parts.reserved') : undefined;
};

import Big from 'big.js';
import { demandByItem } from '../../../domain/stock.js';
import { withUnit } from './lineText';

const exceedsStock = (item, parts, extra = 0) =>
  Big(demandByItem(parts).get(item.id) ?? 0)
    .plus(extra)
    .gt(item.qty);

/** Whether the stock, as a map by id, holds all of an order's `parts`. */
export const isInStock = (parts, stock) =>
  parts.every(({ item_id: id }) => stock.has(id) && !exceedsStock(stock.get(id), parts));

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

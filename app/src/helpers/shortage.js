import Big from 'big.js';
import { demandByItem } from '../../../domain/stock.js';
import { withUnit } from './lineText';

/**
 * The warning for an item that an open order's `parts` need more of than there is, if any. `extra`
 * counts a quantity that is about to be added.
 */
export const shortageText = (item, parts, { t, format, extra = 0 }) => {
  if (
    Big(demandByItem(parts).get(item.id) ?? 0)
      .plus(extra)
      .gt(item.qty)
  ) {
    return t('work.parts.short', { inStock: withUnit(item.qty, item.unit, format) });
  }
  return Big(item.available).lt(extra) ? t('work.parts.reserved') : undefined;
};

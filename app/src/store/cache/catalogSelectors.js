import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { toQuantity, sum } from '../../../../domain/decimal.js';
import { stockSearchText } from '../../../../domain/search.js';
import { availableStock } from '../../../../domain/stock.js';
import { recordsIn } from '../../services/offline/buckets';
import { selectOrders } from './orderSelectors';

const MOST_USED = 8;

// Worked out once for each record, so that a keystroke only compares strings.
const searchable = weakMapMemoize((item) => ({
  ...item,
  searchText: stockSearchText(item),
  ...(item.reserved !== undefined && { available: availableStock(item) }),
}));

const bySearchText = (one, other) => (one.searchText < other.searchText ? -1 : 1);

const sorted = (buckets) =>
  recordsIn(buckets)
    .map((item) => searchable(item))
    .sort(bySearchText);

const catalogOf = (items) => ({
  items,
  byId: new Map(items.map((item) => [item.id, item])),
  mostUsed: items
    .filter((item) => item.active && item.use_count > 0)
    .sort((one, other) => other.use_count - one.use_count)
    .slice(0, MOST_USED),
});

/** By item, the quantities that unsent work frees (positive) or reserves (negative). */
const selectUnsentDemand = createSelector(
  [(state) => state.cache.orders, selectOrders],
  (cached, projected) => {
    const terms = {};
    const changed = Object.values(projected).filter((order) => order.hasUnsyncedWork);
    for (const order of changed) {
      for (const line of cached[order.id].parts) (terms[line.item_id] ??= []).push(line.qty);
      for (const line of order.parts) (terms[line.item_id] ??= []).push(`-${line.qty}`);
    }
    return terms;
  },
);

const selectSyncedStock = createSelector([(state) => state.cache.stock], sorted);

export const selectStock = createSelector([selectSyncedStock, selectUnsentDemand], (items, terms) =>
  catalogOf(
    items.map((item) =>
      terms[item.id]
        ? { ...item, available: toQuantity(sum([item.available, ...terms[item.id]])) }
        : item,
    ),
  ),
);

export const selectPriceList = createSelector([(state) => state.cache.services], (buckets) =>
  catalogOf(sorted(buckets)),
);

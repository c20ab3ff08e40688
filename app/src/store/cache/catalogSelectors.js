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

// Active ones come first, so that a picker's list is a slice of the whole.
const inListOrder = (one, other) =>
  other.active - one.active || (one.searchText < other.searchText ? -1 : 1);

/** The sorting and indexing, which only a sync can change. */
const indexed = (buckets) => {
  const all = recordsIn(buckets)
    .map((item) => searchable(item))
    .sort(inListOrder);
  const active = all.filter((item) => item.active);
  const used = active.filter((item) => item.use_count > 0);
  return {
    all,
    activeCount: active.length,
    positions: new Map(all.map((item, position) => [item.id, position])),
    mostUsedIds: used
      .sort((one, other) => other.use_count - one.use_count)
      .slice(0, MOST_USED)
      .map((item) => item.id),
  };
};

const catalogOf = ({ all, activeCount, positions, mostUsedIds }) => {
  const byId = { has: (id) => positions.has(id), get: (id) => all[positions.get(id)] };
  return { all, items: all.slice(0, activeCount), byId, mostUsed: mostUsedIds.map(byId.get) };
};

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

// An item that a tap leaves alone stays the same object, so that its tile does not render again.
const withUnsent = weakMapMemoize((item, ...terms) => ({
  ...item,
  available: toQuantity(sum([item.available, ...terms])),
}));

const selectSyncedStock = createSelector([(state) => state.cache.stock], indexed);

export const selectStock = createSelector(
  [selectSyncedStock, selectUnsentDemand],
  (stock, demand) => {
    const all = [...stock.all];
    for (const [id, terms] of Object.entries(demand).filter(([id]) => stock.positions.has(id))) {
      const position = stock.positions.get(id);
      all[position] = withUnsent(all[position], ...terms);
    }
    return catalogOf({ ...stock, all });
  },
);

export const selectPriceList = createSelector([(state) => state.cache.services], (buckets) =>
  catalogOf(indexed(buckets)),
);

import { useMemo, useState } from 'react';
import StockService from '../services/api/stock/StockService';
import useAction from './useAction';
import usePagedList from './usePagedList';
import useRecord from './useRecord';
import useStock from './useStock';

const VIEWS = {
  active: (item) => item.active,
  low: (item) => item.low,
  inactive: (item) => !item.active,
};

const NOT_FOUND = { code: 'not_found' };

/** The items of one view, `active`, `low` or `inactive`, searched on the device. */
export const useWarehouse = (view) => {
  const [query, setQuery] = useState('');
  const { items: found, ...state } = useStock({ query, withInactive: true });
  const items = useMemo(() => found.filter(VIEWS[view]), [found, view]);
  const lowCount = useMemo(() => found.filter(VIEWS.low).length, [found]);
  return { list: { ...state, items }, lowCount, isSearching: query.trim() !== '', setQuery };
};

/** An item as the device holds it, so that it also opens offline, and its `movements`. */
export const useStockItem = (id) => {
  const { byId, loading, error, refresh } = useStock();
  const data = byId.get(id);
  return {
    item: { data, error: data || loading ? null : (error ?? NOT_FOUND), refresh },
    movements: usePagedList(StockService.movements(id)),
  };
};

export const useStockItemRecord = (id) => useRecord(StockService, id);

export const useNewMovement = (itemId) =>
  useAction((movement, id) => StockService.addMovement(itemId, { ...movement, id })).submit;

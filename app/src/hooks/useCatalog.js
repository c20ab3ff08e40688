import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { matching } from '../helpers/matching';
import useSynced from './useSynced';

/** The stock or the price list, searched on the device. */
const useCatalog = (selectCatalog, { query = '', withInactive = false } = {}) => {
  const { all, items: active, mostUsed, byId } = useSelector(selectCatalog);
  const listed = withInactive ? all : active;
  const items = useMemo(() => matching(listed, query, (item) => item.searchText), [listed, query]);
  return { items, mostUsed, byId, ...useSynced() };
};

export default useCatalog;

import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { matchesSearch, searchWords } from '../../../domain/search.js';
import useSynced from './useSynced';

/** The stock or the price list, searched on the device. */
const useCatalog = (selectCatalog, { query = '', withInactive = false } = {}) => {
  const { items: all, mostUsed, byId } = useSelector(selectCatalog);
  const items = useMemo(() => {
    const words = searchWords(query);
    return all.filter(
      (item) => (withInactive || item.active) && matchesSearch(item.searchText, words),
    );
  }, [all, query, withInactive]);
  return { items, mostUsed, byId, ...useSynced() };
};

export default useCatalog;

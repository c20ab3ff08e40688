import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { matchesSearch, searchWords } from '../../../domain/search.js';
import useSynced from './useSynced';

/** The stock or the price list, searched on the device. */
const useCatalog = (selectCatalog, { query = '', withInactive = false } = {}) => {
  const { all, items: active, mostUsed, byId } = useSelector(selectCatalog);
  const listed = withInactive ? all : active;
  const items = useMemo(() => {
    const words = searchWords(query);
    return words.length ? listed.filter((item) => matchesSearch(item.searchText, words)) : listed;
  }, [listed, query]);
  return { items, mostUsed, byId, ...useSynced() };
};

export default useCatalog;

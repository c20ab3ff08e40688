import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { matchesSearch, orderSearchText, searchWords } from '../../../domain/search.js';
import { selectMyOrders } from '../store/cache/orderSelectors';
import useSynced from './useSynced';

/** The user's open orders, from the device, oldest first. */
const useMyOrders = (query = '') => {
  const isFocused = useIsFocused();
  // Beneath an open order, the list does not render again for each tap there.
  const all = useSelector(selectMyOrders, (before, after) => !isFocused || before === after);
  const orders = useMemo(() => {
    const words = searchWords(query);
    return words.length ? all.filter((order) => matchesSearch(orderSearchText(order), words)) : all;
  }, [all, query]);
  return { orders, ...useSynced() };
};

export default useMyOrders;

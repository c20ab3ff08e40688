import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { orderSearchText } from '../../../domain/search.js';
import { matching } from '../helpers/matching';
import { selectMyOrders } from '../store/cache/orderSelectors';
import useSynced from './useSynced';

/** The user's open orders, from the device, oldest first. */
const useMyOrders = (query = '') => {
  const isFocused = useIsFocused();
  // Beneath an open order, the list does not render again for each tap there.
  const all = useSelector(selectMyOrders, (before, after) => !isFocused || before === after);
  const orders = useMemo(() => matching(all, query, orderSearchText), [all, query]);
  return { orders, ...useSynced() };
};

export default useMyOrders;

import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { isId } from '../../../domain/schemas/fields.js';
import { openOrder } from '../store/sync/syncNow';
import useOrderActions from './useOrderActions';
import useOrderPart from './useOrderPart';
import useSynced from './useSynced';

const NOT_FOUND = { code: 'not_found' };

/**
 * One order with the user's unsent work applied, kept up to date by sync, and its actions. `pick`
 * narrows the order to what the caller shows.
 */
const useOrder = (id, pick = (order) => order) => {
  const dispatch = useDispatch();
  const order = useOrderPart(id, pick);
  const { loading, error, refresh } = useSynced(
    (state) => !isId(id) || state.cache.orders[id] || state.cache.watched.includes(id),
  );

  useFocusEffect(
    useCallback(() => {
      if (isId(id)) dispatch(openOrder(id));
    }, [dispatch, id]),
  );

  return {
    order,
    loading,
    error: order || loading ? null : (error ?? NOT_FOUND),
    refresh,
    ...useOrderActions(id),
  };
};

export default useOrder;

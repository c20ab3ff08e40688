import { bindActionCreators } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { mustWait } from '../services/offline/sendingOrder';
import { selectOrders, selectSignedOrders } from '../store/cache/orderSelectors';
import {
  dismissEntry,
  retryEntry,
  selectNeedingAttention,
  selectWaiting,
} from '../store/outbox/attention';

/** The work on this device that is not settled yet. `retry` and `dismiss` throw if they fail. */
const useAttention = () => {
  const dispatch = useDispatch();
  const orders = useSelector(selectOrders);
  const refused = useSelector(selectNeedingAttention);
  const actions = useMemo(
    () => bindActionCreators({ retry: retryEntry, dismiss: dismissEntry }, dispatch),
    [dispatch],
  );
  return {
    refused,
    waiting: useSelector(selectWaiting),
    signedOrders: useSelector(selectSignedOrders),
    isOnDevice: (orderId) => orderId in orders,
    isHeldUp: (entry) => mustWait(entry, refused),
    ...actions,
  };
};

export default useAttention;

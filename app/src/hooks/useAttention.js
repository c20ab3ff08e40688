import { bindActionCreators } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { isFinish, mustWait } from '../services/offline/sendingOrder';
import { selectOrders, selectSignedOrders } from '../store/cache/orderSelectors';
import {
  dismissEntry,
  retryEntry,
  selectNeedingAttention,
  selectWaiting,
} from '../store/outbox/attention';
import { dismissLateWork, selectLateWork } from '../store/outbox/lateWork';

/** The work on this device that is not settled yet. Its actions throw if they fail. */
const useAttention = () => {
  const dispatch = useDispatch();
  const orders = useSelector(selectOrders);
  const refused = useSelector(selectNeedingAttention);
  const lateWork = useSelector(selectLateWork);
  const isTimely = (entry) => !lateWork.some(({ entries }) => entries.includes(entry));
  const isRefusedSignature = (id) =>
    refused.some((entry) => isFinish(entry) && entry.orderId === id);
  const actions = useMemo(
    () =>
      bindActionCreators({ retry: retryEntry, dismiss: dismissEntry, dismissLateWork }, dispatch),
    [dispatch],
  );
  return {
    lateWork,
    refused: refused.filter(isTimely),
    waiting: useSelector(selectWaiting).filter(isTimely),
    signedOrders: useSelector(selectSignedOrders).filter(({ id }) => !isRefusedSignature(id)),
    isOnDevice: (orderId) => orderId in orders,
    isHeldUp: (entry) => mustWait(entry, refused),
    ...actions,
  };
};

export default useAttention;

import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { isFinish } from '../services/offline/sendingOrder';
import { selectNotices, selectSyncedAt } from '../store/cache/cacheSlice';
import { selectSignedOrders } from '../store/cache/orderSelectors';
import { selectNeedingAttention, selectWaiting } from '../store/outbox/attention';
import { selectIsOnline } from '../store/sync/connectionSlice';
import { syncNow } from '../store/sync/syncNow';

const selectStatus = (state) => ({
  isOnline: selectIsOnline(state),
  isStorageFull: state.connection.isStorageFull,
  lastSyncAt: selectSyncedAt(state),
  waitingCount: selectWaiting(state).length,
  // Without the signatures, which `signedCount` covers.
  unsentCount: selectWaiting(state).filter((entry) => !isFinish(entry)).length,
  attentionCount: selectNeedingAttention(state).length,
  signedCount: selectSignedOrders(state).length,
  noticeCount: Object.keys(selectNotices(state)).length,
});

const useSyncStatus = () => {
  const dispatch = useDispatch();
  return { ...useSelector(selectStatus, shallowEqual), syncNow: () => dispatch(syncNow()) };
};

export default useSyncStatus;

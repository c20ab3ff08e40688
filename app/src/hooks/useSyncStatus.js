import { shallowEqual, useSelector } from 'react-redux';
import { isFinish } from '../services/offline/sendingOrder';
import { selectNotices, selectSyncedAt } from '../store/cache/cacheSlice';
import { selectSignedOrders } from '../store/cache/orderSelectors';
import { selectNeedingAttention, selectWaiting } from '../store/outbox/attention';
import { selectIsOnline } from '../store/sync/connectionSlice';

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

/** The counts change at every tap, so what is costly to render should `pick` only what it shows. */
const useSyncStatus = (pick = (status) => status) =>
  useSelector((state) => pick(selectStatus(state)), shallowEqual);

export default useSyncStatus;

import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectSyncedAt } from '../store/cache/cacheSlice';
import { selectSyncProblem } from '../store/sync/connectionSlice';
import { syncNow } from '../store/sync/syncNow';

/** `loading`, `error` and `refresh` for what sync brings. `hasArrived` defaults to any sync at all. */
const useSynced = (hasArrived = selectSyncedAt) => {
  const dispatch = useDispatch();
  const isMissing = useSelector((state) => !hasArrived(state));
  const error = useSelector((state) => (isMissing ? selectSyncProblem(state) : null));
  const refresh = useCallback(() => dispatch(syncNow()), [dispatch]);
  return { loading: isMissing && !error, error, refresh };
};

export default useSynced;

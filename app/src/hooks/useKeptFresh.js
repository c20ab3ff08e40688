import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { selectChangeCount } from '../store/sync/connectionSlice';

/**
 * Runs a query again after anything has changed, once its screen is in front, and then not again
 * for `restMs`. Gives `refresh`.
 */
const useKeptFresh = ({ refetch, isFetching, isUninitialized }, restMs = 0) => {
  const isFocused = useIsFocused();
  // A screen in the background does not even render for a change.
  const changeCount = useSelector((state) => (isFocused ? selectChangeCount(state) : null));
  const seenCount = useRef(changeCount);
  const restsUntil = useRef(0);

  const refresh = useCallback(async () => {
    if (!isUninitialized) await refetch();
  }, [isUninitialized, refetch]);

  useEffect(() => {
    if (changeCount === null) restsUntil.current = 0;
    if (changeCount === null || changeCount === seenCount.current || isFetching) return undefined;
    const wait = Math.max(0, restsUntil.current - performance.now());
    const timer = setTimeout(() => {
      seenCount.current = changeCount;
      restsUntil.current = performance.now() + restMs;
      refresh();
    }, wait);
    return () => clearTimeout(timer);
  }, [changeCount, isFetching, restMs, refresh]);

  return refresh;
};

export default useKeptFresh;

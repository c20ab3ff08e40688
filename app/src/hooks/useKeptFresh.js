import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { selectChangeCount } from '../store/sync/connectionSlice';

/**
 * Runs a query again after anything has changed, once its screen is in front, or with
 * `onlyOnReturn` only as the screen comes back to the front. Gives `refresh`.
 */
const useKeptFresh = ({ refetch, isFetching, isUninitialized }, { onlyOnReturn = false } = {}) => {
  const isFocused = useIsFocused();
  // A screen in the background does not even render for a change.
  const changeCount = useSelector((state) => (isFocused ? selectChangeCount(state) : null));
  const seenCount = useRef(changeCount);
  const wasAway = useRef(false);

  const refresh = useCallback(async () => {
    if (!isUninitialized) await refetch();
  }, [isUninitialized, refetch]);

  useEffect(() => {
    if (changeCount === null) wasAway.current = true;
    if (changeCount === null || isFetching || (onlyOnReturn && !wasAway.current)) return;
    wasAway.current = false;
    if (changeCount !== seenCount.current) refresh();
    seenCount.current = changeCount;
  }, [changeCount, isFetching, onlyOnReturn, refresh]);

  return refresh;
};

export default useKeptFresh;

import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { selectChangeCount } from '../store/sync/connectionSlice';

/** Runs a query again after anything has changed, once its screen is in front. Gives `refresh`. */
const useKeptFresh = ({ refetch, isFetching, isUninitialized }) => {
  const isFocused = useIsFocused();
  // A screen in the background does not even render for a change.
  const changeCount = useSelector((state) => (isFocused ? selectChangeCount(state) : null));
  const seenCount = useRef(changeCount);

  const refresh = useCallback(async () => {
    if (!isUninitialized) await refetch();
  }, [isUninitialized, refetch]);

  useEffect(() => {
    if (changeCount === null || changeCount === seenCount.current || isFetching) return;
    seenCount.current = changeCount;
    refresh();
  }, [changeCount, isFetching, refresh]);

  return refresh;
};

export default useKeptFresh;

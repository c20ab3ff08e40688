import { useState } from 'react';

/** The `refreshing` and `onRefresh` of a list, whose spinner stays until `refresh` has settled. */
const usePullToRefresh = (refresh) => {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = async () => {
    setRefreshing(true);
    await refresh();
    setRefreshing(false);
  };
  return refresh && { refreshing, onRefresh };
};

export default usePullToRefresh;

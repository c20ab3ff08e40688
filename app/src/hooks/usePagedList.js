import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { queries, selectLastAnswer } from '../store/cache/queries';
import { isTransient } from '../utils/Problem';
import useKeptFresh from './useKeptFresh';

/** A list that loads page by page. Offline, it is the first page as it was last received. */
const usePagedList = (request) => {
  const query = queries.endpoints.pages.useInfiniteQuery(request ?? skipToken);
  const lastPage = useSelector((state) => selectLastAnswer(state, request));
  const refresh = useKeptFresh(query);

  // While a search loads, the rows of the one before it stay, so the list does not blink.
  const loaded = request?.params.q && query.isFetching ? query.data : query.currentData;
  const isRefused = Boolean(query.error) && !isTransient(query.error);
  const rows = useMemo(
    () =>
      isRefused ? undefined : (loaded?.pages.flatMap((page) => page.items) ?? lastPage?.items),
    [isRefused, loaded, lastPage],
  );
  const error = isRefused || (query.isError && !rows) ? query.error : null;

  return {
    items: useMemo(() => rows ?? [], [rows]),
    loading: Boolean(request) && !rows && !error,
    error,
    refresh,
    hasMore: query.hasNextPage,
    loadingMore: query.isFetchingNextPage,
    loadMore: () => query.hasNextPage && !query.isFetching && query.fetchNextPage(),
  };
};

export default usePagedList;

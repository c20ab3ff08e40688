import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo, useReducer, useRef } from 'react';
import { useSelector } from 'react-redux';
import { queries, selectLastAnswer } from '../store/cache/queries';
import { queryState } from './queryState';
import useKeptFresh from './useKeptFresh';

// A refresh reloads every page, so the further a list is scrolled, the longer it rests between two.
const REST_PER_PAGE_MS = 500;

const NO_ROWS = [];

/** A list that loads page by page. Offline, it is the first page as it was last received. */
const usePagedList = (request) => {
  const query = queries.endpoints.pages.useInfiniteQuery(request ?? skipToken);
  const lastPage = useSelector((state) => selectLastAnswer(state, request));
  const laterPages = (query.currentData?.pages.length ?? 1) - 1;
  const refresh = useKeptFresh(query, laterPages * REST_PER_PAGE_MS);

  // A list says only once that its end is near, so a call during another fetch is remembered.
  const [wishes, wishForMore] = useReducer((count) => count + 1, 0);
  const grantedWishes = useRef(0);
  const { isFetching, hasNextPage, fetchNextPage } = query;
  useEffect(() => {
    if (isFetching || grantedWishes.current === wishes) return;
    grantedWishes.current = wishes;
    if (hasNextPage) fetchNextPage();
  }, [wishes, isFetching, hasNextPage, fetchNextPage]);

  // While a search loads, the rows of the one before it stay, so the list does not blink.
  const loaded = request?.params.q && query.isFetching ? query.data : query.currentData;
  const rows = useMemo(
    () => loaded?.pages.flatMap((page) => page.items) ?? lastPage?.items,
    [loaded, lastPage],
  );
  const { data: items = NO_ROWS, ...state } = queryState(query, rows);

  return { ...state, items, refresh, loadMore: wishForMore };
};

export default usePagedList;

import { weakMapMemoize } from '@reduxjs/toolkit';
import { createApi } from '@reduxjs/toolkit/query/react';
import { answerFromOrders } from '../../services/offline/answerFromOrders';
import { attempt, isTransient } from '../../utils/Problem';
import { send } from '../send';
import { selectIsOnline } from '../sync/connectionSlice';
import { answerKept, answerWithdrawn } from './cacheSlice';
import { selectOrders } from './orderSelectors';
import { saveCache } from './saveCache';

const answerKey = ({ url, params }) =>
  `${url}?${new URLSearchParams(Object.entries(params).sort())}`;

const deriveAnswer = weakMapMemoize((orders, requestJson) =>
  answerFromOrders(Object.values(orders), JSON.parse(requestJson)),
);

/** The last answer to a read, or a list's first page. Offline, the cached orders may stand in. */
export const selectLastAnswer = (state, request) => {
  if (!request) return undefined;
  const kept = state.cache.answers[answerKey(request)];
  return kept || selectIsOnline(state)
    ? kept
    : deriveAnswer(selectOrders(state), JSON.stringify(request));
};

const read = async (request, { dispatch }) => {
  const result = await attempt(dispatch(send(request)));
  // Searches and later pages would only crowd out what people come back to.
  if (request.params.q || request.params.cursor) return result;
  const key = answerKey(request);
  if (result.data) dispatch(answerKept({ key, data: result.data }));
  else if (!isTransient(result.error)) dispatch(answerWithdrawn(key));
  dispatch(saveCache());
  return result;
};

/** Every read that sync does not cover. The argument of a query is the request itself. */
export const queries = createApi({
  reducerPath: 'queries',
  baseQuery: read,
  refetchOnMountOrArgChange: true,
  // The cache slice keeps the last answers, within a bound and across restarts.
  keepUnusedDataFor: 0,
  endpoints: (build) => ({
    read: build.query({ query: (request) => request }),
    pages: build.infiniteQuery({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.next_cursor },
      query: ({ queryArg: request, pageParam: cursor }) =>
        cursor ? { ...request, params: { ...request.params, cursor } } : request,
    }),
  }),
});

/** Reads again what open screens show from one path. */
export const rereadPath = (path) => (dispatch, getState) =>
  Promise.all(
    queries.util
      .selectCachedArgsForQuery(getState(), 'read')
      .filter((request) => request.url === path)
      .map(async (request) => {
        await dispatch(queries.util.getRunningQueryThunk('read', request));
        await dispatch(
          queries.endpoints.read.initiate(request, { subscribe: false, forceRefetch: true }),
        );
      }),
  );

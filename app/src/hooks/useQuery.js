import { skipToken } from '@reduxjs/toolkit/query';
import { useSelector } from 'react-redux';
import { queries, selectLastAnswer } from '../store/cache/queries';
import { isTransient } from '../utils/Problem';
import useKeptFresh from './useKeptFresh';

/** The answer to a request, or to none while it is null. Offline, it is the last one received. */
const useQuery = (request) => {
  const query = queries.endpoints.read.useQuery(request ?? skipToken);
  const lastAnswer = useSelector((state) => selectLastAnswer(state, request));
  const refresh = useKeptFresh(query);

  const isRefused = Boolean(query.error) && !isTransient(query.error);
  const data = isRefused ? undefined : (query.currentData ?? lastAnswer);
  const error = isRefused || (query.isError && !data) ? query.error : null;
  return { data, loading: Boolean(request) && !data && !error, error, refresh };
};

export default useQuery;

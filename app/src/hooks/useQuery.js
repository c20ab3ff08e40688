import { skipToken } from '@reduxjs/toolkit/query';
import { useSelector } from 'react-redux';
import { queries, selectLastAnswer } from '../store/cache/queries';
import { queryState } from './queryState';
import useKeptFresh from './useKeptFresh';

/** The answer to a request, or to none while it is null. Offline, it is the last one received. */
const useQuery = (request) => {
  const query = queries.endpoints.read.useQuery(request ?? skipToken);
  const lastAnswer = useSelector((state) => selectLastAnswer(state, request));
  return { ...queryState(query, query.currentData ?? lastAnswer), refresh: useKeptFresh(query) };
};

export default useQuery;

import UserService from '../services/api/users/UserService';
import useQuery from './useQuery';

/** The active people as a list, each with their `open`, `urgent` and `due_on_date` orders. */
const useWorkload = (date, { skip } = {}) => {
  const { data, ...state } = useQuery(skip ? null : UserService.workload(date));
  return { ...state, items: data?.items ?? [] };
};

export default useWorkload;

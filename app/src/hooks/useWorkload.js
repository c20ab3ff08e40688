import UserService from '../services/api/users/UserService';
import useQuery from './useQuery';

/** The active people as a list, each with their `open`, `urgent` and `due_on_date` orders. */
const useWorkload = (date) => {
  const { data, ...state } = useQuery(UserService.workload(date));
  return { ...state, items: data?.items ?? [] };
};

export default useWorkload;

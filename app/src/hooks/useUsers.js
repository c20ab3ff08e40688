import { LIMITS } from '../../../domain/limits.js';
import { isManager } from '../../../domain/roles.js';
import OrderService from '../services/api/orders/OrderService';
import UserService from '../services/api/users/UserService';
import useAction from './useAction';
import useDirectory from './useDirectory';
import useQuery from './useQuery';
import useRecord from './useRecord';
import useSession from './useSession';

export const useUsers = () => useDirectory(UserService);

export const useUser = (id) => useRecord(UserService, id);

/** `run()` gives the person with a new `invite_url`. */
export const useNewLink = (id) => useAction(() => UserService.invite(id));

/** A person's open orders, as many as one reassignment takes. */
export const useOpenOrdersOf = (id) =>
  useQuery(OrderService.list({ assignee: id, view: 'active', limit: LIMITS.ordersPerBatch }));

/** For a manager everyone in the company, past and present. Others get nobody. */
export const usePeople = () => {
  const { user } = useSession();
  const { data } = useQuery(isManager(user) ? UserService.list({ limit: LIMITS.pageSize }) : null);
  return data?.items ?? [];
};

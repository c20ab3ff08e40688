import { LIMITS } from '../../../domain/limits.js';
import { isOpen } from '../../../domain/orderStatus.js';
import { isManager } from '../../../domain/roles.js';
import OrderService from '../services/api/orders/OrderService';
import UserService from '../services/api/users/UserService';
import usePagedList from './usePagedList';
import useQuery from './useQuery';
import useRequest from './useRequest';
import useSession from './useSession';

/** The orders that match the filters, and for a manager the `people` to filter them by. */
const useOrderList = (filters) => {
  const { user } = useSession();
  const send = useRequest();
  const list = usePagedList(OrderService.list(filters));
  const users = useQuery(isManager(user) ? UserService.list({ limit: LIMITS.pageSize }) : null);

  /** As many of the matching open orders as one reassignment takes, loaded or not. */
  const fetchOpenOrders = async () => {
    const { data, error } = await send(
      OrderService.list({ view: 'active', ...filters, limit: LIMITS.ordersPerBatch }),
    );
    if (error) throw error;
    return data.items.filter(isOpen);
  };

  return { list, people: users.data?.items ?? [], fetchOpenOrders };
};

export default useOrderList;

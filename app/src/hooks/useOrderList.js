import { LIMITS } from '../../../domain/limits.js';
import { isOpen } from '../../../domain/orderStatus.js';
import OrderService from '../services/api/orders/OrderService';
import usePagedList from './usePagedList';
import useRequest from './useRequest';
import { usePeople } from './useUsers';

/** The orders that match the filters, and for a manager the `people` to filter them by. */
const useOrderList = (filters) => {
  const send = useRequest();
  const list = usePagedList(OrderService.list(filters));

  /** As many of the matching open orders as one reassignment takes, loaded or not. */
  const fetchOpenOrders = async () => {
    const { data, error } = await send(
      OrderService.list({ view: 'active', ...filters, limit: LIMITS.ordersPerBatch }),
    );
    if (error) throw error;
    return data.items.filter(isOpen);
  };

  return { list, people: usePeople(), fetchOpenOrders };
};

export default useOrderList;

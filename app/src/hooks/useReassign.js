import OrderService from '../services/api/orders/OrderService';
import useAction from './useAction';

const useReassign = () =>
  useAction(({ orders, person }) =>
    OrderService.reassign({ order_ids: orders.map(({ id }) => id), assignee_id: person.id }),
  );

export default useReassign;

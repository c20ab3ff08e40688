import OrderService from '../services/api/orders/OrderService';
import useAction from './useAction';

/** What a manager does to an order from its own screen. Each needs a connection. */
const useManagerActions = (orderId) => ({
  allowParts: useAction((isAllowed, changeId) =>
    OrderService.update(orderId, { parts_allowed: isAllowed, change_id: changeId }),
  ),
  cancel: useAction((reason, changeId) =>
    OrderService.cancel(orderId, { reason, change_id: changeId }),
  ),
  markReviewed: useAction(() => OrderService.markReviewed(orderId)),
});

export default useManagerActions;

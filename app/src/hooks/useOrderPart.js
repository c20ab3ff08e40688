import { shallowEqual, useSelector } from 'react-redux';
import { selectOrder } from '../store/cache/orderSelectors';

/** What `pick` takes from an order. Its caller renders again only when that changes. */
const useOrderPart = (id, pick) =>
  useSelector((state) => {
    const order = selectOrder(state, id);
    return order && pick(order);
  }, shallowEqual);

export default useOrderPart;

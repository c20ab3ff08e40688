import { useDispatch, useSelector } from 'react-redux';
import { noticeDismissed, selectNotices } from '../store/cache/cacheSlice';

/** What other people changed in the user's orders, as `{ number, isGone, changes }` by order id. */
const useOfficeChanges = () => {
  const dispatch = useDispatch();
  return {
    notices: useSelector(selectNotices),
    dismiss: (orderId) => dispatch(noticeDismissed(orderId)),
  };
};

export default useOfficeChanges;

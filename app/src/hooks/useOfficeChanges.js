import { useDispatch, useSelector } from 'react-redux';
import { noticeDismissed, selectNotices } from '../store/cache/cacheSlice';
import { saveCache } from '../store/cache/saveCache';

/** What other people changed in the user's orders, as `{ number, isGone, closedAs?, changes }` by order id. */
const useOfficeChanges = () => {
  const dispatch = useDispatch();
  return {
    notices: useSelector(selectNotices),
    dismiss: (orderId) => {
      dispatch(noticeDismissed(orderId));
      dispatch(saveCache());
    },
  };
};

export default useOfficeChanges;

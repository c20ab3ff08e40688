import { useState } from 'react';
import OrderService from '../services/api/orders/OrderService';
import useMyOrders from './useMyOrders';
import usePagedList from './usePagedList';
import useSession from './useSession';
import useSyncStatus from './useSyncStatus';

/** A person's orders, to link an entry to. Offline, one's own open orders are still at hand. */
const useOrdersToLink = (personId) => {
  const { user } = useSession();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const [query, setQuery] = useState('');
  const fromServer = usePagedList(OrderService.list({ assignee: personId, q: query.trim() }));
  const { orders, ...onDevice } = useMyOrders(query);
  const list = isOnline || personId !== user.id ? fromServer : { ...onDevice, items: orders };
  return { list, setQuery };
};

export default useOrdersToLink;

import { createContext, useContext } from 'react';

export const OrderContext = createContext(null);

/**
 * What every part of the order screen shares: all of `useOrder`, the `user`, `isMine`, the `manager`
 * actions (null for anyone else), `hasSidePanel`, and `openDialog(name)`.
 */
export const useOrderContext = () => useContext(OrderContext);

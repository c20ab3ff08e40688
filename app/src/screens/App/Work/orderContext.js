import { createContext, useContext } from 'react';
import useOrderPart from '../../../hooks/useOrderPart';

export const OrderContext = createContext(null);

/** Leaves out all that a tap on a line changes, so that the tap does not render the whole screen. */
export const withoutLines = ({
  lines,
  parts,
  services,
  travel,
  subtotal,
  vat,
  total,
  digest,
  revision,
  timeline,
  unsentCount,
  hasUnsyncedWork,
  ...rest
}) => rest;

/**
 * What every part of the order screen shares: the `order` without its lines, the rest of `useOrder`,
 * the `user`, `isMine`, the `manager` actions (null for anyone else), `hasSidePanel`, and
 * `openDialog(name)`.
 */
export const useOrderContext = () => useContext(OrderContext);

/** What `pick` takes from the whole order, its lines, totals and timeline included. */
export const useFromOrder = (pick) => useOrderPart(useOrderContext().order.id, pick);

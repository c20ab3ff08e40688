import { createSelector } from '@reduxjs/toolkit';
import { isOpen } from '../../../../domain/orderStatus.js';
import { isFinish, isWaiting } from '../../services/offline/sendingOrder';
import { selectNeedingAttention } from './attention';
import { selectEntries } from './outboxSlice';
import { queue } from './queueWork';

/**
 * What was queued for orders that the office had closed or reassigned meanwhile, and cannot be sent
 * again: for each, `{ id, number, order?, entries }`. A reassigned order is no longer on the device.
 */
export const selectLateWork = createSelector(
  [
    selectNeedingAttention,
    selectEntries,
    (state) => state.cache.orders,
    (state) => state.cache.watched,
  ],
  (unsettled, entries, orders, watched) => {
    const isOver = (id) => (orders[id] ? !isOpen(orders[id]) : watched.includes(id));
    // A signature waits behind a refused entry, and so would wait for ever.
    const isStuck = (entry) => unsettled.includes(entry) || (isFinish(entry) && isWaiting(entry));
    return [...new Map(unsettled.map(({ orderId, orderNumber }) => [orderId, orderNumber]))]
      .filter(([id]) => isOver(id))
      .map(([id, number]) => ({
        id,
        number,
        order: orders[id],
        entries: entries.filter((entry) => entry.orderId === id && isStuck(entry)),
      }));
  },
);

export const dismissLateWork = ({ entries }) => queue(({ remove }) => remove(entries));

import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { todayIn } from '../../../../domain/calendar.js';
import { isOnListOf } from '../../services/offline/officeChanges';
import { projectOrder } from '../../services/offline/projection';
import { isFinish } from '../../services/offline/sendingOrder';
import { selectEntries } from '../outbox/outboxSlice';

const MINUTE_MS = 60_000;

// Selectors run at every change of the store, and a time zone look-up is slow.
let lastToday = {};

export const selectToday = (state) => {
  const timeZone = state.session.company?.time_zone ?? 'UTC';
  const minute = Math.floor(Date.now() / MINUTE_MS);
  if (lastToday.timeZone !== timeZone || lastToday.minute !== minute) {
    lastToday = { timeZone, minute, date: todayIn(timeZone) };
  }
  return lastToday.date;
};

// A tap on one order leaves every other order's projection as it was.
const project = weakMapMemoize((cached, vatRate, today, ...entries) =>
  projectOrder(cached, { vatRate, today, entries }),
);

/** Every cached order by id, as the user should see it: with their unsent work applied. */
export const selectOrders = createSelector(
  [
    (state) => state.cache.orders,
    selectEntries,
    (state) => state.session.company?.vat_rate,
    selectToday,
  ],
  (orders, entries, vatRate, today) =>
    Object.fromEntries(
      Object.values(orders).map((order) => [
        order.id,
        project(order, vatRate, today, ...entries.filter((entry) => entry.orderId === order.id)),
      ]),
    ),
);

export const selectOrder = (state, id) => selectOrders(state)[id];

export const selectMyOrders = createSelector(
  [selectOrders, (state) => state.session.user?.id],
  (orders, userId) =>
    Object.values(orders)
      .filter((order) => isOnListOf(userId, order))
      .sort((one, other) => one.created_at.localeCompare(other.created_at)),
);

/** Signed, but not finished: the user's own orders, and any that was signed on this device. */
export const selectSignedOrders = createSelector(
  [selectOrders, selectEntries, (state) => state.session.user?.id],
  (orders, entries, userId) =>
    Object.values(orders).filter(
      (order) =>
        order.finish &&
        (order.assignee_id === userId ||
          entries.some((entry) => entry.orderId === order.id && isFinish(entry))),
    ),
);

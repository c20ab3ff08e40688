import { DAY_MS, wallClock } from '../../../domain/calendar.js';

/**
 * The `date`, `start` and `end` that an order's work suggests, by the company's clock. An entry stays
 * within one day: work past midnight ends at 24:00, and work over days gives only its end.
 */
export const timeFromOrder = (order, timeZone) => {
  if (!order.started_at) return {};
  const finishedAt = order.completed_at ? Date.parse(order.completed_at) : Date.now();
  const from = wallClock(timeZone, order.started_at);
  const to = wallClock(timeZone, finishedAt);
  if (from.date === to.date) return { date: from.date, start: from.time, end: to.time };
  const isOneShift = finishedAt - Date.parse(order.started_at) <= DAY_MS / 2;
  return isOneShift
    ? { date: from.date, start: from.time, end: '24:00' }
    : { date: to.date, end: to.time };
};

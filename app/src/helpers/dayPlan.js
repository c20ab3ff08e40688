import { isDelayed, isUrgent } from '../../../domain/orderStatus.js';

/** An order belongs to the first group that takes it. */
const GROUPS = {
  inProgress: (order) => order.status === 'in_progress',
  urgent: isUrgent,
  delayed: isDelayed,
  today: (order, today) => order.due_date === today,
  later: () => true,
};

/** A technician's open orders in the order of their day, as the `{ name, orders }` that are not empty. */
export const dayPlan = (orders, today) => {
  const names = Object.keys(GROUPS);
  const groupOf = (order) => names.find((name) => GROUPS[name](order, today));
  const soonestFirst = [...orders].sort((one, other) => one.due_date.localeCompare(other.due_date));
  return names
    .map((name) => ({ name, orders: soonestFirst.filter((order) => groupOf(order) === name) }))
    .filter((group) => group.orders.length > 0);
};

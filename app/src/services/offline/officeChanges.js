import { isOpen } from '../../../../domain/orderStatus.js';

export const isOnListOf = (userId, order) => order?.assignee_id === userId && isOpen(order);

const mergeChange = (changes, [field, change]) => {
  const merged = { ...change, from: field in changes ? changes[field].from : change.from };
  const { [field]: earlier, ...others } = changes;
  return earlier && merged.from === merged.to ? others : { ...others, [field]: merged };
};

const movesOffList = ({ kind, details }) =>
  kind === 'completed' || kind === 'cancelled' || (kind === 'changed' && 'assignee' in details);

const noticeAfter = (notice, before, after, userId) => {
  const { number } = before;
  if (!isOnListOf(userId, after)) {
    const isOwnDoing = after?.timeline.findLast(movesOffList)?.user_id === userId;
    const closedAs = after && !isOpen(after) ? after.status : undefined;
    return isOwnDoing ? null : { number, isGone: true, closedAs, changes: {} };
  }
  const known = new Set(before.timeline.map((event) => event.id));
  const changes = after.timeline
    .filter((event) => event.kind === 'changed' && event.user_id !== userId && !known.has(event.id))
    .flatMap((event) => Object.entries(event.details))
    .reduce(mergeChange, notice?.changes ?? {});
  return Object.keys(changes).length ? { number, isGone: false, changes } : null;
};

/**
 * What to tell a technician after a sync, by order: the header fields that somebody else changed,
 * or that the order has left their list. A notice gathers changes until it is dismissed.
 */
export const noticesAfterSync = (notices, ordersBefore, ordersAfter, userId) => {
  const next = { ...notices };
  for (const [id, notice] of Object.entries(notices)) {
    if (notice.isGone === isOnListOf(userId, ordersAfter[id])) delete next[id];
  }
  for (const before of Object.values(ordersBefore)) {
    const after = ordersAfter[before.id];
    if (after === before || !isOnListOf(userId, before)) continue;
    next[before.id] = noticeAfter(notices[before.id], before, after, userId);
  }
  return Object.fromEntries(Object.entries(next).filter(([, notice]) => notice));
};

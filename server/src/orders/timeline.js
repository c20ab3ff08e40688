import { randomUUID } from 'node:crypto';
import { prepared } from '../database/prepared.js';
import { insert } from '../database/writes.js';

/** `id` is the write's retry id, by which a phone sees that an order already holds that write. */
export const recordEvent = (tx, orderId, kind, details = {}, id = randomUUID()) =>
  insert(tx, 'order_events', {
    id,
    order_id: orderId,
    position: tx.company.revision,
    at: tx.now,
    user_id: tx.user.id,
    kind,
    details,
  });

const selectTimeline = prepared(({ db }, { orderId }) =>
  db
    .selectFrom('order_events')
    .innerJoin('users', 'users.id', 'order_events.user_id')
    .select(['order_events.id', 'at', 'user_id', 'users.name as user_name', 'kind', 'details'])
    .where('order_id', '=', orderId)
    .orderBy('position'),
);

export const timelineOf = (context, orderId) => selectTimeline(context, { orderId });

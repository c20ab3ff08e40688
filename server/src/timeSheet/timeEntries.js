import { isProvider } from '../../../domain/roles.js';
import { entriesOverlap, workedMinutes } from '../../../domain/timeEntries.js';
import { findVisible, visible } from '../access/visibility.js';
import { filtered, pageOf } from '../database/lists.js';
import { once } from '../database/retries.js';
import { insert, update } from '../database/writes.js';
import { findOrderForWrite } from '../orders/handovers.js';
import { Problem } from '../problem.js';

const entries = (context) =>
  visible(context, 'time_entries')
    .leftJoin('orders', 'orders.id', 'time_entries.order_id')
    .selectAll('time_entries')
    .select('orders.number as order_number');

const presentEntry = ({ company_id, created_by, created_at, ...entry }) => entry;

const getEntry = async (context, id) =>
  presentEntry(await entries(context).where('time_entries.id', '=', id).executeTakeFirst());

export const listTimeEntries = async (context, query) => {
  if (query.user) await findVisible(context, 'users', query.user, 'user');
  const live = filtered(entries(context).where('cancelled', '=', 0), [
    ['user_id', '=', query.user],
    ['date', '>=', query.from],
    ['date', '<=', query.to],
  ]);
  const by = ['time_entries.date', 'time_entries.start', 'time_entries.id'];
  return pageOf(live, query, { by }, presentEntry);
};

const assertNoOverlap = async (tx, userId, entry) => {
  const sameDay = await visible(tx, 'time_entries')
    .select(['date', 'start', 'end'])
    .where('user_id', '=', userId)
    .where('date', '=', entry.date)
    .where('cancelled', '=', 0)
    .execute();
  const clash = sameDay.find((other) => entriesOverlap(entry, other));
  if (clash) throw new Problem('time_overlap', { start: clash.start, end: clash.end });
};

export const addTimeEntry = async (tx, input) => {
  const { queued_at, ...entry } = input;
  const entryId = await once(tx, 'time entry', input, async (id) => {
    const worker = await findVisible(tx, 'users', entry.user_id ?? tx.user.id, 'user_id');
    if (isProvider(worker)) throw new Problem('forbidden');
    if (entry.order_id) await findOrderForWrite(tx, entry.order_id, Boolean(queued_at));
    await assertNoOverlap(tx, worker.id, entry);
    await insert(tx, 'time_entries', {
      ...entry,
      id,
      user_id: worker.id,
      minutes: workedMinutes(entry),
      created_by: tx.user.id,
      created_at: tx.now,
    });
  });
  return getEntry(tx, entryId);
};

export const cancelTimeEntry = async (tx, id) => {
  await findVisible(tx, 'time_entries', id);
  await update(tx, 'time_entries', id, { cancelled: true });
  return getEntry(tx, id);
};

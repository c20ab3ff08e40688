import { workedMinutes } from '../../../../domain/timeEntries.js';
import { isRefused } from './sendingOrder';

const asTimeEntry = ({ id, details, orderNumber, status }) => ({
  ...details,
  id,
  order_number: orderNumber,
  minutes: workedMinutes(details),
  syncState: status,
});

const startOf = (entry) => `${entry.date} ${entry.start}`;

export const changesHours = ({ type }) => type === 'time_entry' || type === 'cancel_time_entry';

/** The minutes of the entries that count, which refused ones do not. */
export const countedMinutes = (entries) =>
  entries.reduce((total, entry) => total + (entry.syncState === 'refused' ? 0 : entry.minutes), 0);

/** A person's time entries in a period: the server's, with what the outbox adds and cancels. */
export const withQueuedEntries = (stored, outbox, userId, { from, to }) => {
  const storedIds = new Set(stored.map((entry) => entry.id));
  const cancelledIds = new Set(
    outbox.filter((entry) => !isRefused(entry)).map(({ details }) => details.timeEntryId),
  );
  const queued = outbox
    .filter((entry) => entry.type === 'time_entry' && !storedIds.has(entry.id))
    .map(asTimeEntry)
    .filter(({ user_id: owner, date }) => owner === userId && date >= from && date <= to);
  return [...stored.map((entry) => ({ ...entry, syncState: 'sent' })), ...queued]
    .filter(({ id }) => !cancelledIds.has(id))
    .sort((one, other) => startOf(one).localeCompare(startOf(other)));
};

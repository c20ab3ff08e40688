import { workedMinutes } from '../../../../domain/timeEntries.js';

const asTimeEntry = ({ id, details, orderNumber, status }) => ({
  ...details,
  id,
  order_number: orderNumber,
  minutes: workedMinutes(details),
  syncState: status,
});

const startOf = (entry) => `${entry.date} ${entry.start}`;

/** A person's time entries in a period: the server's, and those still in the outbox. */
export const withQueuedEntries = (stored, outbox, userId, { from, to }) => {
  const storedIds = new Set(stored.map((entry) => entry.id));
  const queued = outbox
    .filter((entry) => entry.type === 'time_entry' && !storedIds.has(entry.id))
    .map(asTimeEntry)
    .filter(({ user_id: owner, date }) => owner === userId && date >= from && date <= to);
  return [...stored.map((entry) => ({ ...entry, syncState: 'sent' })), ...queued].sort(
    (one, other) => startOf(one).localeCompare(startOf(other)),
  );
};

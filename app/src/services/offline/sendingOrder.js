/** The line or the time entry that an entry corrects, whose own entry may still be in the outbox. */
export const correctedId = ({ details }) => details.lineId ?? details.timeEntryId;

/** Entries in one lane depend on each other. A time entry shares one only with its cancellation. */
export const laneOf = (entry) => entry.orderId ?? correctedId(entry) ?? entry.id;

export const isWaiting = (entry) => entry.status === 'waiting';

export const isRefused = (entry) => entry.status === 'refused';

export const isUnsent = (entry) => isWaiting(entry) || isRefused(entry);

export const isFinish = (entry) => entry.type === 'finish';

/** An order is completed only once everything else that was done to it has arrived. */
export const mustWait = (entry, entries) =>
  isFinish(entry) &&
  entries.some((other) => other.orderId === entry.orderId && !isFinish(other) && isUnsent(other));

export const nextToSend = (entries, stalledLanes) =>
  entries.find(
    (entry) => isWaiting(entry) && !stalledLanes.has(laneOf(entry)) && !mustWait(entry, entries),
  );

const subjectOf = ({ id, type, orderId, details }) => {
  if (type === 'add_line' || !orderId) return id;
  return `${orderId} ${details.lineId ?? (type === 'resume' ? 'hold' : type)}`;
};

/** A new write replaces a refused one about the same thing, and a new signature any unsent one. */
export const replacedBy = (entry, entries) =>
  entries.filter(
    (other) =>
      (isRefused(other) || (isFinish(other) && isWaiting(other))) &&
      subjectOf(other) === subjectOf(entry),
  );

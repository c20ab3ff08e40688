import { LINE_FIELDS } from '../../../../domain/lines.js';
import OrderService from '../api/orders/OrderService';
import TimeEntryService from '../api/timeEntries/TimeEntryService';

// The entry's id goes with every try, and the server makes each id's write once.
const asRecord = (entry, fields) => ({ ...fields, id: entry.id, queued_at: entry.queuedAt });

const asChange = (entry, fields) => ({ ...fields, change_id: entry.id, queued_at: entry.queuedAt });

const REQUESTS = {
  start: (entry) => OrderService.start(entry.orderId, asChange(entry)),

  hold: (entry, { reason }) => OrderService.hold(entry.orderId, asChange(entry, { reason })),

  resume: (entry) => OrderService.resume(entry.orderId, asChange(entry)),

  work_note: (entry, { text }) =>
    OrderService.update(entry.orderId, asChange(entry, { work_note: text })),

  add_line: (entry, { kind, sourceId, quantity, price }) => {
    const fields = LINE_FIELDS[kind];
    const line = {
      ...(fields.source && { [fields.source]: sourceId }),
      [fields.quantity]: quantity,
      [fields.price]: price,
    };
    return OrderService.addLine(entry.orderId, kind, asRecord(entry, line));
  },

  change_line: (entry, { kind, lineId, quantity }) => {
    const change = asChange(entry, { [LINE_FIELDS[kind].quantity]: quantity });
    return OrderService.changeLine(entry.orderId, kind, lineId, change);
  },

  cancel_line: (entry, { kind, lineId }) =>
    OrderService.cancelLine(entry.orderId, kind, lineId, asChange(entry)),

  time_entry: (entry, details) => TimeEntryService.create(asRecord(entry, details)),
  cancel_time_entry: (_, { timeEntryId }) => TimeEntryService.cancel(timeEntryId),
};

/** The request that delivers an outbox entry. A `finish` takes two, which the sender makes. */
export const requestFor = (entry) => REQUESTS[entry.type](entry, entry.details);

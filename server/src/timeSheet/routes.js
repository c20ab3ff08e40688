import { newTimeEntrySchema, timeEntryQuery } from '../../../domain/schemas/timeSheet.js';
import { addTimeEntry, cancelTimeEntry, listTimeEntries } from './timeEntries.js';

export default [
  {
    route: 'GET /time-entries',
    access: 'staff',
    summary: 'Time entries by date: one’s own, or for a manager anyone’s',
    query: timeEntryQuery,
    read: (context, { query }) => listTimeEntries(context, query),
  },
  {
    route: 'POST /time-entries',
    access: 'staff',
    summary: 'Records working hours. A manager may give `user_id`',
    body: newTimeEntrySchema,
    status: 201,
    write: (tx, { body }) => addTimeEntry(tx, body),
  },
  {
    route: 'POST /time-entries/:id/cancel',
    access: 'staff',
    summary: 'Cancels a wrong entry',
    write: (tx, { id }) => cancelTimeEntry(tx, id),
  },
];

import { weekOf } from '../../../../domain/calendar.js';
import { newTimeEntrySchema } from '../../../../domain/schemas/timeSheet.js';
import { entriesOverlap } from '../../../../domain/timeEntries.js';
import TimeEntryService from '../../services/api/timeEntries/TimeEntryService';
import { withQueuedEntries } from '../../services/offline/timeSheet';
import { checked, Problem } from '../../utils/Problem';
import { queries, selectLastAnswer } from '../cache/queries';
import { selectIsOnline } from '../sync/connectionSlice';
import { selectEntries } from './outboxSlice';
import { queue } from './queueWork';

/** Refuses at once an overlap that the device knows of. Any other comes back from the server. */
export const addTimeEntry = (values) => async (dispatch, getState) => {
  const details = checked(newTimeEntrySchema, values);
  const week = weekOf(details.date);
  const request = TimeEntryService.list(details.user_id, week);
  if (!selectLastAnswer(getState(), request) && selectIsOnline(getState())) {
    await dispatch(queries.endpoints.read.initiate(request, { subscribe: false }));
  }
  return dispatch(
    queue(({ add }) => {
      const state = getState();
      const stored = selectLastAnswer(state, request)?.items ?? [];
      const clash = withQueuedEntries(stored, selectEntries(state), details.user_id, week).find(
        (entry) => entry.syncState !== 'refused' && entriesOverlap(entry, details),
      );
      if (clash)
        throw new Problem('time_overlap', { params: { start: clash.start, end: clash.end } });
      const number = state.cache.orders[details.order_id]?.number;
      return add({ type: 'time_entry', order: { number }, details });
    }),
  );
};

/** Queued even behind an entry that still waits, since a try of that may have arrived unanswered. */
export const cancelTimeEntry = ({ id, date, start, end }) =>
  queue(({ add }) =>
    add({ type: 'cancel_time_entry', details: { timeEntryId: id, date, start, end } }),
  );

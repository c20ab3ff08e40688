import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { weekOf } from '../../../domain/calendar.js';
import TimeEntryService from '../services/api/timeEntries/TimeEntryService';
import { withQueuedEntries } from '../services/offline/timeSheet';
import { selectEntries } from '../store/outbox/outboxSlice';
import { addTimeEntry } from '../store/outbox/queueTime';
import useQuery from './useQuery';
import useSession from './useSession';

/**
 * One person's week around a date, queued entries included. Unless it `isWhole`, it holds only those.
 * `add` throws what it refuses.
 */
const useTimeEntries = ({ date, userId }) => {
  const dispatch = useDispatch();
  const { user } = useSession();
  const personId = userId ?? user?.id;
  const week = useMemo(() => weekOf(date), [date]);
  const { data, loading, error, refresh } = useQuery(TimeEntryService.list(personId, week));
  const outbox = useSelector(selectEntries);
  const entries = useMemo(
    () => withQueuedEntries(data?.items ?? [], outbox, personId, week),
    [data, outbox, personId, week],
  );

  return {
    week,
    entries,
    minutes: entries
      .filter((entry) => entry.syncState !== 'refused')
      .reduce((total, entry) => total + entry.minutes, 0),
    isWhole: Boolean(data),
    loading,
    error: entries.length ? null : error,
    refresh,
    add: (values) => dispatch(addTimeEntry({ ...values, user_id: values.user_id ?? personId })),
  };
};

export default useTimeEntries;

import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { addDays, weekOf } from '../../../domain/calendar.js';
import TimeEntryService from '../services/api/timeEntries/TimeEntryService';
import { countedMinutes, withQueuedEntries } from '../services/offline/timeSheet';
import { selectEntries } from '../store/outbox/outboxSlice';
import { addTimeEntry, cancelTimeEntry } from '../store/outbox/queueTime';
import useQuery from './useQuery';
import useSession from './useSession';

const dayOf = (weekEntries, date) => {
  const entries = weekEntries.filter((entry) => entry.date === date);
  return { date, entries, minutes: countedMinutes(entries) };
};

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
    minutes: countedMinutes(entries),
    days: Array.from({ length: 7 }, (_, index) => dayOf(entries, addDays(week.from, index))),
    isWhole: Boolean(data),
    loading,
    error: entries.length ? null : error,
    refresh,
    add: (values) => dispatch(addTimeEntry({ ...values, user_id: values.user_id ?? personId })),
    cancel: (entry) => dispatch(cancelTimeEntry(entry)),
  };
};

export default useTimeEntries;

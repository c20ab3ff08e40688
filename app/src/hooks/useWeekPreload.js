import { skipToken } from '@reduxjs/toolkit/query';
import { useSelector } from 'react-redux';
import { weekOf } from '../../../domain/calendar.js';
import TimeEntryService from '../services/api/timeEntries/TimeEntryService';
import { queries } from '../store/cache/queries';
import { selectIsOnline } from '../store/sync/connectionSlice';
import useSession from './useSession';
import useToday from './useToday';

/** Fetches a technician's hours of this week while there is a signal, so that they show without one. */
const useWeekPreload = () => {
  const { user } = useSession();
  const week = weekOf(useToday());
  const isWanted = useSelector(selectIsOnline) && user?.role === 'internal';
  queries.endpoints.read.useQuerySubscription(
    isWanted ? TimeEntryService.list(user.id, week) : skipToken,
  );
};

export default useWeekPreload;

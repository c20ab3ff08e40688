import { getCalendars } from 'expo-localization';
import { isTimeZone } from '../../../domain/calendar.js';
import { matchesSearch, searchText, searchWords } from '../../../domain/search.js';
import CompanyService from '../services/api/company/CompanyService';
import useQuery from './useQuery';

/** The time zones that match a search, as a list of `{ id }`. The device's own comes first. */
const useTimeZones = (query) => {
  const { data, ...state } = useQuery(CompanyService.timeZones());
  const [{ timeZone: own }] = getCalendars();
  const words = searchWords(query);
  const found = [...new Set([own, ...(data?.items ?? [])])].filter(
    (zone) => zone && matchesSearch(searchText([zone]), words),
  );
  // The list has one name for each zone, and another, such as Europe/Kyiv, is as good.
  const typed = query.trim();
  const zones = found.length === 0 && typed.includes('/') && isTimeZone(typed) ? [typed] : found;
  return { ...state, items: data ? zones.map((id) => ({ id, isOwn: id === own })) : [] };
};

export default useTimeZones;

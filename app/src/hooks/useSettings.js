import { getCalendars } from 'expo-localization';
import { searchText } from '../../../domain/search.js';
import { matching } from '../helpers/matching';
import { zoneName } from '../helpers/zoneName';
import AuthService from '../services/api/auth/AuthService';
import CompanyService from '../services/api/company/CompanyService';
import PriceListService from '../services/api/priceList/PriceListService';
import useAction from './useAction';
import useQuery from './useQuery';
import useRecord from './useRecord';

export const usePricedService = (id) => useRecord(PriceListService, id);

export const usePasswordChange = () => useAction(AuthService.changePassword).submit;

export const useSaveCompany = () => useAction(CompanyService.save).submit;

/** The time zones that match a search by any of their names. The device's own comes first. */
export const useTimeZones = (query) => {
  const { data, ...state } = useQuery(CompanyService.timeZones());
  const own = getCalendars()[0].timeZone ?? 'UTC';
  const idByName = new Map((data ? [own, ...data.items] : []).map((id) => [zoneName(id), id]));
  const zones = [...idByName]
    .map(([name, id]) => ({ id, name, isOwn: name === zoneName(own) }))
    .sort((one, other) => other.isOwn - one.isOwn || (one.name < other.name ? -1 : 1));
  return { ...state, items: matching(zones, query, ({ id, name }) => searchText([id, name])) };
};

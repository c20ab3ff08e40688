import AuthService from '../services/api/auth/AuthService';
import PriceListService from '../services/api/priceList/PriceListService';
import useAction from './useAction';
import useRecord from './useRecord';

export const usePricedService = (id) => useRecord(PriceListService, id);

export const usePasswordChange = () => useAction(AuthService.changePassword).submit;

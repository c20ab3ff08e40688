import { recordCalls } from '../requests';

const PriceListService = recordCalls('/services');

export default PriceListService;

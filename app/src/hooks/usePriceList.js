import { selectPriceList } from '../store/cache/catalogSelectors';
import useCatalog from './useCatalog';

const usePriceList = (options) => useCatalog(selectPriceList, options);

export default usePriceList;

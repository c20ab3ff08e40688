import { selectStock } from '../store/cache/catalogSelectors';
import useCatalog from './useCatalog';

/** Stock items by name. Each has `available`, which counts the lines not sent yet. */
const useStock = (options) => useCatalog(selectStock, options);

export default useStock;

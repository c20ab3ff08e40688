import { useSelector } from 'react-redux';
import { selectToday } from '../store/cache/orderSelectors';

/** Today's date in the company's time zone. It moves on at midnight. */
const useToday = () => useSelector(selectToday);

export default useToday;

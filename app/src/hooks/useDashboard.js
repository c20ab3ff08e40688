import DashboardService from '../services/api/dashboard/DashboardService';
import OrderService from '../services/api/orders/OrderService';
import usePagedList from './usePagedList';
import useQuery from './useQuery';
import useToday from './useToday';
import useWorkload from './useWorkload';

const PREVIEW_ROWS = 3;

/** The figures, the first orders that are `waiting` for the manager or `delayed`, and the `team`. */
const useDashboard = () => {
  const figures = useQuery(DashboardService.get());
  const preview = (view) =>
    figures.data?.[view] > 0 ? OrderService.list({ view, limit: PREVIEW_ROWS }) : null;
  return {
    figures,
    waiting: usePagedList(preview('attention')).items,
    delayed: usePagedList(preview('delayed')).items,
    team: useWorkload(useToday()).items,
  };
};

export default useDashboard;

import { get } from '../requests';

const DashboardService = { get: () => get('/dashboard') };

export default DashboardService;

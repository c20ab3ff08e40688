import { LONG_TIMEOUT_MS } from '../../../utils/httpClient';
import { download, get, post } from '../requests';

const ReportService = {
  get: (period) => ({ ...get('/reports', period), timeout: LONG_TIMEOUT_MS }),
  ordersCsv: (period) => download('/reports/orders.csv', period),
  payrollRuns: () => get('/reports/payroll'),
  runPayroll: (body) => post('/reports/payroll', body),
  pdf: (id) => download(`/reports/${id}/pdf`),
};

export default ReportService;

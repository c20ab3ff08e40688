import ReportService from '../services/api/reports/ReportService';
import useAction from './useAction';
import useCsvDownload from './useCsvDownload';
import usePagedList from './usePagedList';
import useQuery from './useQuery';

/** A period's figures, and its orders as a file. Without a period there are none. */
export const useReport = (period) => {
  const { download, downloading } = useCsvDownload();
  return {
    report: useQuery(period ? ReportService.get(period) : null),
    downloadCsv: () =>
      download(ReportService.ordersCsv(period), `orders-${period.from}-${period.to}.csv`),
    downloading,
  };
};

export const usePayroll = () => ({
  runs: usePagedList(ReportService.payrollRuns()),
  ...useAction((month, id) => ReportService.runPayroll({ id, month })),
});

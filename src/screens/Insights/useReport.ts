import type { InsightsReport } from '../../../domain/api/insights';
import type { DateRange } from '../../../domain/time';
import { useQueryStatus } from '../../api/useQueryStatus';
import type { LoadedRecords } from '../../sync/useLoadedRecords';
import { useGetReportQuery } from './insightsApi';
import { useRefetchAfterSync } from './useRefetchAfterSync';
import { useSavedReports } from './useSavedReports';

export interface ReportState extends LoadedRecords {
  /** The server's report for the range or, until that arrives, the saved one. */
  report: InsightsReport | undefined;
  /** The most recently saved report, for any range. */
  lastSavedReport: InsightsReport | undefined;
  hasFailed: boolean;
}

export function useReport(range: DateRange): ReportState {
  const query = useGetReportQuery(range);
  const { status, retry } = useQueryStatus(query);
  useRefetchAfterSync(query);
  const savedReports = useSavedReports(query.currentData);
  const savedReport = savedReports?.find(
    ({ current }) => current.from === range.from && current.to === range.to,
  );
  return {
    report: query.currentData ?? savedReport,
    lastSavedReport: savedReports?.[0],
    status: savedReports === null ? 'loading' : status,
    retry,
    hasFailed: query.isError && !query.isFetching,
  };
}

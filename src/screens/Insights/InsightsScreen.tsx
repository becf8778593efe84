import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { LoadStatus } from '../../components/LoadStatus';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { useLiveSync } from '../../sync/useLiveSync';
import { DetailLinks } from './DetailLinks';
import { InsightsActions } from './InsightsActions';
import { PeriodPicker } from './PeriodPicker';
import { ReportCards } from './ReportCards';
import { ReportNotices } from './ReportNotices';
import { useInsightsFormat } from './useInsightsFormat';
import { usePeriod } from './usePeriod';
import { useReport } from './useReport';
import type { TrendMetric } from './useTrendSeries';

const SYNC_INTERVAL_MS = 15_000;

export function InsightsScreen() {
  const { t } = useTranslation();
  const { formatRange, formatDateTime } = useInsightsFormat();
  const period = usePeriod();
  const reportState = useReport(period.range);
  const { report, lastSavedReport, status, retry } = reportState;
  const [metric, setMetric] = useState<TrendMetric>('attendance');
  useLiveSync(SYNC_INTERVAL_MS);

  return (
    <Screen
      title={t('insights.title')}
      subtitle={
        report
          ? t('insights.status.updated', { time: formatDateTime(report.computedAt) })
          : t(status === 'loading' ? 'common.loading' : 'insights.status.notLoaded')
      }
      actions={<InsightsActions range={period.range} />}
    >
      <ScrollContent refreshControl={<SyncRefreshControl onSynced={retry} />}>
        <PeriodPicker period={period} />
        <ReportNotices {...reportState} />
        {report ? (
          <ReportCards report={report} metric={metric} onChangeMetric={setMetric} />
        ) : (
          <LoadStatus
            status={status}
            retry={retry}
            offlineMessage={t('insights.status.notSaved')}
          />
        )}
        {!report && status === 'offline' && lastSavedReport && (
          <Button
            variant="tonal"
            label={t('insights.status.showSaved', { period: formatRange(lastSavedReport.current) })}
            onPress={() => period.selectRange(lastSavedReport.current)}
          />
        )}
        <DetailLinks range={period.range} />
      </ScrollContent>
    </Screen>
  );
}

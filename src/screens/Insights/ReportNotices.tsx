import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useFormat } from '../../hooks/useFormat';
import { useIsSignInExpired } from '../../hooks/useIsSignInExpired';
import { useAppSelector, useIsOnline } from '../../store/hooks';
import { selectPendingCount } from '../../store/selectors';
import type { ReportState } from './useReport';

/** Says why the figures on screen may be out of date. */
export function ReportNotices({ report, hasFailed, retry }: ReportState) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const isOnline = useIsOnline();
  const offlineReason = useIsSignInExpired() ? 'expired' : 'offline';
  const pendingCount = useAppSelector(selectPendingCount);
  if (!report) return null;
  const time = formatDateTime(report.computedAt);
  return (
    <>
      {!isOnline && (
        <Notice
          tone="neutral"
          icon="history"
          message={t(`insights.status.${offlineReason}`, { time })}
        />
      )}
      {isOnline && hasFailed && (
        <Notice
          icon="warning"
          message={t('insights.status.failed', { time })}
          trailing={<Button variant="text" label={t('common.retry')} onPress={retry} />}
        />
      )}
      {pendingCount > 0 && (
        <Notice icon="sync" message={t('insights.status.unsent', { count: pendingCount })} />
      )}
    </>
  );
}

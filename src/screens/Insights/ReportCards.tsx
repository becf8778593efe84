import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { PeriodFigures } from '../../../domain/api/insights';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { BusiestTimesCard } from './BusiestTimesCard';
import { PaymentsCard } from './PaymentsCard';
import { TotalsCard } from './TotalsCard';
import { TrendCard, type TrendCardProps } from './TrendCard';

function hasActivity({ attendance, totalReceived }: PeriodFigures): boolean {
  return attendance > 0 || totalReceived > 0;
}

function EmptyPeriod() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyView
      icon="insights"
      title={t('insights.empty.title')}
      message={t('insights.empty.message')}
    >
      <Button
        variant="tonal"
        label={t('insights.empty.action')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Diary' })}
      />
    </EmptyView>
  );
}

export const ReportCards = memo(function ReportCards(props: TrendCardProps) {
  const { report } = props;
  const { current, previous, owed } = report;
  const hasTotals = hasActivity(current) || hasActivity(previous) || owed.amount > 0;
  return (
    <>
      {hasTotals && <TotalsCard report={report} />}
      {hasActivity(current) ? (
        <>
          {/* The key clears the selected point when the period changes. */}
          <TrendCard key={`${current.from}/${current.to}`} {...props} />
          <PaymentsCard figures={current} />
          <BusiestTimesCard slots={report.busiestTimes} />
        </>
      ) : (
        <EmptyPeriod />
      )}
    </>
  );
});

import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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

/** A refetch that changes only `computedAt` needs no render. */
function arePropsEqual(previous: TrendCardProps, next: TrendCardProps): boolean {
  const report = { ...next.report, computedAt: previous.report.computedAt };
  return isEqual(previous, { ...next, report });
}

/** Mounts its cards in a background render, so that the totals are painted first. */
function ChartCards(props: TrendCardProps) {
  const isFirstRenderDone = useDeferredValue(true, false);
  if (!isFirstRenderDone) return <View style={styles.placeholder} />;
  const { current, busiestTimes } = props.report;
  return (
    <>
      {/* The key clears the selected point when the period changes. */}
      <TrendCard key={`${current.from}/${current.to}`} {...props} />
      <PaymentsCard figures={current} />
      <BusiestTimesCard slots={busiestTimes} />
    </>
  );
}

export const ReportCards = memo(function ReportCards(props: TrendCardProps) {
  const { current, previous, owed } = props.report;
  const hasTotals = hasActivity(current) || hasActivity(previous) || owed.amount > 0;
  return (
    <>
      {hasTotals && <TotalsCard report={props.report} />}
      {hasActivity(current) ? <ChartCards {...props} /> : <EmptyPeriod />}
    </>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  // About the height of the three cards, so that the rows below them do not flash into view.
  placeholder: { height: 720 },
});

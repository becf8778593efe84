import clamp from 'lodash/clamp';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import type { InsightsReport, RangeTotals } from '../../../domain/api/insights';
import { countDays } from '../../../domain/insights/periods';
import { ChoiceChips } from '../../components/ChoiceChips';
import { Text } from '../../components/Text';
import { space } from '../../theme/tokens';
import { ChartCard } from './ChartCard';
import { TrendChart } from './TrendChart';
import { CHART_HEIGHT } from './trendLayout';
import { TrendLegend } from './TrendLegend';
import { useInsightsFormat } from './useInsightsFormat';
import { TREND_METRICS, useTrendSeries, type TrendMetric } from './useTrendSeries';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface TrendCardProps {
  report: InsightsReport;
  metric: TrendMetric;
  onChangeMetric: (metric: TrendMetric) => void;
}

export function TrendCard({ report, metric, onChangeMetric }: TrendCardProps) {
  const { t } = useTranslation();
  const { formatRange } = useInsightsFormat();
  const series = useTrendSeries(report, metric);
  const [width, setWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const points = report.current.trend;
  const lastPoint = points.at(-1);
  const unit = t(`insights.trend.unit.${report.trendUnit}`);
  // One point draws no line, so its marker is always shown.
  const selectedIndex = points.length === 1 ? 0 : touchedIndex;

  const describePoint = (point: RangeTotals = report.current) =>
    t('insights.trend.point', {
      dates: formatRange(point),
      value: series.formatValue(point[metric]),
    });

  function stepSelection({ nativeEvent }: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    setTouchedIndex(clamp((selectedIndex ?? -1) + step, 0, points.length - 1));
  }

  return (
    <ChartCard
      title={t('insights.trend.title')}
      trailing={
        <ChoiceChips
          label={t('insights.trend.metric')}
          options={TREND_METRICS.map((value) => ({ value, label: t(`insights.figure.${value}`) }))}
          value={metric}
          onChange={onChangeMetric}
        />
      }
    >
      {/* A screen reader steps through the points by swiping up and down. */}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('insights.trend.summary', {
          metric: t(`insights.figure.${metric}`),
          highest: describePoint(maxBy(points, metric)),
          lowest: describePoint(minBy(points, metric)),
        })}
        aria-valuetext={describePoint(selectedIndex === null ? undefined : points[selectedIndex])}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={stepSelection}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.chart}
      >
        {width > 0 && (
          <TrendChart
            series={series}
            width={width}
            selectedIndex={selectedIndex}
            onSelect={setTouchedIndex}
          />
        )}
      </View>
      <View style={styles.legend}>
        {(['current', 'previous'] as const).map((name) => {
          const totals = selectedIndex === null ? report[name] : report[name].trend[selectedIndex];
          return (
            totals && <TrendLegend key={name} lineName={name} metric={metric} totals={totals} />
          );
        })}
        <Text variant="caption" color="muted">
          {series.isLastPartial.current && lastPoint
            ? t('insights.trend.partialHint', { unit, count: countDays(lastPoint) })
            : t('insights.trend.hint', { unit })}
        </Text>
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  legend: { gap: space.xs },
});

import { useMemo } from 'react';
import type { InsightsReport } from '../../../domain/api/insights';
import { countDays, isLastBucketPartial } from '../../../domain/insights/periods';
import { formatLocalDate } from '../../../domain/time';
import type { TrendSeries } from './trendLayout';
import { useInsightsFormat } from './useInsightsFormat';

export const TREND_METRICS = ['attendance', 'revenue'] as const;
export type TrendMetric = (typeof TREND_METRICS)[number];

function getLabelPattern({ trendUnit, current }: InsightsReport): string {
  if (trendUnit === 'month') return current.trend.length > 12 ? 'MMM YYYY' : 'MMM';
  return countDays(current) <= 7 ? 'ddd' : 'D MMM';
}

export function useTrendSeries(report: InsightsReport, metric: TrendMetric): TrendSeries {
  const { formatCount, formatShortMoney } = useInsightsFormat();
  return useMemo(() => {
    const { current, previous, trendUnit } = report;
    const isMoney = metric === 'revenue';
    const pattern = getLabelPattern(report);
    return {
      current: current.trend.map((point) => point[metric]),
      previous: previous.trend.map((point) => point[metric]),
      isLastPartial: {
        current: isLastBucketPartial(current.trend, trendUnit),
        previous: isLastBucketPartial(previous.trend, trendUnit),
      },
      labels: current.trend.map(({ from }) => formatLocalDate(from, pattern)),
      minStep: isMoney ? 100 : 1,
      formatValue: isMoney ? formatShortMoney : formatCount,
    };
  }, [report, metric, formatCount, formatShortMoney]);
}

import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { InsightsReport } from '../../../domain/api/insights';
import { isCalendarMonth } from '../../../domain/insights/periods';
import { formatLocalDate, type DateRange } from '../../../domain/time';
import { useFormat, type Formatters } from '../../hooks/useFormat';

/** Omits the month and year of the first date where the last date repeats them. */
function getStartPattern({ from, to }: DateRange): string {
  if (from.slice(0, 7) === to.slice(0, 7)) return 'D';
  return from.slice(0, 4) === to.slice(0, 4) ? 'D MMM' : 'D MMM YYYY';
}

function createInsightsFormatters(formatters: Formatters, t: TFunction) {
  function formatRange(range: DateRange): string {
    if (range.from === range.to) return formatters.formatDate(range.from, 'ddd D MMM');
    if (isCalendarMonth(range)) return formatLocalDate(range.from, 'MMMM YYYY');
    return t('insights.period.range', {
      from: formatLocalDate(range.from, getStartPattern(range)),
      to: formatLocalDate(range.to, 'D MMM YYYY'),
    });
  }

  return {
    ...formatters,
    /** "January 2027", "4 – 10 Jan 2027" or "Fri 8 Jan" */
    formatRange,
    /** "1,840" */
    formatCount: (value: number) => t('insights.number', { value }),
    /** "Compared with December 2026" */
    formatComparison: ({ isRunning, previous }: InsightsReport) =>
      t(isRunning ? 'insights.period.comparedSoFar' : 'insights.period.comparedWith', {
        previous: formatRange(previous),
      }),
  };
}

export function useInsightsFormat() {
  const formatters = useFormat();
  const { t } = useTranslation();
  return useMemo(() => createInsightsFormatters(formatters, t), [formatters, t]);
}

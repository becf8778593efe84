import { useMemo, useState } from 'react';
import { getEarlierDate, shiftPeriod } from '../../../domain/insights/periods';
import type { LocalDate } from '../../../domain/records';
import { getMonthRange, getWeekRange, type DateRange } from '../../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';

const CALENDAR_RANGES = { week: getWeekRange, month: getMonthRange };

type CalendarUnit = keyof typeof CALENDAR_RANGES;
export type PeriodUnit = CalendarUnit | 'custom';

interface Selection {
  unit: PeriodUnit;
  range: DateRange;
}

export interface Period extends Selection {
  today: LocalDate;
  selectUnit: (unit: CalendarUnit) => void;
  selectRange: (range: DateRange) => void;
  stepPeriod: (direction: -1 | 1) => void;
}

/** Holds the selected period, which is the current month until the user chooses another. */
export function usePeriod(): Period {
  const today = useFormat().toDate(useNow());
  const [selection, setSelection] = useState<Selection | null>(null);
  return useMemo(() => {
    const { unit, range }: Selection = selection ?? { unit: 'month', range: getMonthRange(today) };
    return {
      unit,
      range,
      today,
      selectUnit: (nextUnit) => {
        const lastDate = getEarlierDate(range.to, today);
        setSelection({ unit: nextUnit, range: CALENDAR_RANGES[nextUnit](lastDate) });
      },
      selectRange: ({ from, to }) => setSelection({ unit: 'custom', range: { from, to } }),
      stepPeriod: (direction) => setSelection({ unit, range: shiftPeriod(range, direction) }),
    };
  }, [selection, today]);
}

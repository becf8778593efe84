import range from 'lodash/range';
import { useMemo } from 'react';
import { listSessionsStarting } from '../../../domain/diary';
import type { LocalDate, Session } from '../../../domain/records';
import type { RecordReader } from '../../../domain/store/recordReader';
import { addDays, getRangeBounds, getWeekRange } from '../../../domain/time';
import { useStudio } from '../../hooks/useStudio';
import { useRecords } from '../../store/hooks';

export type DiaryView = 'day' | 'week';

export type DiaryRow = { key: string; date: LocalDate } & (
  { type: 'heading'; sessionCount: number } | { type: 'session'; session: Session }
);

function buildDayRows(date: LocalDate, sessions: Session[]): DiaryRow[] {
  if (sessions.length === 0) return [];
  const sessionCount = sessions.filter((session) => session.status !== 'cancelled').length;
  return [
    { type: 'heading', key: date, date, sessionCount },
    ...sessions.map((session) => ({ type: 'session' as const, key: session.id, date, session })),
  ];
}

/** Lists the sessions on the phone for the selected day or its week, under a heading per day. */
export function useDiaryRows(selectedDate: LocalDate, view: DiaryView): DiaryRow[] {
  const { timeZone } = useStudio();
  const selectRows = useMemo(() => {
    const { from } = getWeekRange(selectedDate);
    const dates = view === 'day' ? [selectedDate] : range(7).map((offset) => addDays(from, offset));
    const days = dates.map((date) => ({
      date,
      bounds: getRangeBounds({ from: date, to: date }, timeZone),
    }));
    return (records: RecordReader) =>
      days.flatMap(({ date, bounds }) => buildDayRows(date, listSessionsStarting(records, bounds)));
  }, [view, selectedDate, timeZone]);

  return useRecords(selectRows);
}

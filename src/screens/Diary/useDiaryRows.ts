import range from 'lodash/range';
import { useMemo } from 'react';
import { listSessionsStarting } from '../../../domain/diary';
import type { LocalDate, Session } from '../../../domain/records';
import type { RecordReader } from '../../../domain/store/recordReader';
import { addDays, getRangeBounds, getWeekRange, isInRange } from '../../../domain/time';
import { useStudio } from '../../hooks/useStudio';
import { useAppSelector, useRecords } from '../../store/hooks';
import { useLoadedRecords, type LoadedRecords } from '../../sync/useLoadedRecords';

export type DiaryView = 'day' | 'week';

export type DiaryRow = { key: string; date: LocalDate } & (
  { type: 'heading'; sessionCount: number } | { type: 'session'; session: Session }
);

interface DiaryRows {
  rows: DiaryRow[];
  /** "ready" once the phone holds every listed date completely. */
  load: LoadedRecords;
  isDateLoaded: (date: LocalDate) => boolean;
}

function buildDayRows(date: LocalDate, sessions: Session[]): DiaryRow[] {
  if (sessions.length === 0) return [];
  const sessionCount = sessions.filter((session) => session.status !== 'cancelled').length;
  return [
    { type: 'heading', key: date, date, sessionCount },
    ...sessions.map((session) => ({ type: 'session' as const, key: session.id, date, session })),
  ];
}

/** Lists the selected day or its week, and loads a week that is outside the cached window. */
export function useDiaryRows(selectedDate: LocalDate, view: DiaryView): DiaryRows {
  const { timeZone } = useStudio();
  const cacheWindow = useAppSelector((state) => state.data.position?.window);
  const isCached = (date: LocalDate) => cacheWindow !== undefined && isInRange(date, cacheWindow);
  const { from, to } = getWeekRange(selectedDate);
  const weekLoad = useLoadedRecords(
    isCached(from) && isCached(to) ? null : `/sync/diary?from=${from}&to=${to}`,
  );

  const selectRows = useMemo(() => {
    const dates = view === 'day' ? [selectedDate] : range(7).map((offset) => addDays(from, offset));
    const days = dates.map((date) => ({
      date,
      bounds: getRangeBounds({ from: date, to: date }, timeZone),
    }));
    return (records: RecordReader) =>
      days.flatMap(({ date, bounds }) => buildDayRows(date, listSessionsStarting(records, bounds)));
  }, [view, selectedDate, from, timeZone]);

  return {
    rows: useRecords(selectRows),
    load: view === 'day' && isCached(selectedDate) ? { ...weekLoad, status: 'ready' } : weekLoad,
    isDateLoaded: (date) => weekLoad.status === 'ready' || isCached(date),
  };
}

import type { LocalDate } from '../../../domain/records';
import { isInRange, type DateRange } from '../../../domain/time';
import { useAppSelector } from '../../store/hooks';
import { useLoadedRecords } from '../../sync/useLoadedRecords';

/** Loads the sessions of a range that reaches outside the cached window, without their rosters. */
export function useLoadedSessions({ from, to }: DateRange) {
  const cacheWindow = useAppSelector((state) => state.data.position?.window);
  const isDateCached = (date: LocalDate) =>
    cacheWindow !== undefined && isInRange(date, cacheWindow);
  const isRangeCached = isDateCached(from) && isDateCached(to);
  const load = useLoadedRecords(isRangeCached ? null : `/schedule/sessions?from=${from}&to=${to}`);
  return { load, isDateCached, isRangeCached };
}

import type { DateRange } from '../../../domain/time';
import { useIsDateCached } from '../../hooks/useIsDateCached';
import { useLoadedRecords } from '../../sync/useLoadedRecords';

/** Loads the sessions of a range that reaches outside the cached window, without their rosters. */
export function useLoadedSessions({ from, to }: DateRange) {
  const isDateCached = useIsDateCached();
  const isRangeCached = isDateCached(from) && isDateCached(to);
  const load = useLoadedRecords(isRangeCached ? null : `/schedule/sessions?from=${from}&to=${to}`);
  return { load, isDateCached, isRangeCached };
}

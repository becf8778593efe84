import type { LocalDate } from '../../domain/records';
import { isInRange } from '../../domain/time';
import { useAppSelector } from '../store/hooks';

/** Returns a predicate for the dates whose sessions and rosters the phone holds completely. */
export function useIsDateCached(): (date: LocalDate) => boolean {
  const cacheWindow = useAppSelector((state) => state.data.position?.window);
  return (date) => cacheWindow !== undefined && isInRange(date, cacheWindow);
}

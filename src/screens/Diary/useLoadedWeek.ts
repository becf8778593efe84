import { useIsFocused } from '@react-navigation/native';
import type { DateRange } from '../../../domain/time';
import { useQueryStatus } from '../../api/useQueryStatus';
import { useAppSelector } from '../../store/hooks';
import { useRosterCountsQuery } from './scheduleApi';
import { useLoadedSessions } from './useLoadedSessions';

/** Loads the sessions and roster counts of a week that reaches outside the cached window. */
export function useLoadedWeek(week: DateRange) {
  const isFocused = useIsFocused();
  const { load: sessionsLoad, isDateCached, isRangeCached } = useLoadedSessions(week);
  const skip = isRangeCached || !isFocused;
  const cursor = useAppSelector((state) => (skip ? undefined : state.data.position?.cursor));
  const countsQuery = useRosterCountsQuery({ ...week, cursor }, { skip });
  const countsLoad = useQueryStatus(countsQuery);
  return {
    load:
      sessionsLoad.status === 'ready' && countsLoad.status === 'failed' ? countsLoad : sessionsLoad,
    isDateCached,
    countsBySessionId: countsQuery.data?.countsBySessionId,
  };
}

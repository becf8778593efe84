import type {
  BulkChange,
  BulkChangePreview,
  RosterCountsResponse,
  SchedulePreview,
} from '../../../domain/api/schedule';
import type { Session } from '../../../domain/records';
import type { TimedRepeat } from '../../../domain/schedule/weeklyRepeat';
import type { DateRange, WallTime } from '../../../domain/time';
import { serverApi } from '../../api/serverApi';
import { useAppSelector } from '../../store/hooks';
import { selectPendingCount } from '../../store/selectors';

// A preview is stale as soon as its command has run, so none outlives its screen.
export const {
  useBulkChangePreviewQuery,
  useOverlapsQuery,
  useRosterCountsQuery,
  useSchedulePreviewQuery,
} = serverApi.injectEndpoints({
  endpoints: (build) => ({
    bulkChangePreview: build.query<BulkChangePreview, BulkChange>({
      query: (body) => ({ method: 'POST', path: '/schedule/changes/preview', body }),
      keepUnusedDataFor: 0,
    }),
    overlaps: build.query<{ sessions: Session[] }, TimedRepeat>({
      query: (body) => ({ method: 'POST', path: '/schedule/overlaps', body }),
      keepUnusedDataFor: 0,
    }),
    // `cursor` is only part of the cache key, so that each pulled change fetches the counts again.
    rosterCounts: build.query<RosterCountsResponse, DateRange & { cursor?: string }>({
      query: ({ from, to }) => ({ method: 'GET', path: '/schedule/counts', query: { from, to } }),
    }),
    schedulePreview: build.query<SchedulePreview, WallTime & { templateId: string }>({
      query: ({ templateId, date, time }) => ({
        method: 'GET',
        path: `/schedule/templates/${templateId}/dates`,
        query: { date, time },
      }),
      keepUnusedDataFor: 0,
    }),
  }),
});

/** A preview waits for this, so that it includes the writes made on this phone. */
export function useIsQueueSent(): boolean {
  return useAppSelector((state) => selectPendingCount(state) === 0);
}

import type {
  ClassHistoryPage,
  InsightsReport,
  LapsedMembersResponse,
} from '../../../domain/api/insights';
import type { DateRange } from '../../../domain/time';
import { serverApi } from '../../api/serverApi';

export const { useGetReportQuery, useGetClassHistoryInfiniteQuery, useGetLapsedMembersQuery } =
  serverApi.injectEndpoints({
    endpoints: (build) => ({
      getReport: build.query<InsightsReport, DateRange>({
        query: (range) => ({ method: 'GET', path: '/insights', query: { ...range } }),
      }),
      getClassHistory: build.infiniteQuery<ClassHistoryPage, DateRange, string | null>({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: (lastPage) => lastPage.nextCursor,
        },
        query: ({ queryArg, pageParam }) => ({
          method: 'GET',
          path: '/insights/sessions',
          query: { ...queryArg, cursor: pageParam ?? undefined },
        }),
      }),
      getLapsedMembers: build.query<LapsedMembersResponse, void>({
        query: () => ({ method: 'GET', path: '/insights/lapsed-members' }),
      }),
    }),
  });

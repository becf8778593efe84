import differenceBy from 'lodash/differenceBy';
import type {
  DeletionPreview,
  HistoryPage,
  MergePreview,
  MergeRequest,
} from '../../../domain/api/members';
import {
  listHistoryEntries,
  type HistoryEntry,
  type HistoryKind,
} from '../../../domain/memberHistory';
import { serverApi } from '../../api/serverApi';
import type { RootState } from '../../store/types';

export interface HistoryRequest {
  memberId: string;
  kind: HistoryKind;
}

// keepUnusedDataFor is 0 throughout: an outdated page or preview would misstate money.
const membersApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    memberHistory: build.infiniteQuery<HistoryPage<HistoryEntry>, HistoryRequest, string | null>({
      keepUnusedDataFor: 0,
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      async queryFn({ queryArg: { memberId, kind }, pageParam }, api, _options, baseQuery) {
        const { data, error } = await baseQuery({
          method: 'GET',
          path: `/members/${memberId}/${kind}`,
          query: { before: pageParam ?? undefined },
        });
        if (error) return { error };
        // A page omits what the store holds, so that an entry deleted there disappears at once.
        const page = data as HistoryPage<HistoryEntry>;
        const { confirmed } = (api.getState() as RootState).data;
        const cachedEntries = listHistoryEntries(confirmed, memberId, kind);
        return { data: { ...page, entries: differenceBy(page.entries, cachedEntries, 'id') } };
      },
    }),
    deletionPreview: build.query<DeletionPreview, string>({
      keepUnusedDataFor: 0,
      query: (memberId) => ({ method: 'GET', path: `/members/${memberId}/deletion-preview` }),
    }),
    mergePreview: build.query<MergePreview, MergeRequest>({
      keepUnusedDataFor: 0,
      query: (query) => ({ method: 'GET', path: '/members/merge-preview', query }),
    }),
  }),
});

export const { useMemberHistoryInfiniteQuery, useDeletionPreviewQuery, useMergePreviewQuery } =
  membersApi;

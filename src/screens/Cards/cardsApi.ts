import type {
  ActivityPage,
  CardPage,
  ExtensionPreview,
  ExtensionQuery,
} from '../../../domain/api/cards';
import type { Instant } from '../../../domain/records';
import { serverApi } from '../../api/serverApi';

export type CardFilter = { memberId: string } | { templateId: string };

const infiniteQueryOptions = {
  initialPageParam: null,
  getNextPageParam: (lastPage: CardPage) => lastPage.next,
};

export const {
  useFinishedCardsInfiniteQuery,
  useCardActivityInfiniteQuery,
  useCardExtensionQuery,
} = serverApi.injectEndpoints({
  endpoints: (build) => ({
    finishedCards: build.infiniteQuery<CardPage, CardFilter, string | null>({
      infiniteQueryOptions,
      query: ({ queryArg: filter, pageParam }) => ({
        method: 'GET',
        path: '/cards/finished',
        query: { ...filter, after: pageParam ?? undefined },
      }),
    }),
    cardActivity: build.infiniteQuery<ActivityPage, Instant, string | null>({
      infiniteQueryOptions,
      query: ({ queryArg: before, pageParam }) => ({
        method: 'GET',
        path: '/cards/activity',
        query: { before, after: pageParam ?? undefined },
      }),
    }),
    cardExtension: build.query<ExtensionPreview, ExtensionQuery>({
      query: (query) => ({ method: 'GET', path: '/cards/extension', query }),
      // A cached preview would show the dates from before the last extension.
      keepUnusedDataFor: 0,
    }),
  }),
});

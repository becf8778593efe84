import { useQueryStatus } from './useQueryStatus';
import type { LoadedRecords } from '../sync/useLoadedRecords';

export interface Paging extends LoadedRecords {
  /** Set if another page can be loaded. */
  showMore?: () => void;
}

type InfiniteQuery = Parameters<typeof useQueryStatus>[0] & {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
};

/** Maps an infinite query to the props of PagingFooter. */
export function usePaging(query: InfiniteQuery): Paging {
  const firstPage = useQueryStatus(query);
  const fetchNextPage = () => void query.fetchNextPage();
  if (query.isFetchingNextPage) return { status: 'loading', retry: fetchNextPage };
  if (query.isFetchNextPageError) return { status: 'failed', retry: fetchNextPage };
  return { ...firstPage, showMore: query.hasNextPage ? fetchNextPage : undefined };
}

import type { DateRange } from '../../../domain/time';
import { CardList } from '../../components/CardList';
import { LoadStatus } from '../../components/LoadStatus';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { PagingFooter } from '../../components/PagingFooter';
import { usePaging } from '../../api/usePaging';
import { EmptyHistory } from './EmptyHistory';
import { HeldSessionColumns, HeldSessionRow } from './HeldSessionRow';
import { useGetClassHistoryInfiniteQuery } from './insightsApi';
import { useRefetchAfterSync } from './useRefetchAfterSync';

export function HeldSessionList({ range }: { range: DateRange }) {
  const query = useGetClassHistoryInfiniteQuery(range);
  const paging = usePaging(query);
  useRefetchAfterSync(query);
  const sessions = query.currentData?.pages.flatMap((page) => page.sessions);
  if (!sessions) return <LoadStatus {...paging} />;
  return (
    <CardList
      data={sessions}
      renderItem={({ item }) => <HeldSessionRow session={item} />}
      refreshControl={<SyncRefreshControl onSynced={query.refetch} />}
      onEndReached={paging.showMore}
      ListHeaderComponent={sessions.length > 0 ? <HeldSessionColumns /> : null}
      ListEmptyComponent={<EmptyHistory />}
      ListFooterComponent={<PagingFooter {...paging} />}
    />
  );
}

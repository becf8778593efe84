import { useTranslation } from 'react-i18next';
import type { DateRange } from '../../../domain/time';
import { useQueryStatus } from '../../api/useQueryStatus';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { LoadStatus } from '../../components/LoadStatus';
import { Notice } from '../../components/Notice';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { EmptyHistory } from './EmptyHistory';
import { HeldSessionColumns, HeldSessionRow } from './HeldSessionRow';
import { useGetClassHistoryInfiniteQuery } from './insightsApi';
import { useRefetchAfterSync } from './useRefetchAfterSync';

export function HeldSessionList({ range }: { range: DateRange }) {
  const { t } = useTranslation();
  const query = useGetClassHistoryInfiniteQuery(range);
  const load = useQueryStatus(query);
  useRefetchAfterSync(query);
  const sessions = query.currentData?.pages.flatMap((page) => page.sessions) ?? [];
  const hasFailed = query.isError && !query.isFetching;
  const loadNextPage = () => void query.fetchNextPage();

  const nextPageStatus = hasFailed ? (
    <Notice
      icon="warning"
      message={t('insights.history.pageFailed')}
      trailing={<Button variant="text" label={t('common.retry')} onPress={loadNextPage} />}
    />
  ) : (
    <LoadStatus status="loading" retry={loadNextPage} />
  );

  return (
    <CardList
      data={sessions}
      renderItem={({ item }) => <HeldSessionRow session={item} />}
      refreshControl={<SyncRefreshControl onSynced={load.retry} />}
      onEndReached={query.hasNextPage && !query.isFetching && !hasFailed ? loadNextPage : null}
      ListHeaderComponent={sessions.length > 0 ? <HeldSessionColumns /> : null}
      ListEmptyComponent={load.status === 'ready' ? <EmptyHistory /> : <LoadStatus {...load} />}
      ListFooterComponent={query.hasNextPage ? nextPageStatus : null}
    />
  );
}

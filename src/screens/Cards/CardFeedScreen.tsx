import keyBy from 'lodash/keyBy';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getCacheWindow } from '../../../domain/api/sync';
import { listEventsSince } from '../../../domain/cards/activity';
import { getStartOfDay } from '../../../domain/time';
import { CardList } from '../../components/CardList';
import { EmptyView } from '../../components/EmptyView';
import { Screen } from '../../components/Screen';
import { useNow } from '../../hooks/useNow';
import { useStudio } from '../../hooks/useStudio';
import { useRecords } from '../../store/hooks';
import { FeedRow } from './activity/FeedRow';
import { useCardActivityInfiniteQuery } from './cardsApi';
import { PagingFooter } from '../../components/PagingFooter';
import { usePaging } from '../../api/usePaging';

/** Events of the cached window come from the store, unsent ones included. Older ones are paged. */
export function CardFeedScreen() {
  const { t } = useTranslation();
  const { timeZone } = useStudio();
  const windowStart = getStartOfDay(getCacheWindow(useNow(), timeZone).from, timeZone);
  const recentEvents = useRecords(
    useCallback((records) => listEventsSince(records, windowStart), [windowStart]),
  );
  const query = useCardActivityInfiniteQuery(windowStart);
  const paging = usePaging(query);
  const pages = query.currentData?.pages ?? [];
  const events = [...recentEvents, ...pages.flatMap((page) => page.events)];
  const pagedCards = keyBy(
    pages.flatMap((page) => page.cards),
    'id',
  );

  return (
    <Screen title={t('cards.feed.title')}>
      <CardList
        data={events}
        renderItem={({ item, index }) => (
          <FeedRow
            event={item}
            pagedCard={pagedCards[item.stampCardId]}
            previousAt={events[index - 1]?.at}
          />
        )}
        onEndReached={paging.showMore}
        ListFooterComponent={<PagingFooter {...paging} />}
        ListEmptyComponent={
          paging.status === 'ready' ? (
            <EmptyView
              icon="history"
              title={t('cards.feed.emptyTitle')}
              message={t('cards.feed.emptyMessage')}
            />
          ) : null
        }
      />
    </Screen>
  );
}

import unionBy from 'lodash/unionBy';
import type { Instant, StampCard } from '../../../domain/records';
import { isCardUsable, sortCardsByLatestPurchase } from '../../../domain/stampCards';
import { useRecords } from '../../store/hooks';
import { useFinishedCardsInfiniteQuery, type CardFilter } from './cardsApi';
import { usePaging, type Paging } from '../../api/usePaging';

/** Merges the server's pages with the cached cards, which win because they include unsent writes. */
export function useFinishedCards(
  filter: CardFilter,
  now: Instant,
): { cards: StampCard[]; paging: Paging } {
  const query = useFinishedCardsInfiniteQuery(filter);
  const paging = usePaging(query);
  const cachedCards = useRecords((records) =>
    'memberId' in filter
      ? records.listBy('cardsByMember', filter.memberId)
      : records.listBy('cardsByTemplate', filter.templateId),
  );
  const pagedCards = query.currentData?.pages.flatMap((page) => page.cards) ?? [];
  // Cached cards older than the loaded pages stay hidden, so that the list has no gaps.
  const oldestPurchase = (query.hasNextPage && pagedCards.at(-1)?.purchasedAt) || '';
  const cards = unionBy(cachedCards, pagedCards, 'id').filter(
    (card) => !isCardUsable(card, now) && card.purchasedAt >= oldestPurchase,
  );
  return { cards: sortCardsByLatestPurchase(cards), paging };
}

import {
  CARD_PAGE_SIZE,
  type ExtensionPreview,
  type ExtensionQuery,
  type ExtensionRequest,
  type ExtensionResponse,
} from '../../domain/api/cards';
import type { Instant, LocalDate } from '../../domain/records';
import { extendExpiry } from '../../domain/stampCards';
import { getStartOfDay } from '../../domain/time';
import type { Author } from '../../domain/writes/context';
import type { WriteRequest } from '../../domain/writes/write';
import type { ServerContext } from '../context';
import type { StudioRead } from '../studios/readStudio';
import { changeStudio } from '../sync/changeStudio';
import { executeWrites } from '../sync/push';
import { loadWriteLog, saveWriteResults } from '../sync/writeLogRepository';
import { countCardsExpiringAfter, listCardsExpiringAfter } from './cardRepository';

/** Cards that expire after the returned instant are extended. */
function getExpiryCutoff(
  expiredSince: LocalDate | null | undefined,
  now: Instant,
  timeZone: string,
): Instant {
  if (!expiredSince) return now;
  const start = getStartOfDay(expiredSince, timeZone);
  return start < now ? start : now;
}

export async function previewExtension(
  { trx, studio, now }: StudioRead,
  { expiredSince }: ExtensionQuery,
): Promise<ExtensionPreview> {
  const cutoff = getExpiryCutoff(expiredSince, now, studio.timeZone);
  return {
    cardCount: await countCardsExpiringAfter(trx, studio.id, cutoff),
    cards: await listCardsExpiringAfter(trx, studio.id, cutoff, CARD_PAGE_SIZE),
  };
}

/** Extends every card in use. The write log records `id`, so a repeated request applies once. */
export function extendCards(
  context: ServerContext,
  author: Author,
  { id, dayCount, expiredSince, note }: ExtensionRequest,
): Promise<ExtensionResponse> {
  return changeStudio(context, author.studioId, async (change) => {
    const { trx, studio, now } = change;
    const { previousResults } = await loadWriteLog(trx, studio.id, [id], []);
    if (previousResults.has(id)) return { isRepeat: true };

    const cutoff = getExpiryCutoff(expiredSince, now, studio.timeZone);
    const cards = await listCardsExpiringAfter(trx, studio.id, cutoff);
    const requests = cards.map((card): WriteRequest => ({
      type: 'stampCards.update',
      docId: card.id,
      payload: { expiresAt: extendExpiry(card.expiresAt, dayCount, studio.timeZone), note },
    }));
    await executeWrites(change, author, requests);
    await saveWriteResults(trx, studio.id, [{ id, status: 200 }]);
    return { isRepeat: false };
  });
}

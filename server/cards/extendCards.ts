import {
  CARD_PAGE_SIZE,
  type ExtensionPreview,
  type ExtensionQuery,
  type ExtensionRequest,
  type ExtensionResponse,
} from '../../domain/api/cards';
import type { Instant, LocalDate, StampCard } from '../../domain/records';
import { extendExpiry } from '../../domain/stampCards';
import { getStartOfDay } from '../../domain/time';
import type { Author } from '../../domain/writes/context';
import type { WriteRequest } from '../../domain/writes/write';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { changeStudio } from '../sync/changeStudio';
import { executeWrites } from '../sync/push';
import { getStudioTimeZone } from '../sync/snapshotRepository';
import { loadWriteLog, saveWriteResults } from '../sync/writeLogRepository';
import { listCardsExpiringAfter } from './cardRepository';

async function listCardsToExtend(
  db: Database,
  studioId: string,
  expiredSince: LocalDate | null | undefined,
  now: Instant,
): Promise<StampCard[]> {
  if (!expiredSince) return listCardsExpiringAfter(db, studioId, now);
  const start = getStartOfDay(expiredSince, await getStudioTimeZone(db, studioId));
  return listCardsExpiringAfter(db, studioId, start < now ? start : now);
}

export async function previewExtension(
  { db, getNow }: ServerContext,
  studioId: string,
  { expiredSince }: ExtensionQuery,
): Promise<ExtensionPreview> {
  const cards = await listCardsToExtend(db, studioId, expiredSince, getNow());
  return { cardCount: cards.length, cards: cards.slice(0, CARD_PAGE_SIZE) };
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

    const cards = await listCardsToExtend(trx, studio.id, expiredSince, now);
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

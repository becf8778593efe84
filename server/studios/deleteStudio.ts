import { setTimeout as delay } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { normalizeText } from '../../domain/text';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { changeStudio } from '../sync/changeStudio';
import { markStudioDeleted, purgeStudio } from './deletionRepository';

/** Purging a large studio takes longer than this, and continues after the response. */
const PURGE_WAIT_MS = 2000;

export async function deleteStudio(
  context: ServerContext,
  log: FastifyBaseLogger,
  studioId: string,
  confirmedName: string,
): Promise<void> {
  await changeStudio(context, studioId, async ({ trx, studio }) => {
    if (normalizeText(confirmedName) !== normalizeText(studio.name)) {
      throw new HttpError(409, 'wrong_name', "name does not match the studio's name.");
    }
    await markStudioDeleted(trx, studioId);
  });
  const purge = purgeStudio(context.db, studioId).catch((error: unknown) =>
    log.error({ err: error }, 'Purging a deleted studio failed; the hourly pruning retries it'),
  );
  await Promise.race([purge, delay(PURGE_WAIT_MS, undefined, { ref: false })]);
}

import { randomUUID } from 'node:crypto';
import type { PushResponse, WriteResult } from '../../domain/api/sync';
import type { Instant } from '../../domain/records';
import { applyBatch } from '../../domain/writes/applyBatch';
import type { Author } from '../../domain/writes/context';
import { redirectMergedMembers } from '../../domain/writes/mergedMembers';
import { RefusalError } from '../../domain/writes/refusal';
import {
  createPendingWrite,
  pendingWriteSchema,
  type PendingWrite,
  type WriteRequest,
} from '../../domain/writes/write';
import type { ServerContext } from '../context';
import { lockSlugs } from '../studios/slugRepository';
import { changeStudio, type StudioChange } from './changeStudio';
import { loadScope } from './scopeRepository';
import { loadWriteLog, saveWriteResults } from './writeLogRepository';
import { getWriteScope } from './writeScope';

interface Batch {
  author: Author;
  writes: PendingWrite[];
  sentAt: Instant;
  now: Instant;
}

async function executeBatch(change: StudioChange, batch: Batch): Promise<Map<string, WriteResult>> {
  const { trx, studio } = change;
  let { writes } = batch;
  let scope = getWriteScope(writes);
  const { previousResults, deletedIds, keptIds } = await loadWriteLog(
    trx,
    studio.id,
    writes.map((write) => write.id),
    [
      ...scope.memberIds,
      ...scope.sessionIds,
      ...scope.classTemplateIds,
      ...scope.cardTemplateIds,
      ...scope.paymentIds,
    ],
  );
  if (keptIds.size > 0) {
    writes = writes.map((write) => redirectMergedMembers(write, keptIds));
    scope = getWriteScope(writes);
  }

  const records = await loadScope(change, scope);
  const serverState = { deletedIds, takenSlugs: await lockSlugs(trx, studio.id, [...scope.slugs]) };
  const { changeSet, newResults } = applyBatch(records, writes, {
    ...batch,
    serverState,
    previousResults,
  });
  await change.save(changeSet);
  await saveWriteResults(trx, studio.id, [...newResults.values()]);
  return new Map([...previousResults, ...newResults]);
}

/** Applies a phone's batch in one transaction. A malformed write is refused on its own. */
export async function pushWrites(
  context: ServerContext,
  author: Author,
  body: { sentAt: Instant; writes: { id: string }[] },
): Promise<PushResponse> {
  // Read before waiting for the lock, so that the wait does not count as clock offset.
  const now = context.getNow();
  const writes = body.writes.flatMap((write) => pendingWriteSchema.safeParse(write).data ?? []);
  const results = await changeStudio(context, author.studioId, (change) =>
    executeBatch(change, { author, writes, sentAt: body.sentAt, now }),
  );
  return {
    results: body.writes.map(({ id }) => results.get(id) ?? { id, status: 422, code: 'invalid' }),
  };
}

/** Applies the writes of an online command. A refusal throws, which rolls back all of them. */
export async function executeWrites(
  change: StudioChange,
  author: Author,
  requests: readonly WriteRequest[],
): Promise<void> {
  const { now } = change;
  const writes = requests.map((request) => createPendingWrite(request, randomUUID(), now));
  const results = await executeBatch(change, { author, writes, sentAt: now, now });
  for (const { code } of results.values()) {
    if (code) throw new RefusalError(code);
  }
}

import { MAX_BATCH_SIZE, type PushResponse, type WriteResult } from '../../domain/api/sync';
import type { PendingWrite } from '../../domain/writes/write';
import type { AppThunk } from '../store/types';
import { replaceQueue } from './queueActions';
import { isPending, removeSuperseded, type QueueEntry } from './queueEntry';
import { sendStudioRequest } from './studioRequest';
import type { StudioStorage } from './studioStorage';

/** Keeps a request under 1 MB in UTF-8. A batch over a body limit would block the queue. */
const MAX_BATCH_JSON_LENGTH = 300_000;

function splitIntoBatches(writes: readonly PendingWrite[]): PendingWrite[][] {
  const batches: PendingWrite[][] = [];
  let batchLength = 0;
  for (const write of writes) {
    const batch = batches.at(-1);
    const writeLength = JSON.stringify(write).length;
    batchLength += writeLength;
    if (batch && batch.length < MAX_BATCH_SIZE && batchLength <= MAX_BATCH_JSON_LENGTH) {
      batch.push(write);
    } else {
      batches.push([write]);
      batchLength = writeLength;
    }
  }
  return batches;
}

function markRefused(queue: readonly QueueEntry[], refusals: readonly WriteResult[]): QueueEntry[] {
  const codes = new Map(refusals.map(({ id, code }) => [id, code ?? 'invalid']));
  const marked = queue.map((entry) =>
    codes.has(entry.write.id) ? { ...entry, refusalCode: codes.get(entry.write.id) } : entry,
  );
  return removeSuperseded(marked);
}

/** Sends the pending writes and returns the ids of the accepted ones, which stay queued. */
export function pushQueue(storage: StudioStorage): AppThunk<Promise<string[]>> {
  return async (dispatch, getState, { getNow }) => {
    const pendingWrites = getState()
      .data.queue.filter(isPending)
      .map((entry) => entry.write);
    const acceptedIds: string[] = [];
    for (const writes of splitIntoBatches(pendingWrites)) {
      const request = {
        method: 'POST',
        path: '/sync/writes',
        body: { sentAt: getNow(), writes },
      } as const;
      const { results } = await dispatch(sendStudioRequest<PushResponse>(storage, request));
      acceptedIds.push(...results.filter(({ status }) => status === 200).map(({ id }) => id));
      const refusals = results.filter(({ status }) => status !== 200);
      if (refusals.length > 0)
        await dispatch(replaceQueue(markRefused(getState().data.queue, refusals)));
    }
    return acceptedIds;
  };
}

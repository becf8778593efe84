import chunk from 'lodash/chunk';
import { MAX_BATCH_SIZE, type PushResponse, type WriteResult } from '../../domain/api/sync';
import type { AppThunk } from '../store/types';
import { replaceQueue } from './queueActions';
import { isPending, removeSuperseded, type QueueEntry } from './queueEntry';
import { sendStudioRequest } from './studioRequest';
import type { StudioStorage } from './studioStorage';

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
    for (const writes of chunk(pendingWrites, MAX_BATCH_SIZE)) {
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

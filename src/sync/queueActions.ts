import type { WriteOutcome } from '../../domain/writes/applyWrite';
import { getFirstAttemptId, getRefusalReviewId } from '../../domain/writes/refusedPayment';
import { createPendingWrite, type WriteRequest } from '../../domain/writes/write';
import { dataChanged } from '../store/dataReducer';
import { selectAuthor, selectStudio } from '../store/selectors';
import type { AppThunk } from '../store/types';
import { getWriteLabels, isPending, removeSuperseded, type QueueEntry } from './queueEntry';
import { predictWrite, replayQueue } from './replayQueue';
import { saveQueue } from './studioStorage';

function getNextSequence(queue: readonly QueueEntry[]): number {
  return (queue.at(-1)?.sequence ?? 0) + 1;
}

function findRefusedEntry(queue: readonly QueueEntry[], writeId: string): QueueEntry | undefined {
  return queue.find((entry) => entry.write.id === writeId && !isPending(entry));
}

/** Applies a user action to the view and queues it. A write that the rules refuse is not queued. */
export function submitWrite(request: WriteRequest): AppThunk<WriteOutcome> {
  return (dispatch, getState, { createId, getNow }) => {
    const author = selectAuthor(getState());
    const studio = selectStudio(getState());
    if (!author || !studio) return { ok: false, code: 'forbidden' };
    const previous = getState().data;
    const write = createPendingWrite(request, createId(), getNow());
    const outcome = predictWrite(previous.view, write, author);
    if (!outcome.ok) return outcome;

    const view = previous.view.applyChanges(outcome.changeSet);
    const labels = getWriteLabels(write.op === 'delete' ? previous.view : view, studio, write);
    const entry = { sequence: getNextSequence(previous.queue), write, labels };
    dispatch(dataChanged({ view, queue: removeSuperseded([...previous.queue, entry]) }));
    void dispatch(saveQueue());
    return outcome;
  };
}

export function replaceQueue(queue: readonly QueueEntry[]): AppThunk {
  return async (dispatch, getState) => {
    const author = selectAuthor(getState());
    if (!author) return;
    dispatch(dataChanged({ queue, view: replayQueue(getState().data.confirmed, queue, author) }));
    await dispatch(saveQueue());
  };
}

/** Queues a refused write again with its original time and a new id, which it resolves with. */
export function retryWrite(writeId: string): AppThunk<Promise<string | null>> {
  return async (dispatch, getState, { createId }) => {
    const { queue } = getState().data;
    const refused = findRefusedEntry(queue, writeId);
    if (!refused) return null;
    const write = { ...refused.write, id: createId(), retryOf: getFirstAttemptId(refused.write) };
    const retry = { sequence: getNextSequence(queue), write, labels: refused.labels };
    await dispatch(replaceQueue([...queue.filter((entry) => entry !== refused), retry]));
    return write.id;
  };
}

/** Removes a refused write. For an owner, that also resolves the review of the write's payment. */
export function discardWrite(writeId: string): AppThunk {
  return async (dispatch, getState) => {
    const { queue, view } = getState().data;
    const refused = findRefusedEntry(queue, writeId);
    if (!refused) return;
    const saved = dispatch(replaceQueue(queue.filter((entry) => entry !== refused)));
    const review = view.get('reviews', getRefusalReviewId(refused.write));
    if (review?.status === 'open') {
      dispatch(
        submitWrite({ type: 'reviews.update', docId: review.id, payload: { status: 'kept' } }),
      );
    }
    await saved;
  };
}

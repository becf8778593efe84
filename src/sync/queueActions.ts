import type { WriteOutcome } from '../../domain/writes/applyWrite';
import { createPendingWrite, type WriteRequest } from '../../domain/writes/write';
import { dataChanged } from '../store/dataReducer';
import { selectAuthor } from '../store/selectors';
import type { AppThunk } from '../store/types';
import { getWriteLabels, removeSuperseded, type QueueEntry } from './queueEntry';
import { predictWrite, replayQueue } from './replayQueue';
import { saveQueue } from './studioStorage';

function getNextSequence(queue: readonly QueueEntry[]): number {
  return (queue.at(-1)?.sequence ?? 0) + 1;
}

/** Applies a user action to the view and queues it. A write that the rules refuse is not queued. */
export function submitWrite(request: WriteRequest): AppThunk<WriteOutcome> {
  return (dispatch, getState, { createId, getNow }) => {
    const author = selectAuthor(getState());
    if (!author) return { ok: false, code: 'forbidden' };
    const previous = getState().data;
    const write = createPendingWrite(request, createId(), getNow());
    const outcome = predictWrite(previous.view, write, author);
    if (!outcome.ok) return outcome;

    const view = previous.view.applyChanges(outcome.changeSet);
    const labels = getWriteLabels(write.op === 'delete' ? previous.view : view, write);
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

/** Queues a refused write again with a new id and its original time. */
export function retryWrite(writeId: string): AppThunk {
  return async (dispatch, getState, { createId }) => {
    const { queue } = getState().data;
    const refused = queue.find(({ write }) => write.id === writeId);
    if (!refused) return;
    const write = { ...refused.write, id: createId(), retryOf: refused.write.retryOf ?? writeId };
    const retry = { sequence: getNextSequence(queue), write, labels: refused.labels };
    await dispatch(replaceQueue([...queue.filter((entry) => entry !== refused), retry]));
  };
}

export function discardWrite(writeId: string): AppThunk {
  return (dispatch, getState) =>
    dispatch(replaceQueue(getState().data.queue.filter(({ write }) => write.id !== writeId)));
}

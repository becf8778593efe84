import clamp from 'lodash/clamp';
import type { WriteResult } from '../api/sync';
import type { ChangeSet, Instant } from '../records';
import { RecordDraft } from '../store/recordDraft';
import type { RecordReader } from '../store/recordReader';
import { toInstant } from '../time';
import { applyWrite } from './applyWrite';
import type { Author, ServerState } from './context';
import { REFUSAL_STATUSES } from './refusal';
import { clearRefusedPayment, reportRefusedPayment } from './refusedPayment';
import type { PendingWrite } from './write';

interface BatchOptions {
  author: Author;
  /** The phone's clock when it sent the batch. */
  sentAt: Instant;
  now: Instant;
  serverState: ServerState;
  /** Results of writes that were applied before, by write id. */
  previousResults: ReadonlyMap<string, WriteResult>;
}

/** Shifts `queuedAt` by the offset between the phone's clock and the server's. */
function correctQueuedAt(queuedAt: Instant, sentAt: Instant, now: Instant): Instant {
  const clockOffsetMs = Date.parse(now) - Date.parse(sentAt);
  return toInstant(clamp(Date.parse(queuedAt) + clockOffsetMs, 0, Date.parse(now)));
}

/** Applies `writes` in order, each at most once. A refused write does not affect the others. */
export function applyBatch(
  records: RecordReader,
  writes: readonly PendingWrite[],
  { author, sentAt, now, serverState, previousResults }: BatchOptions,
): { changeSet: ChangeSet; newResults: Map<string, WriteResult> } {
  const draft = new RecordDraft(records);
  const newResults = new Map<string, WriteResult>();
  const deletedIds = new Set(serverState.deletedIds);

  for (const write of writes) {
    const { id } = write;
    if (previousResults.has(id) || newResults.has(id)) continue;
    const at = correctQueuedAt(write.queuedAt, sentAt, now);
    const context = {
      draft,
      writeId: id,
      author,
      at,
      now,
      serverState: { ...serverState, deletedIds },
    };
    const outcome = applyWrite(draft, write, context);
    if (outcome.ok) {
      draft.addChanges(outcome.changeSet);
      for (const deletedId of Object.values(outcome.changeSet.deleted).flat()) {
        deletedIds.add(deletedId);
      }
      clearRefusedPayment(context, write);
      newResults.set(id, { id, status: 200 });
    } else {
      reportRefusedPayment(context, write, outcome.code);
      newResults.set(id, { id, status: REFUSAL_STATUSES[outcome.code], code: outcome.code });
    }
  }
  return { changeSet: draft.toChangeSet(), newResults };
}

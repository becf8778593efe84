import { filterReadableChanges } from '../../domain/permissions';
import { RecordDraft } from '../../domain/store/recordDraft';
import type { RecordReader } from '../../domain/store/recordReader';
import type { RecordStore } from '../../domain/store/recordStore';
import { applyWrite, type WriteOutcome } from '../../domain/writes/applyWrite';
import type { Author } from '../../domain/writes/context';
import type { PendingWrite } from '../../domain/writes/write';
import { isPending, type QueueEntry } from './queueEntry';

/** Computes what the server will answer and send back, given the records that the phone holds. */
export function predictWrite(
  records: RecordReader,
  write: PendingWrite,
  author: Author,
): WriteOutcome {
  const outcome = applyWrite(records, write, { author, at: write.queuedAt, now: write.queuedAt });
  return outcome.ok
    ? { ok: true, changeSet: filterReadableChanges(author, outcome.changeSet) }
    : outcome;
}

/** Returns `confirmed` with the pending writes applied. Refused writes have no effect. */
export function replayQueue(
  confirmed: RecordStore,
  queue: readonly QueueEntry[],
  author: Author,
): RecordStore {
  const draft = new RecordDraft(confirmed);
  for (const { write } of queue.filter(isPending)) {
    const outcome = predictWrite(draft, write, author);
    if (outcome.ok) draft.addChanges(outcome.changeSet);
  }
  return confirmed.applyChanges(draft.toChangeSet());
}

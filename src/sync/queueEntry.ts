import { z } from 'zod';
import { getFullName } from '../../domain/members';
import type { Studio } from '../../domain/records';
import type { RecordReader } from '../../domain/store/recordReader';
import { pendingWriteSchema, type PendingWrite } from '../../domain/writes/write';

export const queueEntrySchema = z.object({
  /** Orders the queue. `write.queuedAt` cannot, because the phone's clock may change. */
  sequence: z.number(),
  write: pendingWriteSchema,
  /** Captured when the write was queued, to describe it after its records have left the phone. */
  labels: z.object({
    memberName: z.string().optional(),
    title: z.string().optional(),
    sessionStartsAt: z.string().optional(),
    currency: z.string(),
    timeZone: z.string(),
  }),
  /** Set once the server has refused the write. */
  refusalCode: z.string().optional(),
});

export type QueueEntry = z.output<typeof queueEntrySchema>;

/** These payload fields qualify a write and set no value. */
const METADATA_FIELDS = [
  'blanksAsDue',
  'keepSettledDue',
  'refundPaymentIds',
  'seenPaymentId',
  'source',
];

export function isPending(entry: QueueEntry): boolean {
  return entry.refusalCode === undefined;
}

export function getRecordKey({ write }: QueueEntry): string {
  return `${write.collection}/${write.docId}`;
}

export function getWriteLabels(
  records: RecordReader,
  { currency, timeZone }: Studio,
  { docId, payload }: PendingWrite,
): QueueEntry['labels'] {
  const getReference = (field: string) =>
    typeof payload?.[field] === 'string' ? payload[field] : docId;
  const card = records.get('stampCards', getReference('stampCardId'));
  const booking = records.get('bookings', docId);
  const memberRecord =
    card ?? booking ?? records.get('payments', docId) ?? records.get('reviews', docId);
  const member = records.get('members', memberRecord?.memberId ?? getReference('memberId'));
  const session = records.get('sessions', booking?.sessionId ?? getReference('sessionId'));
  return {
    memberName: member && getFullName(member),
    title:
      (session ?? records.get('classTemplates', docId))?.title ??
      (card ?? records.get('stampCardTemplates', docId))?.name,
    sessionStartsAt: session?.startsAt,
    currency,
    timeZone,
  };
}

function isSupersededBy(refused: QueueEntry, later: QueueEntry): boolean {
  if (later.sequence <= refused.sequence || getRecordKey(later) !== getRecordKey(refused))
    return false;
  if (later.write.op !== refused.write.op) return false;
  const laterFields = [...Object.keys(later.write.payload ?? {}), ...METADATA_FIELDS];
  return Object.keys(refused.write.payload ?? {}).every((field) => laterFields.includes(field));
}

/** Removes each refused write whose fields a later write sets again. */
export function removeSuperseded(queue: readonly QueueEntry[]): QueueEntry[] {
  return queue.filter(
    (entry) => isPending(entry) || !queue.some((later) => isSupersededBy(entry, later)),
  );
}

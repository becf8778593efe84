import { deriveId } from '../ids';
import type { Payment, StampEvent } from '../records';
import { NO_SUBJECT, pickSubject, type WriteContext } from './context';
import { RefusalError, requireRecord } from './refusal';

type EventFields = Pick<StampEvent, 'id' | 'stampCardId' | 'type' | 'delta'> & Partial<StampEvent>;

/** Appends an event that is listed and leaves the card's balance unchanged. */
export function appendUncountedEvent(
  { draft, author, at }: WriteContext,
  fields: EventFields,
): void {
  const card = requireRecord(draft.get('stampCards', fields.stampCardId));
  const sequence = card.eventCount + 1;
  draft.patch('stampCards', card.id, { eventCount: sequence });
  draft.put('stampEvents', {
    studioId: author.studioId,
    sequence,
    correction: null,
    balanceAfter: null,
    attendanceId: null,
    note: null,
    expiresAt: card.expiresAt,
    at,
    createdBy: author.userId,
    ...NO_SUBJECT,
    ...fields,
  });
}

/** Appends an event and adds its delta to the card. No other code changes `remaining`. */
export function appendStampEvent(context: WriteContext, fields: EventFields): void {
  const card = requireRecord(context.draft.get('stampCards', fields.stampCardId));
  const remaining = card.remaining + fields.delta;
  if (remaining < 0) throw new RefusalError('not_enough_stamps');
  const isClassEvent = fields.type === 'use' || fields.type === 'refund';
  const usedCount = isClassEvent ? card.usedCount - fields.delta : card.usedCount;
  context.draft.patch('stampCards', card.id, { remaining, usedCount });
  appendUncountedEvent(context, { ...fields, balanceAfter: remaining });
}

/** A stamp payment holds exactly one stamp: "use" when it is added, "refund" when it is removed. */
export function recordStampMovement(
  context: WriteContext,
  payment: Payment,
  type: 'use' | 'refund',
): void {
  if (payment.method !== 'stamp' || payment.stampCardId === null) return;
  appendStampEvent(context, {
    id: deriveId(payment.id, type),
    stampCardId: payment.stampCardId,
    type,
    delta: type === 'use' ? -1 : 1,
    attendanceId: payment.attendanceId,
    ...pickSubject(payment),
  });
}

import { getAttendanceId } from '../../domain/ids';
import { getRefusalReviewId } from '../../domain/writes/refusedPayment';
import { validateWrite } from '../../domain/writes/validateWrite';
import type { PendingWrite, ValidWrite } from '../../domain/writes/write';

function createScope() {
  return {
    /** Loaded with their cards, dues, sales and settlements. */
    memberIds: new Set<string>(),
    /** Loaded with their whole history. */
    deletedMemberIds: new Set<string>(),
    sessionIds: new Set<string>(),
    /** Loaded with all their attendances, bookings and payments. */
    rosterSessionIds: new Set<string>(),
    /** Loaded with their payments. */
    attendanceIds: new Set<string>(),
    classTemplateIds: new Set<string>(),
    /** Loaded with their regulars. */
    deletedTemplateIds: new Set<string>(),
    cardTemplateIds: new Set<string>(),
    cardIds: new Set<string>(),
    eventIds: new Set<string>(),
    paymentIds: new Set<string>(),
    bookingIds: new Set<string>(),
    reviewIds: new Set<string>(),
    slugs: new Set<string>(),
    changesCurrency: false,
  };
}

/** The records that `applyWrite` may read for a batch of writes. */
export type WriteScope = ReturnType<typeof createScope>;

export function addValues(
  target: Set<string>,
  ...values: (string | string[] | null | undefined)[]
): void {
  for (const value of values.flat()) if (value) target.add(value);
}

export function addAttendance(scope: WriteScope, sessionId: string, memberId: string): void {
  scope.sessionIds.add(sessionId);
  scope.memberIds.add(memberId);
  scope.attendanceIds.add(getAttendanceId(sessionId, memberId));
}

const DOC_ID_TARGETS = {
  members: 'memberIds',
  classTemplates: 'classTemplateIds',
  sessions: 'sessionIds',
  bookings: 'bookingIds',
  payments: 'paymentIds',
  stampCardTemplates: 'cardTemplateIds',
  stampCards: 'cardIds',
  stampEvents: 'eventIds',
  reviews: 'reviewIds',
  attendances: 'attendanceIds',
} as const;

function addReferences(scope: WriteScope, { type, docId, payload }: ValidWrite): void {
  if ('memberId' in payload) scope.memberIds.add(payload.memberId);
  switch (type) {
    case 'studios.update':
      addValues(scope.slugs, payload.slug);
      scope.changesCurrency ||= payload.currency !== undefined;
      break;
    case 'members.set':
    case 'members.update':
      addValues(scope.classTemplateIds, payload.assignedTemplateIds);
      break;
    case 'members.delete':
      scope.deletedMemberIds.add(docId);
      break;
    case 'classTemplates.set':
    case 'classTemplates.update':
      addValues(scope.memberIds, payload.addRegularIds, payload.removeRegularIds);
      break;
    case 'classTemplates.delete':
      scope.deletedTemplateIds.add(docId);
      break;
    case 'sessions.set':
      addValues(scope.classTemplateIds, payload.templateId);
      addValues(scope.memberIds, payload.bookMemberIds);
      scope.rosterSessionIds.add(docId);
      break;
    case 'sessions.update':
      addValues(scope.memberIds, payload.bookMemberIds);
      scope.rosterSessionIds.add(docId);
      break;
    case 'sessions.delete':
      scope.rosterSessionIds.add(docId);
      break;
    case 'attendances.set':
      addAttendance(scope, payload.sessionId, payload.memberId);
      break;
    case 'bookings.set':
      scope.sessionIds.add(payload.sessionId);
      scope.rosterSessionIds.add(payload.sessionId);
      break;
    case 'stampCards.set':
      if (payload.legacy) break;
      addValues(scope.cardTemplateIds, payload.templateId);
      addValues(scope.paymentIds, payload.coverPaymentIds);
      if (payload.stampSessionId) addAttendance(scope, payload.stampSessionId, payload.memberId);
      break;
    case 'stampEvents.set':
      scope.cardIds.add(payload.stampCardId);
      break;
  }
}

export function getWriteScope(writes: readonly PendingWrite[]): WriteScope {
  const scope = createScope();
  for (const write of writes) {
    const validWrite = validateWrite(write);
    if (!validWrite) continue;
    const { collection } = write;
    if (collection !== 'studios' && collection !== 'staff')
      scope[DOC_ID_TARGETS[collection]].add(write.docId);
    if (write.retryOf) scope.reviewIds.add(getRefusalReviewId(write));
    addReferences(scope, validWrite);
  }
  return scope;
}

import { isWriteAllowed } from '../permissions';
import type { ChangeSet } from '../records';
import { RecordDraft } from '../store/recordDraft';
import type { RecordReader } from '../store/recordReader';
import type { WriteContext } from './context';
import { setAttendance } from './handlers/attendances';
import { bookMember, cancelBooking } from './handlers/bookings';
import { adjustStamps, updateStampCard } from './handlers/cardCorrections';
import { createStampCard } from './handlers/cardCreation';
import {
  deleteClassTemplate,
  setClassTemplate,
  updateClassTemplate,
} from './handlers/classTemplates';
import { deleteMember, setMember, updateMember } from './handlers/members';
import { addSettlement, voidPayment } from './handlers/payments';
import { resolveReview } from './handlers/reviews';
import { deleteSession, setSession, updateSession } from './handlers/sessions';
import {
  deleteStampCardTemplate,
  setStampCardTemplate,
  updateStampCardTemplate,
} from './handlers/stampCardTemplates';
import { updateStudio } from './handlers/studios';
import { RefusalError, type RefusalCode } from './refusal';
import { validateWrite } from './validateWrite';
import type { Payload, PendingWrite, ValidWrite, WriteType } from './write';

export type WriteOutcome = { ok: true; changeSet: ChangeSet } | { ok: false; code: RefusalCode };
type WriteOptions = Omit<WriteContext, 'draft' | 'writeId'>;

const HANDLERS: {
  [T in WriteType]: (context: WriteContext, docId: string, payload: Payload<T>) => void;
} = {
  'studios.update': updateStudio,
  'members.set': setMember,
  'members.update': updateMember,
  'members.delete': deleteMember,
  'classTemplates.set': setClassTemplate,
  'classTemplates.update': updateClassTemplate,
  'classTemplates.delete': deleteClassTemplate,
  'sessions.set': setSession,
  'sessions.update': updateSession,
  'sessions.delete': deleteSession,
  'attendances.set': setAttendance,
  'bookings.set': bookMember,
  'bookings.update': cancelBooking,
  'payments.set': addSettlement,
  'payments.delete': voidPayment,
  'stampCardTemplates.set': setStampCardTemplate,
  'stampCardTemplates.update': updateStampCardTemplate,
  'stampCardTemplates.delete': deleteStampCardTemplate,
  'stampCards.set': createStampCard,
  'stampCards.update': updateStampCard,
  'stampEvents.set': adjustStamps,
  'reviews.update': resolveReview,
};

function runHandler<T extends WriteType>(context: WriteContext, write: ValidWrite<T>): void {
  HANDLERS[write.type](context, write.docId, write.payload);
}

/** Computes all consequences of one write. The phone and the server both call this function. */
export function applyWrite(
  records: RecordReader,
  write: PendingWrite,
  options: WriteOptions,
): WriteOutcome {
  if (!isWriteAllowed(options.author.role, write)) return { ok: false, code: 'forbidden' };
  const validWrite = validateWrite(write);
  if (!validWrite) return { ok: false, code: 'invalid' };

  const draft = new RecordDraft(records);
  try {
    runHandler({ ...options, draft, writeId: write.id }, validWrite);
  } catch (error) {
    if (error instanceof RefusalError) return { ok: false, code: error.code };
    throw error;
  }
  return { ok: true, changeSet: draft.toChangeSet() };
}

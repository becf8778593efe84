import { getAttendanceId } from '../ids';
import { idSchema } from '../schemas/fields';
import { PAYLOAD_SCHEMAS, type PendingWrite, type ValidWrite, type WriteType } from './write';

function isWriteType(type: string): type is WriteType {
  return type in PAYLOAD_SCHEMAS;
}

function hasValidDocId(write: ValidWrite): boolean {
  if (write.type !== 'attendances.set') return idSchema.safeParse(write.docId).success;
  return write.docId === getAttendanceId(write.payload.sessionId, write.payload.memberId);
}

/** Returns null if the operation is unsupported or its `docId` or `payload` is malformed. */
export function validateWrite(write: PendingWrite): ValidWrite | null {
  const type = `${write.collection}.${write.op}`;
  if (!isWriteType(type)) return null;
  const parsed = PAYLOAD_SCHEMAS[type].safeParse(write.payload ?? {});
  if (!parsed.success) return null;
  const validWrite = { type, docId: write.docId, payload: parsed.data } as ValidWrite;
  return hasValidDocId(validWrite) ? validWrite : null;
}

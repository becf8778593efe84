import type { ChangeSet, RecordLists, Role } from './records';
import type { Author } from './writes/context';
import type { PendingWrite } from './writes/write';

const OWNER_MEMBER_FIELDS = ['email', 'phone', 'assignedTemplateIds', 'archived'];

function isBlank(value: unknown): boolean {
  return Array.isArray(value) ? value.length === 0 : !value;
}

/** An assistant may check in, add a member by name, edit notes and close a session. */
export function isWriteAllowed(role: Role, write: PendingWrite): boolean {
  if (role === 'owner') return true;
  const payload = write.payload ?? {};
  const hasOnlyFields = (...allowed: string[]) =>
    Object.keys(payload).every((field) => allowed.includes(field));
  switch (`${write.collection}.${write.op}`) {
    case 'attendances.set':
      return true;
    case 'members.set':
      return OWNER_MEMBER_FIELDS.every((field) => isBlank(payload[field]));
    case 'members.update':
      return hasOnlyFields('notes');
    case 'sessions.update':
      return payload.status === 'closed' && hasOnlyFields('status', 'blanksAsDue');
    default:
      return false;
  }
}

/** Removes what an assistant may not read: reviews, sales, settlements and others' addresses. */
export function filterReadableRecords(reader: Author, records: RecordLists): RecordLists {
  if (reader.role === 'owner') return records;
  const { reviews, stampCardTemplates, ...readable } = records;
  readable.payments &&= readable.payments.filter((payment) => payment.kind === 'class');
  readable.staff &&= readable.staff
    .filter((staff) => staff.userId !== null)
    .map((staff) => (staff.userId === reader.userId ? staff : { ...staff, email: null }));
  return readable;
}

export function filterReadableChanges(reader: Author, changeSet: ChangeSet): ChangeSet {
  if (reader.role === 'owner') return changeSet;
  const { reviews, stampCardTemplates, ...deleted } = changeSet.deleted;
  return { changes: filterReadableRecords(reader, changeSet.changes), deleted };
}

import type { StaffMember } from '../../domain/records';
import { HttpError } from '../http/errors';
import type { StudioChange } from '../sync/changeStudio';
import { findStaff, type StaffKey } from './staffRepository';

export function createOwnsStudioError(): HttpError {
  return new HttpError(409, 'owns_studio', 'The owner can leave only by deleting the studio.');
}

export async function saveStaff({ save }: StudioChange, staff: StaffMember): Promise<StaffMember> {
  await save({ changes: { staff: [staff] }, deleted: {} });
  return staff;
}

async function getStaff({ trx, studio }: StudioChange, key: StaffKey): Promise<StaffMember> {
  const staff = await findStaff(trx, studio.id, key);
  if (!staff) throw new HttpError(404, 'not_found', 'The studio has no such staff record.');
  return staff;
}

export async function renameStaff(
  change: StudioChange,
  id: string,
  name: string | null,
): Promise<StaffMember> {
  return saveStaff(change, { ...(await getStaff(change, { id })), name });
}

/** The record of someone who has joined is kept, because it names them on what they recorded. */
export async function removeAssistant(change: StudioChange, key: StaffKey): Promise<void> {
  const staff = await getStaff(change, key);
  if (staff.role === 'owner') throw createOwnsStudioError();
  if (staff.userId === null) await change.save({ changes: {}, deleted: { staff: [staff.id] } });
  else await saveStaff(change, { ...staff, status: 'removed' });
}

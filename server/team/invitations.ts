import { randomUUID } from 'node:crypto';
import type { Membership } from '../../domain/api/account';
import type { StaffMember } from '../../domain/records';
import { lockMembership } from '../auth/userRepository';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { changeStudio, lockStudio } from '../sync/changeStudio';
import { findLatestInvitation, findStaffByEmail } from './staffRepository';

export function inviteAssistant(
  context: ServerContext,
  studioId: string,
  email: string,
): Promise<StaffMember> {
  return changeStudio(context, studioId, async ({ trx, now, save }) => {
    const existing = await findStaffByEmail(trx, studioId, email);
    if (existing?.status === 'active')
      throw new HttpError(
        409,
        'already_staff',
        'This email belongs to active staff of the studio.',
      );
    const staff: StaffMember = {
      id: randomUUID(),
      studioId,
      userId: null,
      role: 'assistant',
      name: null,
      email,
      ...existing,
      status: 'invited',
      invitedAt: now,
    };
    await save({ changes: { staff: [staff] }, deleted: {} });
    return staff;
  });
}

/** Returns the user's membership. A user without one joins the studio that invited them last. */
export function acceptInvitation(
  { db, getNow }: ServerContext,
  userId: string,
  email: string,
): Promise<Membership | null> {
  return db.transaction().execute(async (trx) => {
    const membership = await lockMembership(trx, userId);
    const studioId = membership ? undefined : (await findLatestInvitation(trx, email))?.studioId;
    if (!studioId) return membership;

    const { save } = await lockStudio(trx, studioId, getNow);
    // Read again under the lock: the owner may have withdrawn the invitation meanwhile.
    const staff = await findStaffByEmail(trx, studioId, email);
    if (staff?.status !== 'invited') return null;
    await save({ changes: { staff: [{ ...staff, userId, status: 'active' }] }, deleted: {} });
    return { studioId, role: staff.role };
  });
}

import type { Account, Membership } from '../../domain/api/account';
import { lockMembership, lockUserWithoutStudio } from '../auth/userRepository';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { lockStudio, type StudioChange } from '../sync/changeStudio';
import { saveStaff } from './staff';
import { findStaff, listInvitations } from './staffRepository';

type User = Pick<Account, 'userId' | 'email'>;

/** Returns null if the owner withdrew the invitation before the studio was locked. */
async function acceptInvitation(
  change: StudioChange,
  { userId, email }: User,
): Promise<Membership | null> {
  const staff = await findStaff(change.trx, change.studio.id, { email });
  if (staff?.status !== 'invited') return null;
  await saveStaff(change, { ...staff, userId, status: 'active' });
  return { studioId: staff.studioId, role: staff.role };
}

/** Returns the user's membership. A user without one joins the studio that invited them last. */
export function resolveMembership(
  { db, getNow }: ServerContext,
  user: User,
): Promise<Membership | null> {
  return db.transaction().execute(async (trx) => {
    const membership = await lockMembership(trx, user.userId);
    if (membership) return membership;
    const [invitation] = await listInvitations(trx, user.email);
    if (!invitation) return null;
    return acceptInvitation(await lockStudio(trx, invitation.studioId, getNow), user);
  });
}

export function joinStudio(
  { db, getNow }: ServerContext,
  user: User,
  studioId: string,
): Promise<Membership> {
  return db.transaction().execute(async (trx) => {
    await lockUserWithoutStudio(trx, user.userId);
    const invitations = await listInvitations(trx, user.email);
    const membership = invitations.some((invitation) => invitation.studioId === studioId)
      ? await acceptInvitation(await lockStudio(trx, studioId, getNow), user)
      : null;
    if (!membership) {
      throw new HttpError(404, 'invitation_withdrawn', 'studioId has no invitation for the user.');
    }
    return membership;
  });
}

import type { Account } from '../../domain/api/account';
import type { ServerContext } from '../context';
import { lockStudio } from '../sync/changeStudio';
import { createOwnsStudioError, saveStaff } from '../team/staff';
import { findStaff, listJoinedStudioIds } from '../team/staffRepository';
import { deleteCode } from './codeRepository';
import { deleteUser, lockMembership } from './userRepository';

/** Deletes the user's sign-in data, and their address from every studio that they have joined. */
export function closeAccount(
  { db, getNow }: ServerContext,
  { userId, email }: Account,
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const membership = await lockMembership(trx, userId);
    if (membership?.role === 'owner') throw createOwnsStudioError();
    for (const studioId of await listJoinedStudioIds(trx, userId)) {
      const change = await lockStudio(trx, studioId, getNow);
      const staff = await findStaff(trx, studioId, { userId });
      if (staff) await saveStaff(change, { ...staff, email: null, status: 'removed' });
    }
    await deleteCode(trx, email);
    await deleteUser(trx, userId);
  });
}

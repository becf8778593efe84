import type { ReceivedInvitation } from '../../domain/api/team';
import type { StaffMember } from '../../domain/records';
import type { Database } from '../db/database';

export type StaffKey = { id: string } | { userId: string } | { email: string };

export function findStaff(
  db: Database,
  studioId: string,
  key: StaffKey,
): Promise<StaffMember | undefined> {
  return db
    .selectFrom('staff')
    .select(['id', 'studioId', 'userId', 'role', 'name', 'email', 'status', 'invitedAt'])
    .where((eb) => eb.and({ studioId, ...key }))
    .executeTakeFirst();
}

/** Lists every studio that the user has ever joined, in the order in which to lock them. */
export async function listJoinedStudioIds(db: Database, userId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('staff')
    .select('studioId')
    .where('userId', '=', userId)
    .orderBy('studioId')
    .execute();
  return rows.map((row) => row.studioId);
}

function selectStudioWithOwner(db: Database) {
  return db
    .selectFrom('studios')
    .innerJoin('staff as owner', 'owner.studioId', 'studios.id')
    .select(['studios.id as studioId', 'studios.name as studioName', 'owner.email as ownerEmail'])
    .where('owner.role', '=', 'owner');
}

export interface Inviter extends ReceivedInvitation {
  ownerName: string | null;
}

export function findInviter(db: Database, studioId: string): Promise<Inviter | undefined> {
  return selectStudioWithOwner(db)
    .select('owner.name as ownerName')
    .where('studios.id', '=', studioId)
    .executeTakeFirst();
}

/** Lists the open invitations to `email`, newest first. */
export function listInvitations(db: Database, email: string): Promise<ReceivedInvitation[]> {
  return selectStudioWithOwner(db)
    .innerJoin('staff as invitee', 'invitee.studioId', 'studios.id')
    .where('invitee.email', '=', email)
    .where('invitee.status', '=', 'invited')
    .orderBy('invitee.invitedAt', 'desc')
    .execute();
}

import type { StaffMember } from '../../domain/records';
import type { Database } from '../db/database';

const STAFF_FIELDS = [
  'id',
  'studioId',
  'userId',
  'role',
  'name',
  'email',
  'status',
  'invitedAt',
] as const;

export function findLatestInvitation(
  db: Database,
  email: string,
): Promise<StaffMember | undefined> {
  return db
    .selectFrom('staff')
    .select(STAFF_FIELDS)
    .where('email', '=', email)
    .where('status', '=', 'invited')
    .orderBy('invitedAt', 'desc')
    .executeTakeFirst();
}

export function findStaffByEmail(
  db: Database,
  studioId: string,
  email: string,
): Promise<StaffMember | undefined> {
  return db
    .selectFrom('staff')
    .select(STAFF_FIELDS)
    .where('studioId', '=', studioId)
    .where('email', '=', email)
    .executeTakeFirst();
}

import type { Membership } from '../../domain/api/account';
import type { Instant } from '../../domain/records';
import type { Database } from '../db/database';
import { HttpError } from '../http/errors';

/** Returns the id of the user with this address, creating the user on first sign-in. */
export async function upsertUser(db: Database, email: string, now: Instant): Promise<string> {
  const user = await db
    .insertInto('users')
    .values({ email, createdAt: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return user.id;
}

/** Cascades to the user's tokens. */
export async function deleteUser(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('users').where('id', '=', userId).execute();
}

/** A transaction that also locks a studio must lock the user first. */
export async function lockUser(trx: Database, userId: string): Promise<void> {
  await trx
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new HttpError(401, 'unauthorized', 'The account is closed.'));
}

/** Returns the user's membership and blocks other transactions from giving them one. */
export async function lockMembership(trx: Database, userId: string): Promise<Membership | null> {
  await lockUser(trx, userId);
  const membership = await trx
    .selectFrom('staff')
    .select(['studioId', 'role'])
    .where('userId', '=', userId)
    .where('status', '=', 'active')
    .executeTakeFirst();
  return membership ?? null;
}

export async function lockUserWithoutStudio(trx: Database, userId: string): Promise<void> {
  if (await lockMembership(trx, userId)) {
    throw new HttpError(409, 'has_studio', 'The account already belongs to a studio.');
  }
}

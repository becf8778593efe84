import type { Membership } from '../../domain/api/account';
import type { Instant } from '../../domain/records';
import type { Database } from '../db/database';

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

/** Returns the user's membership and blocks other transactions from giving them one. */
export async function lockMembership(trx: Database, userId: string): Promise<Membership | null> {
  await trx.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
  const membership = await trx
    .selectFrom('staff')
    .select(['studioId', 'role'])
    .where('userId', '=', userId)
    .where('status', '=', 'active')
    .executeTakeFirst();
  return membership ?? null;
}

import { sql } from 'kysely';
import type { Account } from '../../domain/api/account';
import type { Instant, Role } from '../../domain/records';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../domain/time';
import type { Database } from '../db/database';
import { executePrepared } from '../db/preparedStatements';
import { createToken, hashSecret } from './secrets';

const IDLE_LIFETIME_MS = 60 * DAY_MS;

interface AccountRow {
  id: string;
  email: string;
  studioId: string | null;
  role: Role | null;
  lastUsedAt: Instant;
}

export async function issueToken(db: Database, userId: string, now: Instant): Promise<string> {
  const token = createToken();
  await db
    .insertInto('authTokens')
    .values({ tokenHash: hashSecret(token), userId, lastUsedAt: now })
    .execute();
  return token;
}

export async function findAccountByToken(
  db: Database,
  token: string,
  now: Instant,
): Promise<Account | null> {
  const tokenHash = hashSecret(token);
  const [row] = await executePrepared(
    db,
    sql<AccountRow>`
      select users.id, users.email, studio_id as "studioId", role, last_used_at as "lastUsedAt"
      from auth_tokens
      join users on users.id = auth_tokens.user_id
      left join staff on staff.user_id = users.id and staff.status = 'active'
      where token_hash = ${tokenHash} and last_used_at > ${addMilliseconds(now, -IDLE_LIFETIME_MS)}`,
  );
  if (!row) return null;

  // Updated at most hourly, so that polling causes no database writes.
  if (row.lastUsedAt < addMilliseconds(now, -HOUR_MS)) {
    await db
      .updateTable('authTokens')
      .set({ lastUsedAt: now })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  const { studioId, role } = row;
  return {
    userId: row.id,
    email: row.email,
    membership: studioId && role ? { studioId, role } : null,
  };
}

export async function revokeToken(db: Database, token: string): Promise<void> {
  await db.deleteFrom('authTokens').where('tokenHash', '=', hashSecret(token)).execute();
}

export async function revokeUserTokens(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('authTokens').where('userId', '=', userId).execute();
}

export async function deleteExpiredTokens(db: Database, now: Instant): Promise<void> {
  await db
    .deleteFrom('authTokens')
    .where('lastUsedAt', '<', addMilliseconds(now, -IDLE_LIFETIME_MS))
    .execute();
}

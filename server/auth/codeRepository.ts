import { sql } from 'kysely';
import type { Instant } from '../../domain/records';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';
import type { Database } from '../db/database';
import { hashSecret } from './secrets';

export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODES_PER_HOUR = 8;
const MAX_ATTEMPTS = 5;

function hashCode(email: string, code: string): string {
  return hashSecret(`${email}/${code}`);
}

/** Counts one code against the address's hourly limit. Returns false if the limit is reached. */
export async function reserveCodeQuota(
  db: Database,
  email: string,
  now: Instant,
): Promise<boolean> {
  const isWindowOver = sql`codes.window_started_at <= ${addMilliseconds(now, -HOUR_MS)}`;
  const { rows } = await sql`
    insert into sign_in_codes as codes (email, send_count, window_started_at)
    values (${email}, 1, ${now})
    on conflict (email) do update set
      send_count = case when ${isWindowOver} then 1 else codes.send_count + 1 end,
      window_started_at = case when ${isWindowOver} then ${now} else codes.window_started_at end
    where ${isWindowOver} or codes.send_count < ${MAX_CODES_PER_HOUR}
    returning email`.execute(db);
  return rows.length > 0;
}

export async function releaseCodeQuota(db: Database, email: string): Promise<void> {
  await db
    .updateTable('signInCodes')
    .set((eb) => ({ sendCount: eb('sendCount', '-', 1) }))
    .where('email', '=', email)
    .execute();
}

/** Replaces any earlier code of the address. */
export async function saveCode(
  db: Database,
  email: string,
  code: string,
  now: Instant,
): Promise<void> {
  const expiresAt = addMilliseconds(now, CODE_LIFETIME_MINUTES * MINUTE_MS);
  await db
    .updateTable('signInCodes')
    .set({ codeHash: hashCode(email, code), expiresAt, attemptCount: 0 })
    .where('email', '=', email)
    .execute();
}

/** Counts the attempt and clears a matching code in one statement, so parallel tries gain nothing. */
export async function consumeCode(
  db: Database,
  email: string,
  code: string,
  now: Instant,
): Promise<boolean> {
  const row = await db
    .updateTable('signInCodes')
    .set((eb) => ({
      attemptCount: eb('attemptCount', '+', 1),
      codeHash: sql`nullif(code_hash, ${hashCode(email, code)})`,
    }))
    .where('email', '=', email)
    .where('codeHash', 'is not', null)
    .where('expiresAt', '>', now)
    .where('attemptCount', '<', MAX_ATTEMPTS)
    .returning('codeHash')
    .executeTakeFirst();
  return row?.codeHash === null;
}

export async function deleteCode(db: Database, email: string): Promise<void> {
  await db.deleteFrom('signInCodes').where('email', '=', email).execute();
}

export async function deleteExpiredCodes(db: Database, now: Instant): Promise<void> {
  await db
    .deleteFrom('signInCodes')
    .where('windowStartedAt', '<', addMilliseconds(now, -DAY_MS))
    .execute();
}

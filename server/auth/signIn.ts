import type { SignInResponse } from '../../domain/api/account';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { sendMailNow } from '../mail/sendMailNow';
import { resolveMembership } from '../team/joinStudio';
import {
  CODE_LIFETIME_MINUTES,
  consumeCode,
  MAX_CODES_PER_HOUR,
  releaseCodeQuota,
  reserveCodeQuota,
  saveCode,
} from './codeRepository';
import { createSignInCode } from './secrets';
import { issueToken } from './tokenRepository';
import { upsertUser } from './userRepository';

/** Never reads the users table, so the response cannot reveal whether an account exists. */
export async function sendSignInCode(
  { db, mailer, getNow }: ServerContext,
  email: string,
): Promise<void> {
  if (!(await reserveCodeQuota(db, email, getNow()))) {
    throw new HttpError(
      429,
      'too_many_codes',
      `At most ${MAX_CODES_PER_HOUR} codes are sent to an address per hour.`,
    );
  }
  const code = createSignInCode();
  const message = {
    to: email,
    subject: `${code} is your Stamproll sign-in code`,
    text: [
      `Enter ${code} in the Stamproll app to sign in. It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
      'If you did not ask for a code, you can ignore this message.',
    ].join('\n\n'),
  };
  await sendMailNow(mailer, message, () => releaseCodeQuota(db, email));
  // Saved after sending, so that a mail outage leaves the previous code valid.
  await saveCode(db, email, code, getNow());
}

export async function verifySignInCode(
  context: ServerContext,
  email: string,
  code: string,
): Promise<SignInResponse> {
  const { db } = context;
  const now = context.getNow();
  if (!(await consumeCode(db, email, code, now))) {
    throw new HttpError(
      401,
      'wrong_code',
      'The code is wrong, expired, already used or over its attempt limit.',
    );
  }
  const userId = await upsertUser(db, email, now);
  const membership = await resolveMembership(context, { userId, email });
  return { token: await issueToken(db, userId, now), account: { userId, email, membership } };
}

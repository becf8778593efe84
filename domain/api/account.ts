import { z } from 'zod';
import type { Role } from '../records';
import { emailSchema } from '../schemas/fields';

export const SIGN_IN_CODE_LENGTH = 6;

/** Names the studio whose data the phone holds, so that its queue never reaches another studio. */
export const STUDIO_HEADER = 'x-studio-id';

export const signInStartSchema = z.object({ email: emailSchema });

export const signInVerifySchema = z.object({
  email: emailSchema,
  code: z.string('code').trim().length(SIGN_IN_CODE_LENGTH, 'code').regex(/^\d+$/, 'code'),
});

export interface Membership {
  studioId: string;
  role: Role;
}

export interface Account {
  userId: string;
  email: string;
  membership: Membership | null;
}

export interface SignInResponse {
  token: string;
  account: Account;
}

export interface ErrorResponse {
  code: string;
  message: string;
}

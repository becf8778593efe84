import { z } from 'zod';
import { signInStartSchema, signInVerifySchema } from '../../domain/api/account';
import type { ServerContext } from '../context';
import type { Server } from '../http/server';
import { getAccount, getBearerToken } from './access';
import { closeAccount } from './closeAccount';
import { sendSignInCode, verifySignInCode } from './signIn';
import { revokeToken, revokeUserTokens } from './tokenRepository';

const SIGN_IN_CONFIG = {
  access: 'public',
  rateLimit: { max: 120, timeWindow: '1 minute' },
} as const;

export function registerAuthRoutes(server: Server, context: ServerContext): void {
  server.post(
    '/auth/email/start',
    {
      config: SIGN_IN_CONFIG,
      schema: { summary: 'E-mail a sign-in code.', body: signInStartSchema },
    },
    async (request, reply) => {
      await sendSignInCode(context, request.body.email);
      return reply.status(204).send();
    },
  );

  server.post(
    '/auth/email/verify',
    {
      config: SIGN_IN_CONFIG,
      schema: { summary: 'Exchange a sign-in code for a bearer token.', body: signInVerifySchema },
    },
    (request) => verifySignInCode(context, request.body.email, request.body.code),
  );

  server.get(
    '/me',
    {
      config: { access: 'user' },
      schema: { summary: 'Get the account, its studio and its role.' },
    },
    getAccount,
  );

  server.delete(
    '/me',
    {
      config: { access: 'user' },
      schema: { summary: 'Close the account. An owner must delete their studio first.' },
    },
    async (request, reply) => {
      await closeAccount(context, getAccount(request));
      return reply.status(204).send();
    },
  );

  server.post(
    '/auth/sign-out',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Revoke this token, or all tokens of the account.',
        body: z.object({ allDevices: z.boolean().optional() }),
      },
    },
    async (request, reply) => {
      if (request.body.allDevices) await revokeUserTokens(context.db, getAccount(request).userId);
      else await revokeToken(context.db, getBearerToken(request));
      return reply.status(204).send();
    },
  );
}

import type { FastifyRequest } from 'fastify';
import { STUDIO_HEADER, type Account } from '../../domain/api/account';
import type { Author } from '../../domain/writes/context';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import type { Server } from '../http/server';
import { findAccountByToken } from './tokenRepository';

/** "user" is anyone signed in; "staff" is an active owner or assistant of a studio. */
type Access = 'public' | 'user' | 'staff' | 'owner';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. Defaults to "owner". */
    access?: Access;
  }
  interface FastifyRequest {
    account: Account | null;
  }
}

export function createNoStudioError(): HttpError {
  return new HttpError(403, 'no_studio', 'The account is not active staff of this studio.');
}

export function getBearerToken(request: FastifyRequest): string {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export function getAccount(request: FastifyRequest): Account {
  if (!request.account) {
    throw new HttpError(401, 'unauthorized', 'The bearer token is missing, unknown or expired.');
  }
  return request.account;
}

export function getAuthor(request: FastifyRequest): Author {
  const { userId, membership } = getAccount(request);
  const expectedStudioId = request.headers[STUDIO_HEADER] ?? membership?.studioId;
  if (!membership || membership.studioId !== expectedStudioId) throw createNoStudioError();
  return { userId, ...membership };
}

/** Checks each route's `access` before its body is read. */
export function registerAccessControl(server: Server, { db, getNow }: ServerContext): void {
  server.decorateRequest('account', null);
  server.addHook('onRequest', async (request, reply) => {
    const access = request.routeOptions.config.access ?? 'owner';
    if (access === 'public' || request.is404) return;

    reply.header('cache-control', 'no-store');
    request.account = await findAccountByToken(db, getBearerToken(request), getNow());
    getAccount(request);
    if (access === 'user') return;

    const { role } = getAuthor(request);
    if (access === 'owner' && role !== 'owner') {
      throw new HttpError(403, 'forbidden', 'This route requires the role "owner".');
    }
  });
}

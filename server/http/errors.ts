import type { FastifyError } from 'fastify';
import type { ErrorResponse } from '../../domain/api/account';
import { REFUSAL_STATUSES, RefusalError } from '../../domain/writes/refusal';
import { isConnectionError } from '../db/database';
import type { Server } from './server';

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

const CLIENT_ERROR_CODES: Record<number, string> = { 413: 'too_large', 429: 'rate_limited' };

export function toHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof RefusalError) {
    return new HttpError(REFUSAL_STATUSES[error.code], error.code, error.message);
  }
  const status = error.statusCode ?? 500;
  if (status < 500) {
    return new HttpError(status, CLIENT_ERROR_CODES[status] ?? 'invalid', error.message);
  }
  if (isConnectionError(error)) {
    return new HttpError(503, 'database_unavailable', 'The database is unreachable.');
  }
  return new HttpError(500, 'internal', 'The request failed on the server.');
}

export function registerErrorHandlers(server: Server): void {
  server.setErrorHandler<FastifyError>((error, request, reply) => {
    const { status, code, message } = toHttpError(error);
    if (status >= 500) request.log.error({ err: error }, message);
    return reply.status(status).send({ code, message } satisfies ErrorResponse);
  });
  server.setNotFoundHandler(() => {
    throw new HttpError(404, 'not_found', 'No route matches this method and path.');
  });
}

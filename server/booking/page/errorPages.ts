import type { FastifyError } from 'fastify';
import { toHttpError } from '../../http/errors';
import type { Server } from '../../http/server';
import { BOOKING_PATH_PREFIX } from '../paths';
import { bookingFormSchema } from '../requests';
import { MESSAGES } from './messages';
import type { Page } from './page';
import { sendPage } from './sendPage';

const NOT_FOUND_PAGE: Page = { status: 404, message: MESSAGES.not_found };

/** Needs no database. A failed booking gets its form back with the submitted values. */
function createFailurePage(status: number, body: unknown): Page {
  const message = status === 429 ? MESSAGES.rate_limited : MESSAGES.failed;
  const values = bookingFormSchema.safeParse(body).data;
  if (!values) return { status, message };
  return { status, message, messageAction: 'book', form: { values, errors: {} } };
}

/** Answers the errors of this scope with a page instead of JSON. */
export async function registerErrorPages(server: Server): Promise<void> {
  server.setErrorHandler<FastifyError>((error, request, reply) => {
    const { status, message } = toHttpError(error);
    if (status >= 500) request.log.error({ err: error }, message);
    const hasInvalidUrl = error.validation !== undefined && error.validationContext !== 'body';
    const isNotFound = status === 404 || hasInvalidUrl;
    return sendPage(reply, isNotFound ? NOT_FOUND_PAGE : createFailurePage(status, request.body));
  });
  await server.register(
    async (scope) => {
      scope.setNotFoundHandler((_request, reply) => sendPage(reply, NOT_FOUND_PAGE));
    },
    { prefix: BOOKING_PATH_PREFIX },
  );
}

import formBody from '@fastify/formbody';
import { z } from 'zod';
import { clientSchema } from '../../../domain/api/booking';
import { idSchema } from '../../../domain/schemas/fields';
import type { ServerContext } from '../../context';
import type { Server } from '../../http/server';
import { findBookingKey } from '../cancelTokenRepository';
import { bookOnline, cancelOnline } from '../commands';
import { getStudioBySlug } from '../offers';
import { getBookingPath, getCancelPath } from '../paths';
import {
  bookingFormSchema,
  pageQuerySchema,
  PUBLIC_READ_OPTIONS,
  PUBLIC_WRITE_OPTIONS,
  slugParamsSchema,
} from '../requests';
import {
  loadCancelPage,
  loadListPage,
  loadRefusalPage,
  loadSessionPage,
  loadStatusPage,
  validateForm,
} from './bookingPages';
import { registerErrorPages } from './errorPages';
import { registerFontRoute } from './fonts';
import { EMPTY_FORM } from './page';
import { sendPage } from './sendPage';

const recordParamsSchema = slugParamsSchema.extend({ id: idSchema });
const tokenParamsSchema = z.object({ token: z.string().regex(/^[\w-]+$/) });

function registerSessionRoutes(server: Server, context: ServerContext): void {
  server.get(
    '/book/:slug',
    {
      ...PUBLIC_READ_OPTIONS,
      schema: {
        summary: 'Show the booking page.',
        params: slugParamsSchema,
        querystring: pageQuerySchema,
      },
    },
    async ({ params, query }, reply) => {
      const studio = await getStudioBySlug(context, params.slug);
      return sendPage(reply, await loadListPage(context, studio, query.page));
    },
  );

  server.get(
    '/book/:slug/sessions/:id',
    {
      ...PUBLIC_READ_OPTIONS,
      schema: { summary: 'Show the booking form of one session.', params: recordParamsSchema },
    },
    async ({ params }, reply) => {
      const studio = await getStudioBySlug(context, params.slug);
      return sendPage(reply, await loadSessionPage(context, studio, params.id, EMPTY_FORM));
    },
  );

  server.post(
    '/book/:slug/sessions/:id',
    {
      ...PUBLIC_WRITE_OPTIONS,
      schema: {
        summary: 'Submit the booking form, and redirect to the booking.',
        params: recordParamsSchema,
        body: bookingFormSchema,
      },
    },
    async ({ params: { slug, id: sessionId }, body: values }, reply) => {
      const studio = await getStudioBySlug(context, slug);
      const client = clientSchema.safeParse(values).data;
      if (!client) {
        const page = await loadSessionPage(context, studio, sessionId, validateForm(values));
        return sendPage(reply, { status: 400, ...page });
      }
      const outcome = await bookOnline(context, studio.id, { ...client, sessionId });
      if (outcome.status === 'refused') {
        const refusal = { sessionId, code: outcome.code, values };
        return sendPage(reply, await loadRefusalPage(context, studio, refusal));
      }
      return reply.redirect(getBookingPath(slug, outcome.booking.id), 303);
    },
  );

  server.get(
    '/book/:slug/bookings/:id',
    {
      ...PUBLIC_READ_OPTIONS,
      schema: { summary: 'Show the state of a booking.', params: recordParamsSchema },
    },
    async ({ params }, reply) => {
      const studio = await getStudioBySlug(context, params.slug);
      return sendPage(reply, await loadStatusPage(context, studio, params.id));
    },
  );
}

function registerCancelRoutes(server: Server, context: ServerContext): void {
  server.get(
    '/cancel/:token',
    {
      ...PUBLIC_READ_OPTIONS,
      schema: { summary: 'Ask whether to cancel a booking.', params: tokenParamsSchema },
    },
    async ({ params }, reply) => sendPage(reply, await loadCancelPage(context, params.token)),
  );

  server.post(
    '/cancel/:token',
    {
      ...PUBLIC_WRITE_OPTIONS,
      schema: { summary: 'Cancel a booking before its session starts.', params: tokenParamsSchema },
    },
    async ({ params }, reply) => {
      const key = await findBookingKey(context.db, params.token);
      if (key) await cancelOnline(context, key);
      return reply.redirect(getCancelPath(params.token), 303);
    },
  );
}

export async function registerBookingPageRoutes(
  server: Server,
  context: ServerContext,
): Promise<void> {
  await server.register(formBody);
  await registerErrorPages(server);
  registerSessionRoutes(server, context);
  registerCancelRoutes(server, context);
  registerFontRoute(server);
}

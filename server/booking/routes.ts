import pick from 'lodash/pick';
import {
  bookingRequestSchema,
  PUBLIC_SESSION_FIELDS,
  type BookingOverview,
  type PublicSessionsResponse,
  type SlugAvailability,
} from '../../domain/api/booking';
import { getAuthor } from '../auth/access';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import type { Server } from '../http/server';
import { countPublishedSessions, findStudioBySlug } from './bookingRepository';
import { bookOnline, REFUSALS } from './commands';
import { getStudioBySlug, loadOfferPage } from './offers';
import { BOOKING_PATH_PREFIX } from './paths';
import {
  pageQuerySchema,
  PUBLIC_READ_OPTIONS,
  PUBLIC_WRITE_OPTIONS,
  slugParamsSchema,
} from './requests';

export function registerBookingRoutes(server: Server, context: ServerContext): void {
  const { db, settings, getNow } = context;

  server.get(
    '/public/:slug/sessions',
    {
      ...PUBLIC_READ_OPTIONS,
      schema: {
        summary: 'List the sessions that are open for online booking, with their free places.',
        params: slugParamsSchema,
        querystring: pageQuerySchema,
      },
    },
    async ({ params, query }): Promise<PublicSessionsResponse> => {
      const studio = await getStudioBySlug(context, params.slug);
      const { offers, nextPage } = await loadOfferPage(context, studio, query.page);
      const sessions = offers
        .filter(({ closedReason }) => closedReason === null)
        .map(({ session, freePlaces }) => ({
          ...pick(session, PUBLIC_SESSION_FIELDS),
          freePlaces,
        }));
      return { sessions, nextPage };
    },
  );

  server.post(
    '/public/:slug/bookings',
    {
      ...PUBLIC_WRITE_OPTIONS,
      schema: {
        summary: 'Book a place. The same name and email again give the same booking.',
        params: slugParamsSchema,
        body: bookingRequestSchema,
      },
    },
    async ({ params, body }, reply) => {
      const studio = await getStudioBySlug(context, params.slug);
      const outcome = await bookOnline(context, studio.id, body);
      if (outcome.status === 'refused') {
        const { status, message } = REFUSALS[outcome.code];
        throw new HttpError(status, outcome.code, message);
      }
      return reply.status(201).send(pick(outcome.booking, ['id', 'sessionId', 'status']));
    },
  );

  server.get(
    '/booking/overview',
    {
      config: { access: 'owner' },
      schema: { summary: 'Get the booking link’s prefix and the number of published sessions.' },
    },
    async (request): Promise<BookingOverview> => ({
      linkPrefix: settings.publicUrl + BOOKING_PATH_PREFIX,
      publishedCount: await countPublishedSessions(db, getAuthor(request).studioId, getNow()),
    }),
  );

  server.get(
    '/booking/slugs/:slug',
    {
      config: { access: 'owner' },
      schema: { summary: 'Check whether the studio may use a slug.', params: slugParamsSchema },
    },
    async (request): Promise<SlugAvailability> => {
      const studio = await findStudioBySlug(db, request.params.slug);
      return { isAvailable: !studio || studio.id === getAuthor(request).studioId };
    },
  );
}

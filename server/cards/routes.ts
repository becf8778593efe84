import { z } from 'zod';
import {
  activityQuerySchema,
  extensionQuerySchema,
  extensionRequestSchema,
  finishedCardsQuerySchema,
} from '../../domain/api/cards';
import type { RecordsResponse } from '../../domain/api/sync';
import { filterReadableRecords } from '../../domain/permissions';
import { RefusalError } from '../../domain/writes/refusal';
import { getAuthor } from '../auth/access';
import type { ServerContext } from '../context';
import { idParamsSchema } from '../http/params';
import type { Server } from '../http/server';
import { readStudio } from '../studios/readStudio';
import { listActivity, listFinishedCards, loadCardRecords } from './cardRepository';
import { extendCards, previewExtension } from './extendCards';

export function registerCardRoutes(server: Server, context: ServerContext): void {
  const { db, getNow } = context;

  server.get(
    '/cards/:id',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Get one stamp card with its sale and a page of its events.',
        params: idParamsSchema,
        querystring: z.object({
          lastSequence: z.coerce.number().pipe(z.int32().min(1)).optional(),
        }),
      },
    },
    async (request): Promise<RecordsResponse> => {
      const reader = getAuthor(request);
      const { params, query } = request;
      const records = await loadCardRecords(db, reader.studioId, params.id, query.lastSequence);
      return { records: filterReadableRecords(reader, records) };
    },
  );

  server.get(
    '/cards/finished',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'List a page of the used-up, expired and voided cards of a member or template.',
        querystring: finishedCardsQuerySchema,
      },
    },
    (request) => {
      const { role, studioId } = getAuthor(request);
      // An assistant reads cards only through a member's profile.
      if (role !== 'owner' && !request.query.memberId) throw new RefusalError('forbidden');
      return listFinishedCards(db, studioId, request.query, getNow());
    },
  );

  server.get(
    '/cards/activity',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'List a page of the events of all stamp cards, latest first.',
        querystring: activityQuerySchema,
      },
    },
    (request) => listActivity(db, getAuthor(request).studioId, request.query),
  );

  server.get(
    '/cards/extension',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Preview which stamp cards an extension would change.',
        querystring: extensionQuerySchema,
      },
    },
    (request) =>
      readStudio(context, getAuthor(request).studioId, (read) =>
        previewExtension(read, request.query),
      ),
  );

  server.post(
    '/cards/extension',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Extend the expiry of all stamp cards in use, at most once per request id.',
        body: extensionRequestSchema,
      },
    },
    (request) => extendCards(context, getAuthor(request), request.body),
  );
}

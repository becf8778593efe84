import { z } from 'zod';
import { MAX_BATCH_SIZE, type RecordsResponse } from '../../domain/api/sync';
import { filterReadableRecords } from '../../domain/permissions';
import { idSchema, instantSchema } from '../../domain/schemas/fields';
import { getAuthor } from '../auth/access';
import type { ServerContext } from '../context';
import { readConsistently } from '../db/database';
import { idParamsSchema } from '../http/params';
import type { Server } from '../http/server';
import { pullChanges } from './pull';
import { pushWrites } from './push';
import { loadSessionRecords } from './snapshotRepository';

const pushSchema = z.object({
  sentAt: instantSchema,
  writes: z.array(z.looseObject({ id: idSchema })).max(MAX_BATCH_SIZE),
});

export function registerSyncRoutes(server: Server, context: ServerContext): void {
  const config = { access: 'staff' } as const;

  server.get(
    '/sync',
    {
      config,
      schema: {
        summary: 'Get a snapshot, or the changes since a cursor.',
        querystring: z.object({ since: z.string().max(100).optional() }),
      },
    },
    (request) => pullChanges(context, getAuthor(request), request.query.since),
  );

  server.post(
    '/sync/writes',
    {
      config,
      schema: { summary: 'Apply queued writes in order, each at most once.', body: pushSchema },
    },
    (request) => pushWrites(context, getAuthor(request), request.body),
  );

  server.get(
    '/sync/sessions/:id',
    {
      config,
      schema: {
        summary: 'Get one session with its roster and cards.',
        params: idParamsSchema,
      },
    },
    async (request): Promise<RecordsResponse> => {
      const reader = getAuthor(request);
      const records = await readConsistently(context.db, (trx) =>
        loadSessionRecords(trx, reader.studioId, request.params.id),
      );
      return { records: filterReadableRecords(reader, records) };
    },
  );
}

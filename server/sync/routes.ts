import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { MAX_BATCH_SIZE, type RecordsResponse } from '../../domain/api/sync';
import { filterReadableRecords } from '../../domain/permissions';
import type { RecordLists } from '../../domain/records';
import { idSchema, instantSchema, localDateSchema } from '../../domain/schemas/fields';
import { countDaysBetween } from '../../domain/time';
import { getAuthor } from '../auth/access';
import type { ServerContext } from '../context';
import { readConsistently, type Database } from '../db/database';
import type { Server } from '../http/server';
import { pullChanges } from './pull';
import { pushWrites } from './push';
import {
  getStudioTimeZone,
  loadRosters,
  loadSessionRecords,
  matchDateRange,
} from './snapshotRepository';

const MAX_DIARY_DAYS = 42;

const pushSchema = z.object({
  sentAt: instantSchema,
  writes: z.array(z.looseObject({ id: idSchema })).max(MAX_BATCH_SIZE),
});

const diaryRangeSchema = z
  .object({ from: localDateSchema, to: localDateSchema })
  .refine(
    ({ from, to }) => from <= to && countDaysBetween(from, to) < MAX_DIARY_DAYS,
    `from and to must span 1 to ${MAX_DIARY_DAYS} days`,
  );

export function registerSyncRoutes(server: Server, context: ServerContext): void {
  const config = { access: 'staff' } as const;

  async function readRecords(
    request: FastifyRequest,
    load: (trx: Database, studioId: string) => Promise<RecordLists>,
  ): Promise<RecordsResponse> {
    const reader = getAuthor(request);
    const records = await readConsistently(context.db, (trx) => load(trx, reader.studioId));
    return { records: filterReadableRecords(reader, records) };
  }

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
    '/sync/diary',
    {
      config,
      schema: {
        summary: 'Get the sessions of a date range with their rosters.',
        querystring: diaryRangeSchema,
      },
    },
    (request) =>
      readRecords(request, async (trx, studioId) => {
        const timeZone = await getStudioTimeZone(trx, studioId);
        return loadRosters(trx, studioId, matchDateRange('starts_at', request.query, timeZone));
      }),
  );

  server.get(
    '/sync/sessions/:id',
    {
      config,
      schema: {
        summary: 'Get one session with its roster and cards.',
        params: z.object({ id: idSchema }),
      },
    },
    (request) =>
      readRecords(request, (trx, studioId) => loadSessionRecords(trx, studioId, request.params.id)),
  );
}

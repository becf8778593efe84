import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import {
  createPeriodSchema,
  MAX_PERIOD_YEARS,
  type LapsedMembersResponse,
} from '../../domain/api/insights';
import { cursorSchema } from '../../domain/api/paging';
import type { RecordsResponse } from '../../domain/api/sync';
import { localDateSchema } from '../../domain/schemas/fields';
import { getAuthor } from '../auth/access';
import type { ServerContext } from '../context';
import { loadRecords } from '../db/loadRecords';
import type { Server } from '../http/server';
import { readStudio, type StudioRead } from '../studios/readStudio';
import { matchDateRange } from '../sync/snapshotRepository';
import { loadClassHistoryPage } from './classHistoryRepository';
import { listLapsedMembers } from './lapsedMemberRepository';
import { buildReport } from './report';
import { disableJit } from './reportRepository';

const periodSchema = createPeriodSchema({
  reversed: 'must not be earlier than from',
  tooLong: `must be less than ${MAX_PERIOD_YEARS} years after from`,
});

export function registerInsightsRoutes(server: Server, context: ServerContext): void {
  const config = { access: 'owner' } as const;

  function readReport<T>(
    request: FastifyRequest,
    run: (read: StudioRead) => Promise<T>,
  ): Promise<T> {
    return readStudio(context, getAuthor(request).studioId, async (read) => {
      await disableJit(read.trx);
      return run(read);
    });
  }

  server.get(
    '/insights',
    {
      config,
      schema: {
        summary: 'Get the figures of a period and of the period before it.',
        querystring: periodSchema,
      },
    },
    (request) => readReport(request, (read) => buildReport(read, request.query)),
  );

  server.get(
    '/insights/sessions',
    {
      config,
      schema: {
        summary: 'Get a page of the sessions held in a period, with attendance and takings.',
        querystring: periodSchema.safeExtend({ cursor: cursorSchema.optional() }),
      },
    },
    (request) => {
      const { cursor, ...range } = request.query;
      return readReport(request, (read) => loadClassHistoryPage(read, range, cursor));
    },
  );

  server.get(
    '/insights/payments',
    {
      config,
      schema: {
        summary: 'Get the payments taken on one day.',
        querystring: z.object({ date: localDateSchema }),
      },
    },
    (request): Promise<RecordsResponse> =>
      readReport(request, async ({ trx, studio }) => {
        const { date } = request.query;
        const takenOnDate = matchDateRange('created_at', { from: date, to: date }, studio.timeZone);
        return { records: await loadRecords(trx, studio.id, [['payments', takenOnDate]]) };
      }),
  );

  server.get(
    '/insights/lapsed-members',
    { config, schema: { summary: 'List the regulars who have stopped coming.' } },
    async (request): Promise<LapsedMembersResponse> => ({
      members: await readReport(request, listLapsedMembers),
    }),
  );
}

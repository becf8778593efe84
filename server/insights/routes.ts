import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import {
  createPeriodSchema,
  MAX_PERIOD_YEARS,
  type LapsedMembersResponse,
} from '../../domain/api/insights';
import type { RecordsResponse } from '../../domain/api/sync';
import { localDateSchema } from '../../domain/schemas/fields';
import { getAuthor } from '../auth/access';
import type { ServerContext } from '../context';
import { readConsistently } from '../db/database';
import { loadRecords } from '../db/loadRecords';
import type { Server } from '../http/server';
import { matchDateRange } from '../sync/snapshotRepository';
import { historyCursorSchema, loadHistoryPage } from './classHistoryRepository';
import { listLapsedMembers } from './lapsedMemberRepository';
import { buildReport } from './report';
import { createReportScope, type ReportScope } from './reportScope';

const periodSchema = createPeriodSchema({
  reversed: 'must not be earlier than from',
  tooLong: `must be less than ${MAX_PERIOD_YEARS} years after from`,
});

export function registerInsightsRoutes(server: Server, { db, getNow }: ServerContext): void {
  const config = { access: 'owner' } as const;

  function readStudio<T>(
    request: FastifyRequest,
    read: (scope: ReportScope) => Promise<T>,
  ): Promise<T> {
    const { studioId } = getAuthor(request);
    return readConsistently(db, async (trx) =>
      read(await createReportScope(trx, studioId, getNow())),
    );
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
    (request) => readStudio(request, (scope) => buildReport(scope, request.query)),
  );

  server.get(
    '/insights/sessions',
    {
      config,
      schema: {
        summary: 'Get a page of the sessions held in a period, with attendance and takings.',
        querystring: periodSchema.safeExtend({ cursor: historyCursorSchema.optional() }),
      },
    },
    (request) => {
      const { cursor, ...range } = request.query;
      return readStudio(request, (scope) => loadHistoryPage(scope, range, cursor));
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
      readStudio(request, async ({ trx, studioId, timeZone }) => {
        const { date } = request.query;
        const takenOnDate = matchDateRange('created_at', { from: date, to: date }, timeZone);
        return { records: await loadRecords(trx, studioId, [['payments', takenOnDate]]) };
      }),
  );

  server.get(
    '/insights/lapsed-members',
    { config, schema: { summary: 'List the regulars who have stopped coming.' } },
    async (request): Promise<LapsedMembersResponse> => ({
      members: await readStudio(request, listLapsedMembers),
    }),
  );
}

import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { localDateSchema } from '../../domain/schemas/fields';
import { getAuthor } from '../auth/access';
import type { ServerContext } from '../context';
import { loadRecords, matchAny } from '../db/loadRecords';
import { HttpError } from '../http/errors';
import { idParamsSchema } from '../http/params';
import type { Server } from '../http/server';
import { loadStudio } from '../studios/readStudio';
import {
  generateAttendanceCsv,
  generateCardsCsv,
  generateMembersCsv,
  generatePaymentsCsv,
} from './csvExports';
import type { ExportContext } from './exportContext';
import { generateMemberJson, generateStudioJson } from './jsonExports';
import { streamQueries } from './streamQueries';

const CSV_TYPE = 'text/csv; charset=utf-8';
const JSON_TYPE = 'application/json; charset=utf-8';

/** Each download holds a database connection, so both their number and their stalls are limited. */
const MAX_CONCURRENT_EXPORTS = 4;
const STALL_TIMEOUT_MS = 60_000;

const WHOLE_EXPORTS = [
  ['members', 'Export members as CSV.', CSV_TYPE, generateMembersCsv],
  ['attendance', 'Export attendance as CSV.', CSV_TYPE, generateAttendanceCsv],
  ['cards', 'Export stamp cards with their events as CSV.', CSV_TYPE, generateCardsCsv],
  ['studio', 'Export all records as JSON.', JSON_TYPE, generateStudioJson],
] as const;

const paymentRangeSchema = z
  .object({ from: localDateSchema.optional(), to: localDateSchema.optional() })
  .refine(
    ({ from, to }) => (from && to ? from <= to : from === to),
    'from and to must be given together, in order',
  );

export function registerExportRoutes(server: Server, { db, getNow }: ServerContext): void {
  const config = { access: 'owner' } as const;
  let activeCount = 0;

  async function sendExport(
    request: FastifyRequest,
    reply: FastifyReply,
    contentType: string,
    generateText: (context: ExportContext) => AsyncGenerator<string>,
  ) {
    const studio = await loadStudio(db, getAuthor(request).studioId);
    if (activeCount >= MAX_CONCURRENT_EXPORTS) {
      throw new HttpError(
        429,
        'rate_limited',
        `${MAX_CONCURRENT_EXPORTS} exports are already running.`,
      );
    }
    const stream = streamQueries(db, (readPages) =>
      generateText({ readPages, studio, now: getNow() }),
    );
    activeCount += 1;
    stream.once('close', () => (activeCount -= 1));
    reply.raw.setTimeout(STALL_TIMEOUT_MS);
    return reply.type(contentType).send(stream);
  }

  for (const [name, summary, contentType, generateText] of WHOLE_EXPORTS) {
    server.get(`/exports/${name}`, { config, schema: { summary } }, (request, reply) =>
      sendExport(request, reply, contentType, generateText),
    );
  }

  server.get(
    '/exports/payments',
    {
      config,
      schema: {
        summary: 'Export all payments, or those of a date range, as CSV.',
        querystring: paymentRangeSchema,
      },
    },
    (request, reply) => {
      const { from, to } = request.query;
      return sendExport(request, reply, CSV_TYPE, (context) =>
        generatePaymentsCsv(context, from && to ? { from, to } : undefined),
      );
    },
  );

  server.get(
    '/exports/members/:id',
    {
      config,
      schema: {
        summary: "Export one member's records as JSON.",
        params: idParamsSchema,
      },
    },
    async (request, reply) => {
      const memberId = request.params.id;
      const { members } = await loadRecords(db, getAuthor(request).studioId, [
        ['members', matchAny('id', [memberId])],
      ]);
      if (!members?.length) {
        throw new HttpError(404, 'member_deleted', 'The studio has no member with this id.');
      }
      return sendExport(request, reply, JSON_TYPE, (context) =>
        generateMemberJson(context, memberId),
      );
    },
  );
}

import {
  deletionQuerySchema,
  historyQuerySchema,
  mergeRequestSchema,
} from '../../domain/api/members';
import type { RecordsResponse } from '../../domain/api/sync';
import { HISTORY_KINDS } from '../../domain/memberHistory';
import { getAuthor } from '../auth/access';
import type { ServerContext } from '../context';
import { readConsistently } from '../db/database';
import { idParamsSchema } from '../http/params';
import type { Server } from '../http/server';
import { changeStudio } from '../sync/changeStudio';
import { loadDuesLedger, loadHistoryPage } from './historyRepository';
import { executeDeletion, executeMerge, previewDeletion, previewMerge } from './memberCommands';

function registerHistoryRoutes(server: Server, { db }: ServerContext): void {
  for (const kind of HISTORY_KINDS) {
    server.get(
      `/members/:id/${kind}`,
      {
        config: { access: 'staff' },
        schema: {
          summary: `Get a page of a member's ${kind}, newest first.`,
          params: idParamsSchema,
          querystring: historyQuerySchema,
        },
      },
      (request) => {
        const { studioId } = getAuthor(request);
        const query = { studioId, memberId: request.params.id, kind, before: request.query.before };
        return readConsistently(db, (trx) => loadHistoryPage(trx, query));
      },
    );
  }

  server.get(
    '/members/:id/dues',
    {
      config: { access: 'owner' },
      schema: { summary: 'Get all dues and settlements of a member.', params: idParamsSchema },
    },
    async (request): Promise<RecordsResponse> => ({
      records: await loadDuesLedger(db, getAuthor(request).studioId, request.params.id),
    }),
  );
}

function registerDeletionRoutes(server: Server, context: ServerContext): void {
  server.get(
    '/members/:id/deletion-preview',
    {
      config: { access: 'owner' },
      schema: { summary: 'Get what deleting a member would remove.', params: idParamsSchema },
    },
    (request) =>
      readConsistently(context.db, (trx) =>
        previewDeletion(trx, getAuthor(request).studioId, request.params.id),
      ),
  );

  server.delete(
    '/members/:id',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Delete a member and every record of theirs.',
        params: idParamsSchema,
        querystring: deletionQuerySchema,
      },
    },
    async (request, reply) => {
      const author = getAuthor(request);
      await changeStudio(context, author.studioId, (change) =>
        executeDeletion(change, author, request.params.id, request.query.seenTotalReceived),
      );
      return reply.status(204).send();
    },
  );
}

function registerMergeRoutes(server: Server, context: ServerContext): void {
  server.get(
    '/members/merge-preview',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Get the result of merging two members, without saving it.',
        querystring: mergeRequestSchema,
      },
    },
    (request) =>
      readConsistently(context.db, (trx) =>
        previewMerge(trx, getAuthor(request), request.query, context.getNow()),
      ),
  );

  server.post(
    '/members/merge',
    {
      config: { access: 'owner' },
      schema: { summary: 'Merge one member into another.', body: mergeRequestSchema },
    },
    async (request, reply) => {
      const author = getAuthor(request);
      await changeStudio(context, author.studioId, (change) =>
        executeMerge(change, author, request.body),
      );
      return reply.status(204).send();
    },
  );
}

export function registerMemberRoutes(server: Server, context: ServerContext): void {
  registerHistoryRoutes(server, context);
  registerDeletionRoutes(server, context);
  registerMergeRoutes(server, context);
}

import { z } from 'zod';
import { importOptionsSchema, MAX_IMPORT_BYTES } from '../../domain/api/imports';
import { getAuthor } from '../auth/access';
import type { ServerContext } from '../context';
import type { Server } from '../http/server';
import { commitImport, previewImport } from './importMembers';

const FILE_TYPE = 'application/octet-stream';

function createRouteOptions(summary: string) {
  const body = z.custom<Buffer>((value) => Buffer.isBuffer(value), `must be sent as ${FILE_TYPE}`);
  return {
    bodyLimit: MAX_IMPORT_BYTES,
    config: { access: 'owner', rateLimit: { max: 600, timeWindow: '1 minute' } } as const,
    schema: { summary, consumes: [FILE_TYPE], querystring: importOptionsSchema, body },
  };
}

export function registerImportRoutes(server: Server, context: ServerContext): void {
  server.addContentTypeParser(FILE_TYPE, { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  server.post(
    '/imports/preview',
    createRouteOptions('Read a member list and report what importing it would do.'),
    (request) => previewImport(context, getAuthor(request), request.body, request.query),
  );

  server.post(
    '/imports',
    createRouteOptions('Import a member list in one transaction.'),
    (request) => commitImport(context, getAuthor(request), request.body, request.query),
  );
}

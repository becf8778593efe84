import { studioDetailsSchema } from '../../domain/schemas/studio';
import { getAccount } from '../auth/access';
import type { ServerContext } from '../context';
import type { Server } from '../http/server';
import { createStudio } from './createStudio';

export function registerStudioRoutes(server: Server, context: ServerContext): void {
  server.post(
    '/studios',
    {
      config: { access: 'user' },
      schema: { summary: 'Create an empty studio owned by the caller.', body: studioDetailsSchema },
    },
    async (request, reply) =>
      reply.status(201).send(await createStudio(context, getAccount(request), request.body)),
  );
}

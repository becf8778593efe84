import { z } from 'zod';
import { nameSchema } from '../../domain/schemas/fields';
import { studioDetailsSchema } from '../../domain/schemas/studio';
import { getAccount, getAuthor } from '../auth/access';
import type { ServerContext } from '../context';
import type { Server } from '../http/server';
import { createStudio } from './createStudio';
import { deleteStudio } from './deleteStudio';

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

  server.post(
    '/studios/delete',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Delete the studio and all its data, confirmed by its name.',
        body: z.object({ name: nameSchema }),
      },
    },
    async (request, reply) => {
      await deleteStudio(context, request.log, getAuthor(request).studioId, request.body.name);
      return reply.status(204).send();
    },
  );
}

import { z } from 'zod';
import { emailSchema } from '../../domain/schemas/fields';
import { getAuthor } from '../auth/access';
import type { ServerContext } from '../context';
import type { Server } from '../http/server';
import { inviteAssistant } from './invitations';

export function registerTeamRoutes(server: Server, context: ServerContext): void {
  server.post(
    '/team/invite',
    {
      config: { access: 'owner' },
      schema: { summary: 'Invite an assistant.', body: z.object({ email: emailSchema }) },
    },
    (request) => inviteAssistant(context, getAuthor(request).studioId, request.body.email),
  );
}

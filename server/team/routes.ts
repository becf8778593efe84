import { z } from 'zod';
import {
  invitationSchema,
  staffRenameSchema,
  type InvitationsResponse,
} from '../../domain/api/team';
import { idSchema } from '../../domain/schemas/fields';
import { getAccount, getAuthor } from '../auth/access';
import type { ServerContext } from '../context';
import { idParamsSchema } from '../http/params';
import type { Server } from '../http/server';
import { changeStudio } from '../sync/changeStudio';
import { inviteAssistant } from './inviteAssistant';
import { joinStudio } from './joinStudio';
import { removeAssistant, renameStaff } from './staff';
import { listInvitations } from './staffRepository';

export function registerTeamRoutes(server: Server, context: ServerContext): void {
  server.post(
    '/team/invite',
    {
      config: { access: 'owner' },
      schema: { summary: 'Invite an assistant, or send the mail again.', body: invitationSchema },
    },
    (request) => inviteAssistant(context, getAuthor(request), request.body),
  );

  server.post(
    '/team/:id/name',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Set or clear the name of a staff member.',
        params: idParamsSchema,
        body: staffRenameSchema,
      },
    },
    (request) =>
      changeStudio(context, getAuthor(request).studioId, (change) =>
        renameStaff(change, request.params.id, request.body.name),
      ),
  );

  server.delete(
    '/team/:id',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Remove an assistant or withdraw an invitation.',
        params: idParamsSchema,
      },
    },
    async (request, reply) => {
      await changeStudio(context, getAuthor(request).studioId, (change) =>
        removeAssistant(change, { id: request.params.id }),
      );
      return reply.status(204).send();
    },
  );

  server.get(
    '/team/invitations',
    {
      config: { access: 'user' },
      schema: { summary: "List the open invitations to the caller's address." },
    },
    async (request): Promise<InvitationsResponse> => {
      const { email, membership } = getAccount(request);
      return {
        invitations: await listInvitations(context.db, email),
        hasStudio: membership !== null,
      };
    },
  );

  server.post(
    '/team/join',
    {
      config: { access: 'user' },
      schema: { summary: 'Accept an invitation.', body: z.object({ studioId: idSchema }) },
    },
    (request) => joinStudio(context, getAccount(request), request.body.studioId),
  );

  server.post(
    '/team/leave',
    { config: { access: 'staff' }, schema: { summary: 'Leave the studio, as an assistant.' } },
    async (request, reply) => {
      const { studioId, userId } = getAuthor(request);
      await changeStudio(context, studioId, (change) => removeAssistant(change, { userId }));
      return reply.status(204).send();
    },
  );
}

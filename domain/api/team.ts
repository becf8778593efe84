import { z } from 'zod';
import { createNullableTextSchema, emailSchema } from '../schemas/fields';

const staffNameSchema = createNullableTextSchema(60, 'name');

/** Without a `name`, a repeated invitation keeps the name of the earlier one. */
export const invitationSchema = z.object({ email: emailSchema, name: staffNameSchema.optional() });

export const staffRenameSchema = z.object({ name: staffNameSchema });

export type InvitationRequest = z.output<typeof invitationSchema>;

/** An open invitation, as the invited user sees it. */
export interface ReceivedInvitation {
  studioId: string;
  studioName: string;
  ownerEmail: string | null;
}

export interface InvitationsResponse {
  invitations: ReceivedInvitation[];
  /** A user who belongs to a studio cannot accept an invitation. */
  hasStudio: boolean;
}

import { randomUUID } from 'node:crypto';
import type { InvitationRequest } from '../../domain/api/team';
import type { StaffMember } from '../../domain/records';
import type { Author } from '../../domain/writes/context';
import { createNoStudioError } from '../auth/access';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { HttpError } from '../http/errors';
import { sendMailNow } from '../mail/sendMailNow';
import { changeStudio } from '../sync/changeStudio';
import { createInvitationMail } from './invitationMail';
import {
  MAX_DAILY_MAILS_PER_RECIPIENT,
  MAX_DAILY_MAILS_PER_SENDER,
  releaseInvitationMail,
  reserveInvitationMail,
} from './invitationMailRepository';
import { saveStaff } from './staff';
import { findInviter, findStaff } from './staffRepository';

/** Returns the invited or removed staff record of `email`. Throws if it is active. */
async function findInactiveStaff(db: Database, studioId: string, email: string) {
  const staff = await findStaff(db, studioId, { email });
  if (staff?.status === 'active') {
    throw new HttpError(409, 'already_staff', 'This email belongs to active staff of the studio.');
  }
  return staff;
}

async function sendInvitationMail(
  { db, mailer, getNow }: ServerContext,
  owner: Author,
  email: string,
): Promise<void> {
  const inviter = await findInviter(db, owner.studioId);
  if (!inviter) throw createNoStudioError();
  const reservationId = await reserveInvitationMail(db, owner.userId, email, getNow());
  if (reservationId === null) {
    throw new HttpError(
      429,
      'too_many_invitations',
      `An owner may send ${MAX_DAILY_MAILS_PER_SENDER} invitations per day, ${MAX_DAILY_MAILS_PER_RECIPIENT} to one address.`,
    );
  }
  await sendMailNow(mailer, createInvitationMail(inviter, email), () =>
    releaseInvitationMail(db, reservationId),
  );
}

/** The mail goes first: an outage then stores nothing, and SMTP never holds the studio's lock. */
export async function inviteAssistant(
  context: ServerContext,
  owner: Author,
  { email, name }: InvitationRequest,
): Promise<StaffMember> {
  const { studioId } = owner;
  await findInactiveStaff(context.db, studioId, email);
  await sendInvitationMail(context, owner, email);
  return changeStudio(context, studioId, async (change) => {
    const previous = await findInactiveStaff(change.trx, studioId, email);
    return saveStaff(change, {
      id: previous?.id ?? randomUUID(),
      studioId,
      userId: previous?.userId ?? null,
      role: 'assistant',
      name: name ?? previous?.name ?? null,
      email,
      status: 'invited',
      invitedAt: change.now,
    });
  });
}

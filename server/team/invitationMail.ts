import type { SendMailOptions } from 'nodemailer';
import type { Inviter } from './staffRepository';

/** The mail is plain text, so the names in it cannot add markup. */
export function createInvitationMail(
  { studioName, ownerName, ownerEmail }: Inviter,
  recipient: string,
): SendMailOptions {
  const inviter = ownerName ? `${ownerName} (${ownerEmail})` : ownerEmail;
  return {
    to: recipient,
    replyTo: ownerEmail ?? undefined,
    subject: `Join ${studioName} on Stamproll`,
    text: [
      `${inviter} has invited you to be an assistant at ${studioName}. You will be able to check people in and take class payments on your own phone.`,
      '',
      'To join:',
      '1. Install the Stamproll app and open it.',
      `2. Enter ${recipient} and tap "Send code".`,
      '3. Type in the six digits that we e-mail you.',
      '',
      'If you already belong to a studio, you stay there, and this invitation waits until you leave it. If you were not expecting it, you can ignore this message.',
    ].join('\n'),
  };
}

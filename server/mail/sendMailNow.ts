import type { SendMailOptions } from 'nodemailer';
import { HttpError } from '../http/errors';
import type { Mailer } from './mailer';

/** Sends a mail that the user is waiting for. A failure calls `releaseQuota` and throws a 503. */
export async function sendMailNow(
  mailer: Mailer,
  message: SendMailOptions,
  releaseQuota: () => Promise<void>,
): Promise<void> {
  try {
    await mailer.sendMail(message);
  } catch (error) {
    // Only the code is passed on, because an SMTP error's message quotes the address.
    const { code } = error as NodeJS.ErrnoException;
    await releaseQuota();
    throw new HttpError(
      503,
      'mail_unavailable',
      `The SMTP server is unreachable or refused the message (${code}).`,
    );
  }
}

import { createTransport, type SendMailOptions } from 'nodemailer';
import type { Settings } from '../settings';

// Shorter than the app's request timeout, so that the app can name the cause.
const SMTP_TIMEOUT_MS = 10_000;

export interface Mailer {
  sendMail(message: SendMailOptions): Promise<unknown>;
}

export function createMailer({ smtpUrl, mailFrom }: Settings): Mailer {
  const url = new URL(smtpUrl);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  return createTransport(url.href, { from: mailFrom });
}

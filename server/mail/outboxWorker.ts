import { setTimeout as delay } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import noop from 'lodash/noop';
import { addMilliseconds, MINUTE_MS } from '../../domain/time';
import { renderBookingMail } from '../booking/mail/renderBookingMail';
import type { ServerContext } from '../context';
import type { Server } from '../http/server';
import { claimNextMail, deleteMail, postponeMail, type QueuedMail } from './outboxRepository';

const POLL_INTERVAL_MS = 1000;
/** If a process crashes while it sends a mail, another one retries after this time. */
const LEASE_MS = 2 * MINUTE_MS;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;
/** About three hours, because a misconfigured SMTP server also rejects valid recipients. */
const MAX_REJECTED_ATTEMPTS = 20;

function getRetryDelayMs(attemptCount: number): number {
  return Math.min(1000 * 2 ** attemptCount, MAX_RETRY_DELAY_MS);
}

function isRecipientRejected(error: unknown): boolean {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return command === 'RCPT TO' && responseCode >= 500;
}

async function deliverMail(
  { db, mailer, settings, getNow }: ServerContext,
  log: FastifyBaseLogger,
  { id, content, attemptCount, expiresAt }: QueuedMail,
): Promise<void> {
  if (expiresAt <= getNow()) {
    log.warn({ mailId: id }, 'Queued mail expired unsent');
    return deleteMail(db, id);
  }
  try {
    await mailer.sendMail(renderBookingMail(content, settings.publicUrl, id));
  } catch (error) {
    const willRetry = !isRecipientRejected(error) || attemptCount < MAX_REJECTED_ATTEMPTS;
    log.warn({ err: error, mailId: id, attemptCount, willRetry }, 'Sending queued mail failed');
    if (willRetry) {
      return postponeMail(db, id, addMilliseconds(getNow(), getRetryDelayMs(attemptCount)));
    }
  }
  await deleteMail(db, id);
}

/** Returns whether a mail was due. */
async function deliverNextMail(context: ServerContext, log: FastifyBaseLogger): Promise<boolean> {
  const now = context.getNow();
  const mail = await claimNextMail(context.db, now, addMilliseconds(now, LEASE_MS));
  if (mail) await deliverMail(context, log, mail);
  return mail !== undefined;
}

async function runWorker(
  context: ServerContext,
  log: FastifyBaseLogger,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    try {
      if (await deliverNextMail(context, log)) continue;
    } catch (error) {
      log.error({ err: error }, 'Processing the mail outbox failed');
    }
    await delay(POLL_INTERVAL_MS, undefined, { signal }).catch(noop);
  }
}

/** Sends queued mail at least once. Closing the server waits for the mail in progress. */
export function registerOutboxWorker(server: Server, context: ServerContext): void {
  const controller = new AbortController();
  let worker: Promise<void> | undefined;
  server.addHook('onListen', async () => {
    worker = runWorker(context, server.log, controller.signal);
  });
  server.addHook('onClose', async () => {
    controller.abort();
    await worker;
  });
}

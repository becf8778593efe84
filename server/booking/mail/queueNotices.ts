import groupBy from 'lodash/groupBy';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import { PUBLIC_SESSION_FIELDS } from '../../../domain/api/booking';
import type { BookingNotice } from '../../../domain/booking/notices';
import type { Instant, Studio } from '../../../domain/records';
import { getSessionEnd } from '../../../domain/sessions';
import { createToken } from '../../auth/secrets';
import type { Database } from '../../db/database';
import { enqueueMail, type NewMail } from '../../mail/outboxRepository';
import { saveCancelTokens } from '../cancelTokenRepository';
import { isCancellation, type MailEntry } from './bookingMail';

function createEntry({ kind, booking, session, previousSession }: BookingNotice): MailEntry {
  return {
    bookingId: booking.id,
    session: pick(session, PUBLIC_SESSION_FIELDS),
    previousSession: previousSession && pick(previousSession, PUBLIC_SESSION_FIELDS),
    cancelToken: isCancellation(kind) ? null : createToken(),
  };
}

function createMail(studio: Studio, first: BookingNotice, later: BookingNotice[]): NewMail {
  const last = later.at(-1) ?? first;
  return {
    studioId: studio.id,
    memberId: first.booking.memberId,
    expiresAt: getSessionEnd(last.session),
    content: {
      kind: first.kind,
      recipient: first.recipient,
      clientName: first.booking.name,
      studio: pick(studio, ['name', 'slug', 'currency', 'timeZone', 'bookingEnabled']),
      entries: [createEntry(first), ...later.map(createEntry)],
    },
  };
}

/** Queues one mail per client and kind, so that moving a whole term sends each client one mail. */
export async function queueNotices(
  trx: Database,
  studio: Studio,
  notices: readonly BookingNotice[],
  now: Instant,
): Promise<void> {
  if (notices.length === 0) return;
  const groups = groupBy(
    sortBy(notices, ({ session }) => session.startsAt),
    ({ kind, recipient, booking }) => `${kind} ${booking.memberId} ${recipient}`,
  );
  const mails = Object.values(groups).flatMap(([first, ...later]) =>
    first ? createMail(studio, first, later) : [],
  );
  const entries = mails.flatMap(({ content }) => content.entries);
  await saveCancelTokens(trx, studio.id, entries);
  await enqueueMail(trx, mails, now);
}

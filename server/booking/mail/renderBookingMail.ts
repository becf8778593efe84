import compact from 'lodash/compact';
import type { SendMailOptions } from 'nodemailer';
import type { NoticeKind } from '../../../domain/booking/notices';
import { createColors } from '../../../domain/brand/colors';
import { toSingleLine } from '../../../domain/text';
import { getCancelPath, getStudioPath } from '../paths';
import { describeSession, describeTimeZone } from '../sessionText';
import { renderView } from '../views';
import type { BookingMail } from './bookingMail';
import { createCalendarFile } from './calendarFile';

const COLORS = createColors(false, 'indigo');

const TEXTS: Record<NoticeKind, { heading: string; body: string }> = {
  booked: {
    heading: 'Booked',
    body: 'Your place is booked. Open the attached file to add the class to your calendar.',
  },
  bookingCancelled: {
    heading: 'Booking cancelled',
    body: 'Your booking is cancelled. If you did not expect this, please contact the studio.',
  },
  sessionCancelled: {
    heading: 'Class cancelled',
    body: 'We are sorry, the studio has had to cancel. There is nothing you need to do.',
  },
  sessionMoved: {
    heading: 'Class moved',
    body: 'The time or place has changed, and you are still booked. Here are the new details.',
  },
  sessionRestored: {
    heading: 'Class back on',
    body: 'Good news: the studio is going ahead after all, and you are still booked.',
  },
};

function createView({ kind, clientName, studio, entries }: BookingMail, publicUrl: string) {
  return {
    ...TEXTS[kind],
    studioName: toSingleLine(studio.name),
    greeting: `Hello ${toSingleLine(clientName)},`,
    timeZoneNote: `Times are ${describeTimeZone(studio.timeZone)}.`,
    pageUrl: studio.bookingEnabled ? publicUrl + getStudioPath(studio.slug) : null,
    entries: entries.map(({ session, previousSession, cancelToken }) => ({
      ...describeSession(session, studio),
      previous: previousSession && describeSession(previousSession, studio),
      cancelUrl: cancelToken && publicUrl + getCancelPath(cancelToken),
    })),
  };
}

function renderText(view: ReturnType<typeof createView>): string {
  const paragraphs = [
    [view.greeting],
    [view.body],
    ...view.entries.map(({ title, day, details, previous, cancelUrl }) => [
      title,
      day,
      details,
      previous && `Was: ${previous.day} · ${previous.details}`,
      cancelUrl && `Can’t come? Cancel your booking: ${cancelUrl}`,
    ]),
    [view.timeZoneNote, view.pageUrl && `See all classes: ${view.pageUrl}`],
    [view.studioName],
  ];
  return paragraphs.map((lines) => compact(lines).join('\n')).join('\n\n');
}

/** `sequence` must rise with each later mail about the same booking. */
export function renderBookingMail(
  mail: BookingMail,
  publicUrl: string,
  sequence: number,
): SendMailOptions {
  const view = createView(mail, publicUrl);
  const [first, ...later] = mail.entries;
  const { title, start } = describeSession(first.session, mail.studio);
  const laterSuffix = later.length > 0 ? ` and ${later.length} more` : '';
  return {
    to: mail.recipient,
    subject: `${view.heading}: ${title}, ${start}${laterSuffix} · ${view.studioName}`,
    text: renderText(view),
    html: renderView('mail/notice', { ...view, colors: COLORS }),
    attachments: [
      {
        filename: 'class.ics',
        contentType: 'text/calendar; charset=utf-8; method=PUBLISH',
        content: createCalendarFile(mail, sequence),
      },
    ],
  };
}

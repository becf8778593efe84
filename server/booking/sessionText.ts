import compact from 'lodash/compact';
import type { PublicSession } from '../../domain/api/booking';
import { formatMoney } from '../../domain/money';
import type { Studio } from '../../domain/records';
import { toSingleLine } from '../../domain/text';
import { formatLocalDate, toWallTime } from '../../domain/time';

interface SessionText {
  title: string;
  colour: string;
  /** "Thursday 14 January" */
  day: string;
  /** "Thu 14 Jan 18:00" */
  start: string;
  /** "18:00 · 60 min · Main hall · £8.00" */
  details: string;
}

export function describeSession(
  session: PublicSession,
  { timeZone, currency }: Pick<Studio, 'timeZone' | 'currency'>,
): SessionText {
  const { date, time } = toWallTime(session.startsAt, timeZone);
  const price = session.price === 0 ? 'Free' : formatMoney(session.price, currency);
  const location = toSingleLine(session.location ?? '');
  return {
    title: toSingleLine(session.title),
    colour: session.colour,
    day: formatLocalDate(date, 'dddd D MMMM'),
    start: `${formatLocalDate(date, 'ddd D MMM')} ${time}`,
    details: compact([time, `${session.durationMin} min`, location, price]).join(' · '),
  };
}

/** "America/New_York" becomes "New York time". */
export function describeTimeZone(timeZone: string): string {
  return `${timeZone.replace(/^.*\//, '').replaceAll('_', ' ')} time`;
}

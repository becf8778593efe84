import type { TFunction } from 'i18next';
import compact from 'lodash/compact';
import type { RosterEntry } from '../../../domain/checkIn/roster';
import { getStampBalance } from '../../../domain/checkIn/shortcut';
import type { Instant, Money } from '../../../domain/records';
import { isLowOnStamps } from '../../../domain/stampCards';
import type { Formatters } from '../../hooks/useFormat';
import type { ColorName } from '../../theme/colors';

interface Detail {
  text: string;
  color?: ColorName;
}

function describeDueBalance(dueBalance: Money, t: TFunction, format: Formatters): Detail | null {
  if (dueBalance === 0) return null;
  const amount = format.formatShortMoney(Math.abs(dueBalance));
  return dueBalance > 0
    ? { text: t('checkIn.row.owes', { amount }), color: 'due' }
    : { text: t('checkIn.row.credit', { amount }), color: 'paid' };
}

function getStampCountKey({ member, payment }: RosterEntry) {
  // The short form leaves room for the due balance on the same line.
  if (member.dueBalance !== 0) return 'stamps';
  // Beside a stamp chip, "Last stamp" would read as the stamp that was just used.
  return payment?.method === 'stamp' ? 'stampsLeftAfterUse' : 'stampsLeft';
}

function describeStamps(entry: RosterEntry, startsAt: Instant, t: TFunction): Detail | null {
  const balance = getStampBalance(entry.cards, startsAt);
  if (balance.state === 'noCard') return null;
  if (balance.state !== 'usable') return { text: t(`checkIn.row.${balance.state}`) };
  return {
    text: t(`checkIn.row.${getStampCountKey(entry)}`, { count: balance.count }),
    color: isLowOnStamps(entry.cards, startsAt) ? 'warning' : undefined,
  };
}

/** Returns the parts of the line below a member's name, most important first. */
export function listEntryDetails(
  entry: RosterEntry,
  startsAt: Instant,
  t: TFunction,
  format: Formatters,
): Detail[] {
  const { member, booking } = entry;
  const details = compact([
    describeDueBalance(member.dueBalance, t, format),
    describeStamps(entry, startsAt, t),
    member.archived && { text: t('checkIn.row.archived') },
  ]);
  if (details.length > 0) return details;
  return [{ text: t(booking ? `checkIn.row.booking.${booking.source}` : 'checkIn.row.noCard') }];
}

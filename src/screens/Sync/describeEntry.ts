import { formatShortMoney } from '../../../domain/money';
import type { Instant, PaymentEntry } from '../../../domain/records';
import { formatLocalDate, toWallTime } from '../../../domain/time';
import { getWritePayment } from '../../../domain/writes/refusedPayment';
import { validateWrite } from '../../../domain/writes/validateWrite';
import type { PendingWrite, WriteType } from '../../../domain/writes/write';
import { joinDetails } from '../../hooks/useFormat';
import { i18n } from '../../i18n';
import type { QueueEntry } from '../../sync/queueEntry';

export type PaymentValue = Pick<PaymentEntry, 'method' | 'amount'>;

export interface EntryDescription {
  /** "Check in Aisha Rahman" */
  summary: string;
  /** "Vinyasa 60 · Fri 8 Jan 18:00". Empty if the write concerns no session, template or card. */
  subject: string;
  /** "Cash £8" */
  paymentLabel?: string;
  /** Text that the user typed, which would otherwise be lost with the write. */
  notes?: string;
  /** "Entered Fri 8 Jan 18:04" */
  entered: string;
}

export function describePayment({ method, amount }: PaymentValue, currency: string): string {
  const name = i18n.t(`common.method.${method}`);
  return method === 'stamp' || method === 'free'
    ? name
    : `${name} ${formatShortMoney(amount, currency)}`;
}

function getSummaryKey(pendingWrite: PendingWrite) {
  const write = validateWrite(pendingWrite);
  if (write?.type === 'attendances.set' && !write.payload.attended) return 'unattend';
  if (write?.type === 'members.update' && Object.keys(write.payload).join() === 'notes')
    return 'editNotes';
  if (write?.type === 'sessions.update' && write.payload.status)
    return `sessionStatus.${write.payload.status}` as const;
  if (write?.type === 'stampCards.set' && write.payload.legacy) return 'enterLegacyCard';
  if (write?.type === 'stampCards.update' && 'voided' in write.payload) return 'voidSale';
  return `${pendingWrite.collection}.${pendingWrite.op}` as WriteType;
}

/** Reads only the entry, because the studio's records may have left the phone. */
export function describeEntry({ write, labels }: QueueEntry): EntryDescription {
  const { memberName = i18n.t('sync.write.unknownMember'), title, sessionStartsAt } = labels;
  // Never "Today": the text may be shared and read on another day.
  const formatInstant = (instant: Instant) => {
    const { date, time } = toWallTime(instant, labels.timeZone);
    return `${formatLocalDate(date, 'ddd D MMM')} ${time}`;
  };
  const payment = getWritePayment(write);
  const notes = write.payload?.notes;
  return {
    summary: i18n.t(`sync.write.${getSummaryKey(write)}`, { memberName }),
    subject: joinDetails(title, sessionStartsAt && formatInstant(sessionStartsAt)),
    paymentLabel: payment ? describePayment(payment, labels.currency) : undefined,
    notes:
      typeof notes === 'string' && notes ? i18n.t('sync.write.quotedNotes', { notes }) : undefined,
    entered: i18n.t('sync.refused.entered', { time: formatInstant(write.queuedAt) }),
  };
}

/** Returns the message in which the user with `email` passes `entries` on to the owner. */
export function formatEntryList(entries: readonly QueueEntry[], email: string): string {
  const lines = entries
    .map(describeEntry)
    .map(
      ({ summary, paymentLabel, subject, notes, entered }) =>
        `• ${joinDetails(summary, paymentLabel, subject, notes, entered)}`,
    );
  return [i18n.t('sync.accessEnded.shareHeading', { email }), ...lines].join('\n');
}

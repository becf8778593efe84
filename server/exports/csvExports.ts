import capitalize from 'lodash/capitalize';
import memoize from 'lodash/memoize';
import { formatDecimal, isMoneyMethod } from '../../domain/money';
import type { Instant, Money, Studio } from '../../domain/records';
import { getLastValidDate } from '../../domain/stampCards';
import { toWallTime, type DateRange } from '../../domain/time';
import { ALL_ROWS } from '../db/loadRecords';
import { matchDateRange } from '../sync/snapshotRepository';
import { generateCsv } from './csv';
import type { ExportContext } from './exportContext';
import {
  selectAttendanceRows,
  selectCardRows,
  selectMemberRows,
  selectPaymentRows,
} from './exportRepository';

const KIND_LABELS = { class: 'Class', cardSale: 'Card sale', settlement: 'Dues collected' };
const IMPORTED_DEBT_LABEL = 'Earlier balance';
const SOURCE_LABELS = { roster: 'Roster', walkin: 'Walk-in', online: 'Booked' };

/** Memoized, because many rows share an instant and converting one is slow. */
function createDateFormatters({ timeZone }: Studio) {
  const getWallTime = memoize((instant: Instant) => toWallTime(instant, timeZone));
  return {
    formatDate: (instant: Instant | null) => instant && getWallTime(instant).date,
    formatTime: (instant: Instant) => getWallTime(instant).time,
    formatExpiry: memoize(
      (expiresAt: Instant | null) => expiresAt && getLastValidDate(expiresAt, timeZone),
    ),
  };
}

function formatPositive(amount: Money | null): string | null {
  return amount !== null && amount > 0 ? formatDecimal(amount) : null;
}

/** The importer recognises every heading of this file. */
export function generateMembersCsv({ readPages, studio, now }: ExportContext) {
  const { formatExpiry } = createDateFormatters(studio);
  return generateCsv(readPages(selectMemberRows(studio.id, now)), {
    'First name': (row) => row.firstName,
    'Last name': (row) => row.lastName,
    'E-mail': (row) => row.email,
    Phone: (row) => row.phone,
    'Stamps left': (row) => row.stampsLeft,
    'Valid through': (row) => formatExpiry(row.expiresAt),
    Owes: (row) => formatPositive(row.dueBalance),
    'Credit held': (row) => formatPositive(-row.dueBalance),
    Notes: (row) => row.notes,
    Archived: (row) => (row.archived ? 'Yes' : null),
    'Member ID': (row) => row.id,
  });
}

export function generatePaymentsCsv({ readPages, studio }: ExportContext, range?: DateRange) {
  const { formatDate, formatTime } = createDateFormatters(studio);
  const condition = range
    ? matchDateRange('payments.created_at', range, studio.timeZone)
    : ALL_ROWS;
  return generateCsv(readPages(selectPaymentRows(studio.id, condition)), {
    Date: (row) => formatDate(row.createdAt),
    Time: (row) => formatTime(row.createdAt),
    Member: (row) => row.memberName,
    Type: (row) => KIND_LABELS[row.kind],
    For: (row) => row.title ?? (row.method === 'due' ? IMPORTED_DEBT_LABEL : null),
    Method: (row) => capitalize(row.method),
    // Dues have their own columns, so that the sum of "Received" is the money that came in.
    Received: (row) => (isMoneyMethod(row.method) ? formatDecimal(row.amount) : null),
    'Charged as due': (row) => (row.method === 'due' ? formatDecimal(row.amount) : null),
    'Still owed': (row) =>
      row.method === 'due' ? formatDecimal(row.amount - row.settledAmount) : null,
    Currency: () => studio.currency,
    'Taken by': (row) => row.staffName,
  });
}

export function generateAttendanceCsv({ readPages, studio }: ExportContext) {
  const { formatDate, formatTime } = createDateFormatters(studio);
  return generateCsv(readPages(selectAttendanceRows(studio.id)), {
    Date: (row) => formatDate(row.startsAt),
    Time: (row) => formatTime(row.startsAt),
    Class: (row) => row.title,
    Location: (row) => row.location,
    Member: (row) => row.memberName,
    'Came as': (row) => SOURCE_LABELS[row.source],
    Method: (row) => row.method && capitalize(row.method),
    Amount: (row) => formatPositive(row.amount),
    'Recorded by': (row) => row.staffName,
  });
}

export function generateCardsCsv({ readPages, studio }: ExportContext) {
  const { formatDate, formatExpiry } = createDateFormatters(studio);
  return generateCsv(readPages(selectCardRows(studio.id)), {
    Member: (row) => row.memberName,
    Card: (row) => row.name,
    Bought: (row) => formatDate(row.purchasedAt),
    Price: (row) => formatDecimal(row.price),
    Stamps: (row) => row.total,
    'Opening balance': (row) => row.openingBalance,
    'Stamps left': (row) => row.remaining,
    'Valid through': (row) => formatExpiry(row.expiresAt),
    'Event date': (row) => formatDate(row.at),
    Event: (row) => row.type && capitalize(row.type),
    Change: (row) => row.delta,
    'Balance after': (row) => row.balanceAfter,
    Class: (row) => row.title,
    Note: (row) => row.note,
    'Recorded by': (row) => row.staffName,
    'Card ID': (row) => row.id,
  });
}

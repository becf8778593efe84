/** ISO 8601 in UTC with milliseconds, so that string order equals time order. */
export type Instant = string;
/** A calendar date in the studio's time zone, as YYYY-MM-DD. */
export type LocalDate = string;
/** A wall-clock time in the studio's time zone, as HH:mm. */
export type LocalTime = string;
/** An integer number of hundredths of the studio's currency. */
export type Money = number;

export const PAYMENT_METHODS = ['cash', 'card', 'stamp', 'free', 'due'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
export type MoneyMethod = 'cash' | 'card';
export type Role = 'owner' | 'assistant';
export type SessionStatus = 'scheduled' | 'live' | 'closed' | 'cancelled';

export interface Studio {
  id: string;
  name: string;
  currency: string;
  timeZone: string;
  bookingEnabled: boolean;
  slug: string;
  bookingCutoffHours: number;
  createdAt: Instant;
}

interface StudioRecord {
  id: string;
  studioId: string;
}

export interface StaffMember extends StudioRecord {
  /** Null until the invitation is accepted. */
  userId: string | null;
  role: Role;
  name: string | null;
  /** Null in the copy sent to an assistant, and after the account is closed. */
  email: string | null;
  status: 'invited' | 'active' | 'removed';
  invitedAt: Instant;
}

export interface Member extends StudioRecord {
  firstName: string;
  lastName: string | null;
  email: string | null;
  phone: string | null;
  notes: string;
  assignedTemplateIds: string[];
  archived: boolean;
  /** Dues minus settlements. A negative value is credit. */
  dueBalance: Money;
  /** Method of the latest cash or card class payment. Computed by the server. */
  lastMethod: MoneyMethod | null;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface ClassDetails {
  title: string;
  durationMin: number;
  capacity: number;
  price: Money;
  colour: string;
  location: string | null;
}

export interface ClassTemplate extends StudioRecord, ClassDetails {
  /** 0 is Sunday, 6 is Saturday. */
  weekday: number | null;
  startTime: LocalTime | null;
  /** Start of the template's latest session that is not cancelled. Computed by the server. */
  scheduledUntil: Instant | null;
}

export interface Session extends StudioRecord, ClassDetails {
  templateId: string | null;
  seriesId: string | null;
  startsAt: Instant;
  published: boolean;
  /** The stored status. `getSessionStatus` derives the effective one. */
  status: Exclude<SessionStatus, 'live'>;
  closedAt: Instant | null;
  updatedAt: Instant;
}

export interface Attendance extends StudioRecord {
  sessionId: string;
  memberId: string;
  source: 'roster' | 'walkin' | 'online';
  attended: boolean;
  checkedInAt: Instant | null;
  paymentId: string | null;
  /** The payment most recently replaced or removed, kept so that Undo restores it exactly. */
  replacedPayment: PaymentEntry | null;
  updatedBy: string;
}

export interface Booking extends StudioRecord {
  sessionId: string;
  memberId: string;
  name: string;
  email: string | null;
  source: 'online' | 'studio';
  status: 'confirmed' | 'cancelled';
  createdAt: Instant;
}

/** Copied from the session or card, so that a record is readable when they are not cached. */
export interface Subject {
  /** The session's title or the card's name. */
  title: string | null;
  sessionId: string | null;
  sessionStartsAt: Instant | null;
}

export interface PaymentEntry {
  id: string;
  method: PaymentMethod;
  amount: Money;
  /** The card that was stamped or sold. */
  stampCardId: string | null;
  /** When the payment was taken, which can be long before it synced. */
  createdAt: Instant;
  createdBy: string;
}

export interface Payment extends StudioRecord, PaymentEntry, Subject {
  memberId: string;
  /** Null for sales, settlements, imported debts and payments that a merge detached. */
  attendanceId: string | null;
  kind: 'class' | 'cardSale' | 'settlement';
  settlesPaymentIds: string[];
  /** The part of a due that settlements cover. 0 for other methods. */
  settledAmount: Money;
}

export interface StampCardTemplate extends StudioRecord {
  name: string;
  stamps: number;
  price: Money;
  validDays: number | null;
  soldCount: number;
}

export interface StampCard extends StudioRecord {
  memberId: string;
  templateId: string | null;
  name: string;
  price: Money;
  total: number;
  /** The balance before the first counted event: 0 for a sold card. */
  openingBalance: number;
  /** `openingBalance` plus the deltas of all counted events. */
  remaining: number;
  /** Uses minus refunds, counted events only. */
  usedCount: number;
  eventCount: number;
  purchasedAt: Instant;
  /** The first instant at which the card is no longer valid. */
  expiresAt: Instant | null;
  voidedAt: Instant | null;
  legacy: boolean;
}

export interface StampEvent extends StudioRecord, Subject {
  stampCardId: string;
  /** 1-based position among the card's events. */
  sequence: number;
  type: 'purchase' | 'use' | 'refund' | 'adjust';
  /** Which correction an `adjust` event records. */
  correction: 'stamps' | 'expiry' | 'void' | null;
  delta: number;
  /** Null for an event that arrived with a legacy card and is not counted. */
  balanceAfter: number | null;
  attendanceId: string | null;
  note: string | null;
  /** The card's expiry after this event. */
  expiresAt: Instant | null;
  at: Instant;
  createdBy: string;
}

export type ReviewKind =
  | 'paymentReplaced'
  | 'paymentRefused'
  | 'settledDueChanged'
  | 'stampUnavailable'
  | 'sessionRestored'
  | 'mergeOverlap';

export interface Review extends StudioRecord, Subject {
  kind: ReviewKind;
  status: 'open' | 'kept' | 'restored';
  memberId: string | null;
  /** The entry that was replaced, removed or refused. */
  payment: PaymentEntry | null;
  /** The entry that was recorded instead, if any. */
  replacement: PaymentEntry | null;
  refusalCode: string | null;
  createdAt: Instant;
  createdBy: string;
}

export interface RecordTypes {
  studios: Studio;
  staff: StaffMember;
  members: Member;
  classTemplates: ClassTemplate;
  sessions: Session;
  attendances: Attendance;
  bookings: Booking;
  payments: Payment;
  stampCardTemplates: StampCardTemplate;
  stampCards: StampCard;
  stampEvents: StampEvent;
  reviews: Review;
}

export const COLLECTIONS = [
  'studios',
  'staff',
  'members',
  'classTemplates',
  'sessions',
  'attendances',
  'bookings',
  'payments',
  'stampCardTemplates',
  'stampCards',
  'stampEvents',
  'reviews',
] as const satisfies readonly (keyof RecordTypes)[];

export type Collection = keyof RecordTypes;
export type AnyRecord = RecordTypes[Collection];
export type RecordLists = { [C in Collection]?: RecordTypes[C][] };

export interface ChangeSet {
  changes: RecordLists;
  deleted: Partial<Record<Collection, string[]>>;
}

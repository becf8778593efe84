import { randomUUID } from 'node:crypto';
import { getAttendanceId } from '../domain/ids';
import type { Instant, Money, MoneyMethod, PaymentMethod } from '../domain/records';
import type { PayloadInput, WriteType } from '../domain/writes/write';

// Write requests with default values, for the demo, the tests and the benchmarks.

type Overrides<T extends WriteType> = Partial<PayloadInput<T>>;
type CardPayload = PayloadInput<'stampCards.set'>;

const CLASS_DEFAULTS = { title: 'Vinyasa 60', durationMin: 60, capacity: 12, price: 800 };

export function buildWrite<T extends WriteType>(type: T, docId: string, payload: PayloadInput<T>) {
  return { type, docId, payload };
}

export function buildMember(fields: Overrides<'members.set'> = {}) {
  return buildWrite('members.set', randomUUID(), {
    firstName: 'Aisha',
    lastName: 'Rahman',
    ...fields,
  });
}

export function buildClassTemplate(fields: Overrides<'classTemplates.set'> = {}) {
  return buildWrite('classTemplates.set', randomUUID(), { ...CLASS_DEFAULTS, ...fields });
}

export function buildSession(startsAt: Instant, fields: Overrides<'sessions.set'> = {}) {
  return buildWrite('sessions.set', randomUUID(), { ...CLASS_DEFAULTS, startsAt, ...fields });
}

export function buildAttendance(
  sessionId: string,
  memberId: string,
  fields: Overrides<'attendances.set'> = {},
) {
  return buildWrite('attendances.set', getAttendanceId(sessionId, memberId), {
    sessionId,
    memberId,
    source: 'roster',
    attended: true,
    ...fields,
  });
}

export function buildPaidCheckIn(
  sessionId: string,
  memberId: string,
  method: PaymentMethod,
  amount: Money = CLASS_DEFAULTS.price,
) {
  return buildAttendance(sessionId, memberId, { payment: { method, amount } });
}

export function buildCardTemplate(fields: Overrides<'stampCardTemplates.set'> = {}) {
  return buildWrite('stampCardTemplates.set', randomUUID(), {
    name: '10-class card',
    stamps: 10,
    price: 7000,
    ...fields,
  });
}

export function buildCardSale(
  memberId: string,
  fields: Partial<Exclude<CardPayload, { legacy: true }>> = {},
) {
  return buildWrite('stampCards.set', randomUUID(), {
    memberId,
    name: '10-class card',
    total: 10,
    payment: { method: 'cash', amount: 7000 },
    ...fields,
  });
}

export function buildLegacyCard(
  memberId: string,
  fields: Partial<Extract<CardPayload, { legacy: true }>> = {},
) {
  return buildWrite('stampCards.set', randomUUID(), {
    memberId,
    legacy: true,
    name: 'Paper card',
    total: 10,
    remaining: 7,
    ...fields,
  });
}

export function buildSettlement(memberId: string, amount: Money, method: MoneyMethod = 'cash') {
  return buildWrite('payments.set', randomUUID(), { memberId, kind: 'settlement', method, amount });
}

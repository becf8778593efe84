import type { AnyRecord, Collection, RecordTypes } from '../records';

function defineIndex<C extends Collection>(
  collection: C,
  getKeys: (record: RecordTypes[C]) => readonly (string | null)[],
) {
  return { collection, getKeys };
}

export const INDEXES = {
  membersByTemplate: defineIndex('members', (member) => member.assignedTemplateIds),
  sessionsByUtcDate: defineIndex('sessions', (session) => [session.startsAt.slice(0, 10)]),
  attendancesBySession: defineIndex('attendances', (attendance) => [attendance.sessionId]),
  attendancesByMember: defineIndex('attendances', (attendance) => [attendance.memberId]),
  bookingsBySession: defineIndex('bookings', (booking) => [booking.sessionId]),
  paymentsBySession: defineIndex('payments', (payment) => [payment.sessionId]),
  paymentsByMember: defineIndex('payments', (payment) => [payment.memberId]),
  cardsByMember: defineIndex('stampCards', (card) => [card.memberId]),
  cardsByTemplate: defineIndex('stampCards', (card) => [card.templateId]),
  eventsByCard: defineIndex('stampEvents', (event) => [event.stampCardId]),
};

export type IndexName = keyof typeof INDEXES;
export type IndexedRecord<I extends IndexName> = RecordTypes[(typeof INDEXES)[I]['collection']];

/** Returns the keys of `record`, which must belong to the collection of `index`. */
export function getIndexKeys(index: IndexName, record: AnyRecord): string[] {
  const getKeys = INDEXES[index].getKeys as (record: AnyRecord) => readonly (string | null)[];
  return getKeys(record).filter((key) => key !== null);
}

/** Read access to the records of one studio that are in memory. */
export interface RecordReader {
  get<C extends Collection>(collection: C, id: string | null): RecordTypes[C] | undefined;
  list<C extends Collection>(collection: C): readonly RecordTypes[C][];
  listBy<I extends IndexName>(index: I, key: string): readonly IndexedRecord<I>[];
}

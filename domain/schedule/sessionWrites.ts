import type { LocalDate, Session } from '../records';
import type { SessionInput } from '../schemas/classes';
import { listRegulars } from '../sessions';
import type { RecordStore } from '../store/recordStore';
import { fromWallTime, toWallTime } from '../time';
import type { WriteRequest } from '../writes/write';

export interface ScheduleContext {
  records: RecordStore;
  timeZone: string;
}

interface NewSessions extends Omit<SessionInput, 'date'> {
  dates: readonly LocalDate[];
  templateId: string | null;
  seriesId: string | null;
}

function listRegularIds(records: RecordStore, templateId: string | null): string[] {
  return listRegulars(records, templateId).map((member) => member.id);
}

/** Builds one write per date. Each start is converted on its own, so all keep the wall time. */
export function buildSessionCreations(
  { records, timeZone }: ScheduleContext,
  { dates, time, bookRegulars, ...fields }: NewSessions,
  createId: () => string,
): WriteRequest[] {
  const bookMemberIds =
    fields.published && bookRegulars ? listRegularIds(records, fields.templateId) : undefined;
  return dates.map((date) => ({
    type: 'sessions.set',
    docId: createId(),
    payload: { ...fields, startsAt: fromWallTime({ date, time }, timeZone), bookMemberIds },
  }));
}

/** Builds a write that changes only the edited fields. */
export function buildSessionEdit(
  { records, timeZone }: ScheduleContext,
  session: Session,
  { date, time, bookRegulars, ...fields }: Partial<SessionInput>,
): WriteRequest {
  const current = toWallTime(session.startsAt, timeZone);
  const start = { date: date ?? current.date, time: time ?? current.time };
  const isMoved = start.date !== current.date || start.time !== current.time;
  const isNewlyPublished = fields.published && !session.published && session.status !== 'cancelled';
  return {
    type: 'sessions.update',
    docId: session.id,
    payload: {
      ...fields,
      ...(isMoved && { startsAt: fromWallTime(start, timeZone) }),
      ...(isNewlyPublished &&
        bookRegulars && { bookMemberIds: listRegularIds(records, session.templateId) }),
    },
  };
}

export type StatusAction = 'cancel' | 'restore' | 'delete';

export function buildStatusChange(
  action: StatusAction,
  docId: string,
  refundPaymentIds?: string[],
): WriteRequest {
  switch (action) {
    case 'cancel':
      return { type: 'sessions.update', docId, payload: { status: 'cancelled', refundPaymentIds } };
    case 'restore':
      return { type: 'sessions.update', docId, payload: { status: 'scheduled' } };
    case 'delete':
      return { type: 'sessions.delete', docId, payload: {} };
  }
}

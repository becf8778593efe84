import isEmpty from 'lodash/isEmpty';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import type { BulkChange, BulkChangePreview } from '../api/schedule';
import type { Instant, Session } from '../records';
import type { SessionInput } from '../schemas/classes';
import { hasAttendees } from '../sessions';
import {
  addDays,
  countDaysBetween,
  findNextWeekday,
  fromWallTime,
  getWeekday,
  getWeekRange,
  toLocalDate,
  toWallTime,
} from '../time';
import { requireRecord } from '../writes/refusal';
import type { WriteRequest } from '../writes/write';
import { getClientImpact } from './clientImpact';
import { buildSessionEdit, buildStatusChange, type ScheduleContext } from './sessionWrites';

/** `records` holds exactly the targeted sessions, with their rosters, templates and members. */
interface BulkContext extends ScheduleContext {
  now: Instant;
}

export interface BulkPlan {
  requests: WriteRequest[];
  preview: BulkChangePreview;
}

/** Moves `session` as far as the first one moves, and onto the same weekday. */
function getSeriesEdit(
  { records, timeZone }: BulkContext,
  session: Session,
  { target, fields }: Extract<BulkChange, { action: 'edit' }>,
): Partial<SessionInput> {
  if (fields.date === undefined) return fields;
  const firstSession = requireRecord(records.get('sessions', target.sessionId));
  const shiftDays = countDaysBetween(toLocalDate(firstSession.startsAt, timeZone), fields.date);
  const shiftedDate = addDays(toLocalDate(session.startsAt, timeZone), shiftDays);
  // Searching from three days earlier finds the nearest date with that weekday.
  return { ...fields, date: findNextWeekday(addDays(shiftedDate, -3), getWeekday(fields.date)) };
}

/**
 * A new weekday or time moves a session within its week, but never into the past. Sessions on
 * another day than the template's, and values that the template left open, stay as they are.
 */
function getTemplateEdit(
  { records, timeZone, now }: BulkContext,
  session: Session,
  { target, fields }: Extract<BulkChange, { action: 'applyTemplate' }>,
): Partial<SessionInput> {
  const { weekday = null, startTime = null, ...details } = fields;
  const template = requireRecord(records.get('classTemplates', target.templateId));
  const start = toWallTime(session.startsAt, timeZone);
  if (template.weekday !== null && template.weekday !== getWeekday(start.date)) return details;
  if (template.weekday !== null && weekday !== null) {
    start.date = findNextWeekday(getWeekRange(start.date).from, weekday);
  }
  if (template.startTime !== null && startTime !== null) start.time = startTime;
  return fromWallTime(start, timeZone) > now ? { ...details, ...start } : details;
}

/** Returns null if `change` does not apply to a session with this status. */
function buildRequest(
  context: BulkContext,
  session: Session,
  change: BulkChange,
): WriteRequest | null {
  const isCancelled = session.status === 'cancelled';
  switch (change.action) {
    case 'applyTemplate':
      if (session.status !== 'scheduled') return null;
      return buildSessionEdit(context, session, getTemplateEdit(context, session, change));
    case 'edit':
      return buildSessionEdit(context, session, getSeriesEdit(context, session, change));
    case 'cancel':
      return isCancelled ? null : buildStatusChange('cancel', session.id, change.refundPaymentIds);
    case 'restore':
      return isCancelled ? buildStatusChange('restore', session.id) : null;
    case 'delete':
      return buildStatusChange('delete', session.id);
  }
}

/** Builds the writes of `change`, and the preview that describes them. */
export function planBulkChange(context: BulkContext, change: BulkChange): BulkPlan {
  const { records, now } = context;
  const candidates = sortBy(records.list('sessions'), ['startsAt', 'id']).flatMap((session) => {
    const request = buildRequest(context, session, change);
    const isNoOp =
      request === null || (request.type === 'sessions.update' && isEmpty(request.payload));
    return isNoOp ? [] : [{ session, request }];
  });
  const [attended, unattended] = partition(candidates, ({ session }) =>
    hasAttendees(records, session.id),
  );
  const [paid, changed] = partition(
    unattended,
    ({ session }) =>
      change.action === 'delete' && records.listBy('paymentsBySession', session.id).length > 0,
  );
  const requests = changed.map(({ request }) => request);
  return {
    requests,
    preview: {
      sessions: changed.map(({ session: { id, title, startsAt, colour } }) => ({
        id,
        title,
        startsAt,
        colour,
      })),
      attendedCount: attended.length,
      paidCount: paid.length,
      ...getClientImpact(records, requests, now),
    },
  };
}

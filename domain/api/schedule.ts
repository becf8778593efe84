import { z } from 'zod';
import type { RosterCounts } from '../diary';
import type { LocalDate, Payment, Session } from '../records';
import { classTemplateFieldsSchema, MAX_WEEK_COUNT, sessionInputSchema } from '../schemas/classes';
import {
  createDateRangeSchema,
  idListSchema,
  idSchema,
  localDateSchema,
  localTimeSchema,
} from '../schemas/fields';
import { countDaysBetween } from '../time';

const MAX_RANGE_DAYS = 366;

export const scheduleRangeSchema = createDateRangeSchema('lastDay').refine(
  ({ from, to }) => countDaysBetween(from, to) < MAX_RANGE_DAYS,
  {
    path: ['to'],
    error: 'lastDay',
  },
);

export interface RosterCountsResponse {
  countsBySessionId: Record<string, RosterCounts>;
}

export const scheduleRequestSchema = z.object({
  dates: z.array(localDateSchema).min(1).max(MAX_WEEK_COUNT),
  time: localTimeSchema,
  published: z.boolean().default(false),
  bookRegulars: z.boolean().default(false),
});

export type ScheduleRequest = z.output<typeof scheduleRequestSchema>;

export interface ScheduleDate {
  date: LocalDate;
  /** "scheduled" and "cancelled" describe the session that the class already has on the date. */
  status: 'available' | 'scheduled' | 'cancelled';
}

export interface SchedulePreview {
  dates: ScheduleDate[];
}

export interface ScheduleResult {
  createdCount: number;
  /** Dates that were already in the Diary. */
  skippedCount: number;
}

/** Selects a session and the later ones of its series. */
const followingSchema = z.object({ sessionId: idSchema });
const followingOrRangeSchema = z.union([followingSchema, scheduleRangeSchema]);

/** One change to many sessions. `fields` holds only the fields that were edited. */
export const bulkChangeSchema = z.discriminatedUnion('action', [
  z.object({
    action: z.literal('applyTemplate'),
    /** Selects the template's future sessions. Send it before the template's own update. */
    target: z.object({ templateId: idSchema }),
    fields: classTemplateFieldsSchema.partial(),
  }),
  z.object({
    action: z.literal('edit'),
    target: followingSchema,
    fields: sessionInputSchema.partial(),
  }),
  z.object({
    action: z.literal('cancel'),
    target: followingOrRangeSchema,
    /** The payments whose money was given back. */
    refundPaymentIds: idListSchema.optional(),
  }),
  z.object({ action: z.literal('restore'), target: followingOrRangeSchema }),
  z.object({ action: z.literal('delete'), target: followingSchema }),
]);

export type BulkChange = z.output<typeof bulkChangeSchema>;

/** What a change to sessions means for their clients. */
export interface ClientImpact {
  /** Booked members who will be sent an e-mail. */
  notifiedCount: number;
  /** Cash and card payments already taken for the sessions. */
  payments: Pick<Payment, 'id' | 'amount'>[];
}

export interface BulkChangePreview extends ClientImpact {
  /** The sessions that change, as they were before, in order of start. */
  sessions: Pick<Session, 'id' | 'title' | 'startsAt' | 'colour'>[];
  /** Sessions left alone because somebody attended. */
  attendedCount: number;
  /** Sessions not deleted because they have payments. */
  paidCount: number;
}

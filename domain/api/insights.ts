import { z } from 'zod';
import type { Instant, Member, Money, Session } from '../records';
import { createDateRangeSchema } from '../schemas/fields';
import { addMonths } from '../time';

export const MAX_PERIOD_YEARS = 5;

/** The form passes keys of its validation texts as `messages`, and the server passes sentences. */
export function createPeriodSchema(messages: { reversed: string; tooLong: string }) {
  return createDateRangeSchema(messages.reversed).refine(
    ({ from, to }) => to < addMonths(from, MAX_PERIOD_YEARS * 12),
    {
      path: ['to'],
      error: messages.tooLong,
    },
  );
}

const rangeTotalsSchema = z.object({
  from: z.string(),
  to: z.string(),
  attendance: z.number(),
  revenue: z.number(),
  duesCollected: z.number(),
  totalReceived: z.number(),
});

const periodFiguresSchema = rangeTotalsSchema.extend({
  /** Distinct members who attended. */
  memberCount: z.number(),
  sessionCount: z.number(),
  /** Attendance divided by the capacity of the sessions held. It can exceed 1. */
  averageFill: z.number(),
  revenueByMethod: z.object({ cash: z.number(), card: z.number() }),
  revenueByKind: z.object({ class: z.number(), cardSale: z.number() }),
  /** Check-ins for which no money was taken. */
  countByMethod: z.object({ stamp: z.number(), free: z.number(), due: z.number() }),
  trend: z.array(rangeTotalsSchema),
});

/** `weekday` 0 is Sunday. */
const timeSlotSchema = z.object({ weekday: z.number(), hour: z.number(), attendance: z.number() });

const classFiguresSchema = z.object({
  /** The template's id, or the title for sessions without a template. */
  key: z.string(),
  title: z.string(),
  colour: z.string(),
  sessionCount: z.number(),
  attendance: z.number(),
  averageFill: z.number(),
  previousAverageFill: z.number(),
});

/** Also validates a report that an older version of the app saved. */
export const insightsReportSchema = z.object({
  computedAt: z.string(),
  /** The period includes today, so `previous` covers only as many days as have begun. */
  isRunning: z.boolean(),
  trendUnit: z.enum(['day', 'week', 'month']),
  current: periodFiguresSchema,
  previous: periodFiguresSchema,
  /** Debts at `computedAt`, from any date. One member's credit does not offset another's debt. */
  owed: z.object({ amount: z.number(), memberCount: z.number() }),
  /** Busiest first. */
  busiestTimes: z.array(timeSlotSchema),
  /** Fullest first. */
  classes: z.array(classFiguresSchema),
});

export type RangeTotals = z.output<typeof rangeTotalsSchema>;
export type PeriodFigures = z.output<typeof periodFiguresSchema>;
export type TimeSlot = z.output<typeof timeSlotSchema>;
export type ClassFigures = z.output<typeof classFiguresSchema>;
export type InsightsReport = z.output<typeof insightsReportSchema>;
export type TrendUnit = InsightsReport['trendUnit'];

export interface HeldSession extends Pick<
  Session,
  'id' | 'title' | 'colour' | 'startsAt' | 'capacity'
> {
  attendance: number;
  /** Cash and card paid for the session, whenever it was taken. */
  takings: Money;
}

export interface ClassHistoryPage {
  sessions: HeldSession[];
  /** Null on the last page. */
  nextCursor: string | null;
}

export interface LapsedMember extends Pick<Member, 'id' | 'firstName' | 'lastName'> {
  lastSeenAt: Instant;
  lastClassTitle: string;
  visitCount: number;
}

export interface LapsedMembersResponse {
  members: LapsedMember[];
}

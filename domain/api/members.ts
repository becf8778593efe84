import { z } from 'zod';
import type { Instant, Member, Money, PaymentEntry } from '../records';
import { idSchema, instantSchema } from '../schemas/fields';

export const HISTORY_PAGE_SIZE = 20;

export const memberParamsSchema = z.object({ id: idSchema });

export const historyQuerySchema = z.object({
  /** The `nextCursor` of the previous page. */
  before: z
    .string()
    .transform((cursor) => cursor.split('/'))
    .pipe(z.tuple([instantSchema, idSchema]))
    .optional(),
});

export const deletionQuerySchema = z.object({
  /** The preview's `revenue` plus `duesCollected`. The deletion is refused if it has changed. */
  seenTotalReceived: z.coerce.number().int().min(0).optional(),
});

export const mergeRequestSchema = z
  .object({ keptId: idSchema, mergedId: idSchema })
  .refine(({ keptId, mergedId }) => keptId !== mergedId, 'keptId and mergedId must differ');

export type HistoryCursor = z.output<typeof historyQuerySchema>['before'];
export type MergeRequest = z.output<typeof mergeRequestSchema>;

export interface HistoryPage<Entry> {
  /** Newest first. */
  entries: Entry[];
  /** The sort key of the last entry, or null on the last page. */
  nextCursor: string | null;
}

/** What deleting a member removes. */
export interface DeletionPreview {
  attendanceCount: number;
  paymentCount: number;
  cardCount: number;
  bookingCount: number;
  revenue: Money;
  duesCollected: Money;
}

/** A session in which both members were checked in or had a payment. */
export interface MergeOverlap {
  sessionId: string;
  title: string;
  startsAt: Instant;
  keptPayment: PaymentEntry | null;
  /** The second payment, which the merge takes off the class. */
  surplusPayment: PaymentEntry | null;
}

export interface MergePreview {
  /** The kept member after the merge. */
  member: Member;
  stampCount: number;
  attendanceCount: number;
  overlaps: MergeOverlap[];
}

import { z } from 'zod';
import type { Instant, Member, Money, PaymentEntry } from '../records';
import { idSchema } from '../schemas/fields';
import { cursorSchema } from './paging';

export const HISTORY_PAGE_SIZE = 20;

export const historyQuerySchema = z.object({
  /** The `nextCursor` of the previous page. */
  before: cursorSchema.optional(),
});

export const deletionQuerySchema = z.object({
  /** The preview's `revenue` plus `duesCollected`. The deletion is refused if it has changed. */
  seenTotalReceived: z.coerce.number().int().min(0).optional(),
});

export const mergeRequestSchema = z
  .object({ keptId: idSchema, mergedId: idSchema })
  .refine(({ keptId, mergedId }) => keptId !== mergedId, 'keptId and mergedId must differ');

export type MergeRequest = z.output<typeof mergeRequestSchema>;

export interface HistoryPage<Entry> {
  /** Newest first. */
  entries: Entry[];
  /** The cursor of the last entry, or null on the last page. */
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

import { z } from 'zod';
import { PAYMENT_METHODS } from '../records';
import { amountSchema, idSchema, instantSchema } from './fields';

const classPaymentSchema = z.object({
  method: z.enum(PAYMENT_METHODS),
  amount: amountSchema,
  takenAt: instantSchema.optional(),
  /** Undo: the id of the replaced payment whose card, date and taker are restored. */
  restorePaymentId: idSchema.optional(),
});

export const attendanceSetSchema = z.object({
  sessionId: idSchema,
  memberId: idSchema,
  source: z.enum(['roster', 'walkin', 'online']).default('roster'),
  attended: z.boolean(),
  /** Null removes the payment. If omitted, un-attending removes a stamp, due or free payment. */
  payment: classPaymentSchema.nullish(),
  /** The payment that the phone showed when the write was made. */
  seenPaymentId: idSchema.nullish(),
  /** Set when the phone showed the due as settled: un-attending then keeps it, like cash. */
  keepSettledDue: z.boolean().optional(),
});

export const settlementSetSchema = z.object({
  memberId: idSchema,
  kind: z.literal('settlement'),
  method: z.enum(['cash', 'card']),
  amount: amountSchema.min(1, 'positiveAmount'),
});

export const reviewUpdateSchema = z.object({
  status: z.enum(['kept', 'restored']),
  /** The payment that the phone showed. Defaults to the review's replacement. */
  seenPaymentId: idSchema.nullish(),
});

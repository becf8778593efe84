import { z } from 'zod';
import type { LocalDate } from '../records';
import {
  amountSchema,
  createIntegerSchema,
  createTextSchema,
  idListSchema,
  idSchema,
  instantSchema,
  localDateSchema,
  MAX_CARD_STAMPS,
  nameSchema,
  stampCountSchema,
} from './fields';

export const MAX_VALID_DAYS = 3650;
const validDaysSchema = createIntegerSchema(1, MAX_VALID_DAYS, 'validDays').nullable();

export const stampCardTemplateFieldsSchema = z.object({
  name: nameSchema,
  stamps: stampCountSchema,
  price: amountSchema,
  validDays: validDaysSchema,
});

export const stampCardTemplateSetSchema = stampCardTemplateFieldsSchema.partial({
  validDays: true,
});
export const stampCardTemplateUpdateSchema = stampCardTemplateFieldsSchema.partial();

const deltaSchema = createIntegerSchema(-MAX_CARD_STAMPS, MAX_CARD_STAMPS, 'delta');
export const reasonSchema = createTextSchema(1, 200, 'reason');

export const SALE_METHODS = ['cash', 'card', 'free', 'due'] as const;
export type SaleMethod = (typeof SALE_METHODS)[number];

const remainingSchema = createIntegerSchema(0, MAX_CARD_STAMPS, 'remaining');
const remainingWithinTotal = z.refine<{ remaining: number; total: number }>(
  (card) => card.remaining <= card.total,
  { path: ['remaining'], error: 'remaining' },
);

const cardSchema = z.object({
  memberId: idSchema,
  name: nameSchema,
  total: stampCountSchema,
  expiresAt: instantSchema.nullish(),
});

export const cardSaleSchema = cardSchema.extend({
  legacy: z.literal(false).optional(),
  templateId: idSchema.nullish(),
  /** Used if `expiresAt` is omitted. Defaults to the template's value. */
  validDays: validDaysSchema.optional(),
  payment: z.object({ method: z.enum(SALE_METHODS), amount: amountSchema }),
  /** Sale at the door: the session to check the member into with a stamp. */
  stampSessionId: idSchema.optional(),
  /** The payment that the phone showed for `stampSessionId`. */
  seenPaymentId: idSchema.nullish(),
  /** Unpaid classes to put on the new card. */
  coverPaymentIds: idListSchema.optional(),
});

export const legacyCardSchema = cardSchema
  .extend({
    legacy: z.literal(true),
    remaining: remainingSchema,
    events: z
      .array(
        z.object({
          type: z.enum(['purchase', 'use', 'refund', 'adjust']),
          delta: deltaSchema,
          at: instantSchema,
        }),
      )
      .max(500)
      .optional(),
  })
  .check(remainingWithinTotal);

export const stampCardSetSchema = z.union([legacyCardSchema, cardSaleSchema]);

export const stampCardUpdateSchema = z.union([
  z.object({ voided: z.literal(true), note: reasonSchema.optional() }),
  z.object({ expiresAt: instantSchema.nullable(), note: reasonSchema.optional() }),
]);

export const stampAdjustmentSchema = z.object({
  stampCardId: idSchema,
  type: z.literal('adjust'),
  delta: deltaSchema.refine((delta) => delta !== 0, 'delta'),
  note: reasonSchema,
});

// The forms hold a last valid date in place of `expiresAt`, and a direction in place of a sign.

export const saleFormSchema = z.object({ templateId: idSchema.nullable(), price: amountSchema });

export const legacyCardFormSchema = cardSchema
  .pick({ name: true, total: true })
  .extend({ remaining: remainingSchema, lastValidDate: localDateSchema.nullable() })
  .check(remainingWithinTotal);

export function createAdjustmentFormSchema(remaining: number) {
  return z
    .object({ direction: z.enum(['add', 'remove']), count: stampCountSchema, note: reasonSchema })
    .refine(({ direction, count }) => direction === 'add' || count <= remaining, {
      path: ['count'],
      error: 'notEnoughStamps',
    });
}

export const optionalReasonFormSchema = z.object({ note: createTextSchema(0, 200, 'reason') });

export function createExpiryFormSchema(today: LocalDate) {
  return optionalReasonFormSchema.extend({
    lastValidDate: localDateSchema.refine((date) => date >= today, 'expiryDate').nullable(),
  });
}

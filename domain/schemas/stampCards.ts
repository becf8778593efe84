import { z } from 'zod';
import {
  amountSchema,
  createIntegerSchema,
  createTextSchema,
  idListSchema,
  idSchema,
  instantSchema,
  nameSchema,
  stampCountSchema,
} from './fields';

export const stampCardTemplateFieldsSchema = z.object({
  name: nameSchema,
  stamps: stampCountSchema,
  price: amountSchema,
  validDays: createIntegerSchema(1, 3650, 'validDays').nullable(),
});

export const stampCardTemplateSetSchema = stampCardTemplateFieldsSchema.partial({
  validDays: true,
});
export const stampCardTemplateUpdateSchema = stampCardTemplateFieldsSchema.partial();

const deltaSchema = createIntegerSchema(-100, 100, 'delta');
export const reasonSchema = createTextSchema(1, 200, 'reason');

const cardSchema = z.object({
  memberId: idSchema,
  name: nameSchema,
  total: stampCountSchema,
  expiresAt: instantSchema.nullish(),
});

export const cardSaleSchema = cardSchema.extend({
  legacy: z.literal(false).optional(),
  templateId: idSchema.nullish(),
  payment: z.object({ method: z.enum(['cash', 'card', 'due', 'free']), amount: amountSchema }),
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
    remaining: createIntegerSchema(0, 100, 'remaining'),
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
  .refine((card) => card.remaining <= card.total, { path: ['remaining'], error: 'remaining' });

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

import { z } from 'zod';
import {
  amountSchema,
  createIntegerSchema,
  createNullableTextSchema,
  createTextSchema,
  idListSchema,
  idSchema,
  instantSchema,
  localTimeSchema,
} from './fields';

export const DEFAULT_CLASS_COLOUR = '#818CF8';
export const MAX_DURATION_MIN = 300;

export const classDetailsSchema = z.object({
  title: createTextSchema(1, 60, 'title'),
  durationMin: createIntegerSchema(5, MAX_DURATION_MIN, 'duration'),
  capacity: createIntegerSchema(1, 200, 'capacity'),
  price: amountSchema,
  colour: z.string('colour').regex(/^#[0-9A-Fa-f]{6}$/, 'colour'),
  location: createNullableTextSchema(100, 'location'),
});

const REQUIRED_DETAILS = { title: true, durationMin: true, capacity: true, price: true } as const;

export const classTemplateFieldsSchema = classDetailsSchema.extend({
  weekday: createIntegerSchema(0, 6, 'weekday').nullable(),
  startTime: localTimeSchema.nullable(),
});

export const classTemplateUpdateSchema = classTemplateFieldsSchema
  .extend({ addRegularIds: idListSchema, removeRegularIds: idListSchema })
  .partial();

export const classTemplateSetSchema = classTemplateUpdateSchema.required(REQUIRED_DETAILS);

export const sessionFieldsSchema = classDetailsSchema.extend({
  startsAt: instantSchema,
  published: z.boolean(),
});

export const sessionSetSchema = sessionFieldsSchema
  .extend({
    templateId: idSchema.nullable(),
    seriesId: idSchema.nullable(),
    bookMemberIds: idListSchema,
  })
  .partial()
  .required({ ...REQUIRED_DETAILS, startsAt: true });

export const sessionUpdateSchema = sessionFieldsSchema
  .extend({
    status: z.enum(['scheduled', 'closed', 'cancelled']),
    /** With status "closed": records a due for each attended member without a payment. */
    blanksAsDue: z.boolean(),
    /** With status "cancelled": the payments whose money was given back. */
    refundPaymentIds: idListSchema,
    /** Members to book into the session. */
    bookMemberIds: idListSchema,
  })
  .partial();

export const bookingSetSchema = z.object({ sessionId: idSchema, memberId: idSchema });
export const bookingUpdateSchema = z.object({ status: z.literal('cancelled') });

import { z } from 'zod';
import {
  amountSchema,
  createIntegerSchema,
  createNullableTextSchema,
  createTextSchema,
  idListSchema,
  idSchema,
  instantSchema,
  localDateSchema,
  localTimeSchema,
} from './fields';

export const CLASS_COLOURS = [
  { name: 'indigo', value: '#818CF8' },
  { name: 'blue', value: '#38BDF8' },
  { name: 'teal', value: '#2DD4BF' },
  { name: 'lime', value: '#84CC16' },
  { name: 'orange', value: '#FB923C' },
  { name: 'pink', value: '#F472B6' },
  { name: 'violet', value: '#C084FC' },
] as const;

export const DEFAULT_CLASS_COLOUR = CLASS_COLOURS[0].value;
export const MAX_DURATION_MIN = 300;
export const MAX_WEEK_COUNT = 26;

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

export type ClassTemplateFields = z.output<typeof classTemplateFieldsSchema>;

export const classTemplateUpdateSchema = classTemplateFieldsSchema
  .extend({ addRegularIds: idListSchema, removeRegularIds: idListSchema })
  .partial();

export const classTemplateSetSchema = classTemplateUpdateSchema.required(REQUIRED_DETAILS);

/** The first start of a weekly repeat in the studio's wall time, and its number of sessions. */
export const weeklyRepeatSchema = z.object({
  date: localDateSchema,
  time: localTimeSchema,
  weekCount: createIntegerSchema(1, MAX_WEEK_COUNT, 'weeks'),
});

export type WeeklyRepeat = z.output<typeof weeklyRepeatSchema>;

/** A session as the owner enters it, with its start in the studio's wall time. */
export const sessionInputSchema = classDetailsSchema.extend({
  date: localDateSchema,
  time: localTimeSchema,
  published: z.boolean(),
  /** Books the template's regulars in when the session becomes published. */
  bookRegulars: z.boolean(),
});

export type SessionInput = z.output<typeof sessionInputSchema>;

const sessionFieldsSchema = classDetailsSchema.extend({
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

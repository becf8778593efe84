import { z } from 'zod';
import { COLLECTIONS } from '../records';
import {
  bookingSetSchema,
  bookingUpdateSchema,
  classTemplateSetSchema,
  classTemplateUpdateSchema,
  sessionSetSchema,
  sessionUpdateSchema,
} from '../schemas/classes';
import { idSchema, instantSchema } from '../schemas/fields';
import { memberSetSchema, memberUpdateSchema } from '../schemas/member';
import { attendanceSetSchema, reviewUpdateSchema, settlementSetSchema } from '../schemas/payments';
import {
  stampAdjustmentSchema,
  stampCardSetSchema,
  stampCardTemplateSetSchema,
  stampCardTemplateUpdateSchema,
  stampCardUpdateSchema,
} from '../schemas/stampCards';
import { studioUpdateSchema } from '../schemas/studio';

const emptySchema = z.object({});

/** Every supported write, keyed by `<collection>.<op>`. */
export const PAYLOAD_SCHEMAS = {
  'studios.update': studioUpdateSchema,
  'members.set': memberSetSchema,
  'members.update': memberUpdateSchema,
  'members.delete': emptySchema,
  'classTemplates.set': classTemplateSetSchema,
  'classTemplates.update': classTemplateUpdateSchema,
  'classTemplates.delete': emptySchema,
  'sessions.set': sessionSetSchema,
  'sessions.update': sessionUpdateSchema,
  'sessions.delete': emptySchema,
  'attendances.set': attendanceSetSchema,
  'bookings.set': bookingSetSchema,
  'bookings.update': bookingUpdateSchema,
  'payments.set': settlementSetSchema,
  'payments.delete': emptySchema,
  'stampCardTemplates.set': stampCardTemplateSetSchema,
  'stampCardTemplates.update': stampCardTemplateUpdateSchema,
  'stampCardTemplates.delete': emptySchema,
  'stampCards.set': stampCardSetSchema,
  'stampCards.update': stampCardUpdateSchema,
  'stampEvents.set': stampAdjustmentSchema,
  'reviews.update': reviewUpdateSchema,
};

export type WriteType = keyof typeof PAYLOAD_SCHEMAS;
export type Payload<T extends WriteType> = z.output<(typeof PAYLOAD_SCHEMAS)[T]>;
export type PayloadInput<T extends WriteType> = z.input<(typeof PAYLOAD_SCHEMAS)[T]>;

/** A user action before it is given an id and a time. */
export type WriteRequest = {
  [T in WriteType]: { type: T; docId: string; payload: PayloadInput<T> };
}[WriteType];

/** A write whose payload has passed its schema. */
export type ValidWrite<K extends WriteType = WriteType> = {
  [T in K]: { type: T; docId: string; payload: Payload<T> };
}[K];

export const pendingWriteSchema = z.object({
  id: idSchema,
  collection: z.enum(COLLECTIONS),
  docId: z.string().max(73).toLowerCase(),
  op: z.enum(['set', 'update', 'delete']),
  payload: z.record(z.string(), z.unknown()).nullish(),
  queuedAt: instantSchema,
  /** The id of the first attempt, when the user retries a refused write. */
  retryOf: idSchema.optional(),
});

export type PendingWrite = z.output<typeof pendingWriteSchema>;

export function createPendingWrite(
  request: WriteRequest,
  id: string,
  queuedAt: string,
): PendingWrite {
  const [collection, op] = request.type.split('.') as [
    PendingWrite['collection'],
    PendingWrite['op'],
  ];
  // The JSON round trip drops undefined fields, so the phone applies what the server receives.
  const payload = JSON.parse(JSON.stringify(request.payload)) as Record<string, unknown>;
  return { id, collection, docId: request.docId, op, payload, queuedAt };
}

import { z } from 'zod';
import type { Session } from '../records';
import { emailSchema, idSchema, nameSchema } from '../schemas/fields';
import { toSingleLine } from '../text';

export const clientSchema = z.object({
  name: z.string('name').overwrite(toSingleLine).pipe(nameSchema),
  email: emailSchema,
});

export const bookingRequestSchema = clientSchema.extend({ sessionId: idSchema });

export type Client = z.output<typeof clientSchema>;
export type BookingRequest = z.output<typeof bookingRequestSchema>;

/** The fields of a session that anyone may read. */
export const PUBLIC_SESSION_FIELDS = [
  'id',
  'title',
  'startsAt',
  'durationMin',
  'location',
  'price',
  'colour',
] as const;

export type PublicSession = Pick<Session, (typeof PUBLIC_SESSION_FIELDS)[number]>;

export interface PublicSessionsResponse {
  sessions: (PublicSession & { freePlaces: number })[];
  /** The `page` parameter that gives the later sessions, if there are any. */
  nextPage: number | null;
}

export interface BookingOverview {
  /** A studio's booking link is this text followed by its slug. */
  linkPrefix: string;
  /** Published sessions that have not started and are not cancelled. */
  publishedCount: number;
}

export interface SlugAvailability {
  isAvailable: boolean;
}

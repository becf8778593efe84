import { z } from 'zod';
import {
  createIntegerSchema,
  currencySchema,
  nameSchema,
  slugSchema,
  timeZoneSchema,
} from './fields';

export const studioDetailsSchema = z.object({
  name: nameSchema,
  currency: currencySchema,
  timeZone: timeZoneSchema,
});

export const bookingSettingsSchema = z.object({
  bookingEnabled: z.boolean(),
  slug: slugSchema,
  bookingCutoffHours: createIntegerSchema(0, 168, 'cutoffHours'),
});

export const studioUpdateSchema = studioDetailsSchema.extend(bookingSettingsSchema.shape).partial();

export type StudioDetails = z.output<typeof studioDetailsSchema>;

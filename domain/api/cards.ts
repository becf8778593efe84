import { z } from 'zod';
import type { StampCard, StampEvent } from '../records';
import { createIntegerSchema, idSchema, instantSchema, localDateSchema } from '../schemas/fields';
import { reasonSchema } from '../schemas/stampCards';

export const CARD_PAGE_SIZE = 20;

export const finishedCardsQuerySchema = z
  .object({
    memberId: idSchema.optional(),
    templateId: idSchema.optional(),
    /** The id of the previous page's last card. */
    after: idSchema.optional(),
  })
  .refine((query) => query.memberId ?? query.templateId, 'memberId or templateId is required');

export const activityQuerySchema = z.object({
  before: instantSchema,
  /** The id of the previous page's last event. */
  after: idSchema.optional(),
});

export const extensionFieldsSchema = z.object({
  dayCount: createIntegerSchema(1, 366, 'extensionDays'),
  /** Also selects expired cards whose last valid date is this date or later. */
  expiredSince: localDateSchema.nullish(),
  note: reasonSchema,
});

/** A request whose `id` was already applied changes nothing. */
export const extensionRequestSchema = extensionFieldsSchema.extend({ id: idSchema });
export const extensionQuerySchema = z.object({ expiredSince: localDateSchema.optional() });

export type FinishedCardsQuery = z.output<typeof finishedCardsQuerySchema>;
export type ActivityQuery = z.output<typeof activityQuerySchema>;
export type ExtensionRequest = z.output<typeof extensionRequestSchema>;
export type ExtensionQuery = z.output<typeof extensionQuerySchema>;

export interface CardPage {
  cards: StampCard[];
  /** The `after` parameter of the next page, or null on the last page. */
  next: string | null;
}

/** `cards` holds the cards that `events` belong to. */
export interface ActivityPage extends CardPage {
  events: StampEvent[];
}

export interface ExtensionPreview {
  cardCount: number;
  /** The first CARD_PAGE_SIZE cards to expire. */
  cards: StampCard[];
}

export interface ExtensionResponse {
  isRepeat: boolean;
}

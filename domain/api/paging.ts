import { z } from 'zod';
import type { Instant } from '../records';
import { idSchema, instantSchema } from '../schemas/fields';

/** The sort key of a page's last row, in a list that runs from newest to oldest. */
export interface Cursor {
  at: Instant;
  id: string;
}

/** The returned strings sort in the same order as their rows. */
export function formatCursor({ at, id }: Cursor): string {
  return `${at}/${id}`;
}

/** Parses the result of `formatCursor`. */
export const cursorSchema = z
  .string()
  .transform((text) => text.split('/'))
  .pipe(z.tuple([instantSchema, idSchema]))
  .transform(([at, id]): Cursor => ({ at, id }));

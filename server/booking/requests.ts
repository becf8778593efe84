import { z } from 'zod';
import { slugSchema } from '../../domain/schemas/fields';

// The limits apply per IP address, route and server process. A whole class may share one Wi-Fi.

export const PUBLIC_READ_OPTIONS = {
  config: { access: 'public', rateLimit: { max: 1200, timeWindow: '1 minute' } },
} as const;

export const PUBLIC_WRITE_OPTIONS = {
  // Counted after the body is parsed, so that a limited form keeps its values.
  config: {
    access: 'public',
    rateLimit: { max: 300, timeWindow: '1 minute', hook: 'preValidation' },
  },
  bodyLimit: 8 * 1024,
} as const;

export const slugParamsSchema = z.object({ slug: slugSchema });

export const pageQuerySchema = z.object({
  page: z.coerce.number().int().min(1).max(1000).default(1),
});

/** Accepts any text, so that the page can show an invalid value again beside its error. */
export const bookingFormSchema = z.object({ name: z.string(), email: z.string() });

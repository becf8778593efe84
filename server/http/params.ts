import { z } from 'zod';
import { idSchema } from '../../domain/schemas/fields';

export const idParamsSchema = z.object({ id: idSchema });

import { z } from 'zod';
import {
  createNullableTextSchema,
  createTextSchema,
  idListSchema,
  nullableEmailSchema,
} from './fields';

export const MAX_NOTES_LENGTH = 4000;

export const memberFieldsSchema = z.object({
  firstName: createTextSchema(1, 60, 'firstName'),
  lastName: createNullableTextSchema(60, 'lastName'),
  email: nullableEmailSchema,
  phone: createNullableTextSchema(40, 'phone'),
  notes: createTextSchema(0, MAX_NOTES_LENGTH, 'notes'),
  assignedTemplateIds: idListSchema,
  archived: z.boolean(),
});

export const memberUpdateSchema = memberFieldsSchema.partial();
export const memberSetSchema = memberUpdateSchema.required({ firstName: true });

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import { sessionInputSchema, weeklyRepeatSchema } from '../../../../domain/schemas/classes';
import { idSchema } from '../../../../domain/schemas/fields';

export const sessionFormSchema = sessionInputSchema.extend({
  templateId: idSchema.nullable(),
  weekCount: weeklyRepeatSchema.shape.weekCount,
});

export type SessionFormValues = z.output<typeof sessionFormSchema>;

export function useSessionForm(
  defaultValues: Omit<SessionFormValues, 'weekCount' | 'bookRegulars'>,
) {
  return useForm<SessionFormValues>({
    resolver: zodResolver(sessionFormSchema),
    defaultValues: { ...defaultValues, weekCount: 1, bookRegulars: true },
  });
}

import type { Control } from 'react-hook-form';
import type { z } from 'zod';
import type { Member } from '../../../../domain/records';
import { memberFieldsSchema } from '../../../../domain/schemas/member';

export const memberFormSchema = memberFieldsSchema.omit({ archived: true });

export type MemberFormValues = z.output<typeof memberFormSchema>;
export type MemberFormControl = Control<MemberFormValues>;

export function getFormValues(member: Member | undefined): MemberFormValues {
  return {
    firstName: member?.firstName ?? '',
    lastName: member?.lastName ?? '',
    email: member?.email ?? '',
    phone: member?.phone ?? '',
    notes: member?.notes ?? '',
    // Sorted, so that the same selection always compares equal.
    assignedTemplateIds: [...(member?.assignedTemplateIds ?? [])].sort(),
  };
}

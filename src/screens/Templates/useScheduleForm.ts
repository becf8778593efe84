import { zodResolver } from '@hookform/resolvers/zod';
import xor from 'lodash/xor';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import type { ClassTemplate, LocalDate } from '../../../domain/records';
import { findLatestSession, getNextTemplateStart } from '../../../domain/schedule/templateSchedule';
import { weeklyRepeatSchema } from '../../../domain/schemas/classes';
import { useQueryStatus } from '../../api/useQueryStatus';
import { useNow } from '../../hooks/useNow';
import { useStudio } from '../../hooks/useStudio';
import { useRecords } from '../../store/hooks';
import { DEFAULT_WEEK_COUNT } from '../Diary/fields/WeekCountField';
import { useIsQueueSent, useSchedulePreviewQuery } from '../Diary/scheduleApi';

const scheduleFormSchema = weeklyRepeatSchema.extend({
  published: z.boolean(),
  bookRegulars: z.boolean(),
  excludedDates: z.array(z.string()),
});

export type ScheduleFormValues = z.output<typeof scheduleFormSchema>;

/** Holds the Schedule form, and previews its dates on the server. */
export function useScheduleForm(template: ClassTemplate) {
  const { timeZone } = useStudio();
  const now = useNow();
  const wasPublished = useRecords((records) => findLatestSession(records, template.id)?.published);
  const form = useForm<ScheduleFormValues>({
    resolver: zodResolver(scheduleFormSchema),
    mode: 'onChange',
    defaultValues: {
      ...getNextTemplateStart(template, now, timeZone),
      weekCount: DEFAULT_WEEK_COUNT,
      published: wasPublished ?? false,
      bookRegulars: true,
      excludedDates: [],
    },
  });
  const [date, time, weekCount, excludedDates] = useWatch({
    control: form.control,
    name: ['date', 'time', 'weekCount', 'excludedDates'],
  });
  const isQueueSent = useIsQueueSent();
  const query = useSchedulePreviewQuery(
    { templateId: template.id, date, time },
    { skip: !isQueueSent },
  );
  const dates = query.currentData?.dates.slice(0, weekCount) ?? [];

  return {
    form,
    load: useQueryStatus(query),
    dates,
    selectedDates: dates
      .filter((entry) => entry.status === 'available' && !excludedDates.includes(entry.date))
      .map((entry) => entry.date),
    toggleDate: (toggledDate: LocalDate) =>
      form.setValue('excludedDates', xor(excludedDates, [toggledDate]), { shouldDirty: true }),
  };
}

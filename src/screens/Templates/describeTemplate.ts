import type { TFunction } from 'i18next';
import type { ClassTemplate } from '../../../domain/records';
import { formatWeekday } from '../../../domain/time';
import { joinDetails } from '../../hooks/useFormat';

/** "Thursdays 18:00 · 60 min · 12 places" */
export function describeTemplate(template: ClassTemplate, t: TFunction): string {
  const { weekday, startTime, durationMin, capacity } = template;
  const day =
    weekday !== null && t('templates.everyWeek', { weekday: formatWeekday(weekday, 'dddd') });
  return joinDetails(
    [day, startTime].filter(Boolean).join(' ') || t('templates.anyTime'),
    t('diary.minutes', { count: durationMin }),
    t('templates.places', { count: capacity }),
  );
}

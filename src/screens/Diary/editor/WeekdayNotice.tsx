import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatWeekday, getWeekday } from '../../../../domain/time';
import { Notice } from '../../../components/Notice';
import { useRecords } from '../../../store/hooks';
import type { SessionFormValues } from './sessionForm';

/** Points out a date that is not on the template's weekday, since a template keeps the date. */
export function WeekdayNotice() {
  const { t } = useTranslation();
  const { control } = useFormContext<SessionFormValues>();
  const [templateId, date] = useWatch({ control, name: ['templateId', 'date'] });
  const weekday = useRecords(
    (records) => records.get('classTemplates', templateId)?.weekday ?? null,
  );
  if (weekday === null || weekday === getWeekday(date)) return null;
  return (
    <Notice
      tone="accent"
      message={t('diary.editor.otherWeekday', { weekday: formatWeekday(weekday, 'dddd') })}
    />
  );
}

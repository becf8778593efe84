import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatWeekday, WEEKDAYS } from '../../../domain/time';
import { DateTimeField } from '../../components/form/DateTimeField';
import { SelectField } from '../../components/form/SelectField';
import { Fill, Row } from '../../components/Row';
import type { TemplateFormValues } from './templateForm';

export function WeeklySlotFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<TemplateFormValues>();
  const weekdayOptions = [
    ...WEEKDAYS.map((value) => ({ value, label: formatWeekday(value, 'dddd') })),
    { value: null, label: t('templates.anyDay') },
  ];
  return (
    <Row align="flex-start" gap="md">
      <Fill>
        <SelectField
          control={control}
          name="weekday"
          label={t('templates.editor.weekday')}
          options={weekdayOptions}
        />
      </Fill>
      <Fill>
        <DateTimeField
          control={control}
          name="startTime"
          mode="time"
          label={t('diary.field.time')}
          emptyText={t('templates.anyTime')}
        />
      </Fill>
    </Row>
  );
}

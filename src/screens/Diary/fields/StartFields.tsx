import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { WallTime } from '../../../../domain/time';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { Fill, Row } from '../../../components/Row';

export function StartFields({ dateLabel }: { dateLabel: string }) {
  const { t } = useTranslation();
  const { control } = useFormContext<WallTime>();
  return (
    <Row align="flex-start" gap="md">
      <Fill>
        <DateTimeField control={control} name="date" mode="date" label={dateLabel} />
      </Fill>
      <Fill>
        <DateTimeField control={control} name="time" mode="time" label={t('diary.field.time')} />
      </Fill>
    </Row>
  );
}

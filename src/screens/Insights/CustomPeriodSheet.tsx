import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { createPeriodSchema } from '../../../domain/api/insights';
import { listPresetPeriods } from '../../../domain/insights/periods';
import type { DateRange } from '../../../domain/time';
import { Button } from '../../components/Button';
import { DateTimeField } from '../../components/form/DateTimeField';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import type { Period } from './usePeriod';

const periodSchema = createPeriodSchema({ reversed: 'periodReversed', tooLong: 'periodTooLong' });

interface Props {
  period: Period;
  onClose: () => void;
}

export function CustomPeriodSheet({ period, onClose }: Props) {
  const { t } = useTranslation();
  const {
    control,
    handleSubmit,
    trigger,
    formState: { isSubmitted },
  } = useForm({
    resolver: zodResolver(periodSchema),
    defaultValues: period.range,
  });

  // The range's error belongs to `to`, which the form does not validate when `from` changes.
  const from = useWatch({ control, name: 'from' });
  useEffect(() => {
    if (isSubmitted) void trigger('to');
  }, [from, isSubmitted, trigger]);

  function applyRange(range: DateRange) {
    period.selectRange(range);
    onClose();
  }

  return (
    <Sheet
      title={t('insights.period.sheetTitle')}
      onClose={onClose}
      footer={<Button label={t('insights.period.apply')} onPress={handleSubmit(applyRange)} />}
    >
      <Row wrap>
        {listPresetPeriods(period.today).map(({ name, range }) => (
          <Button
            key={name}
            variant="tonal"
            label={t(`insights.period.presets.${name}`)}
            onPress={() => applyRange(range)}
            style={styles.preset}
          />
        ))}
      </Row>
      <DateTimeField control={control} name="from" mode="date" label={t('insights.period.from')} />
      <DateTimeField control={control} name="to" mode="date" label={t('insights.period.to')} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preset: { flexGrow: 1 },
});

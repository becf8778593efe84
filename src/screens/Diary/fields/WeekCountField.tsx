import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { WeeklyRepeat } from '../../../../domain/schemas/classes';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { IntegerField } from '../../../components/form/NumberField';
import { Fill, Row } from '../../../components/Row';

export const DEFAULT_WEEK_COUNT = 12;
const PRESETS = [4, 6, 12, 26].map((value) => ({ value, label: String(value) }));

export function WeekCountField() {
  const { t } = useTranslation();
  const { control } = useFormContext<WeeklyRepeat>();
  const { field } = useController({ control, name: 'weekCount' });
  const presetsLabel = t('diary.field.weekPresets');
  return (
    <Row align="flex-start" gap="md">
      <Fill>
        <IntegerField control={control} name="weekCount" label={t('diary.field.weeks')} />
      </Fill>
      <FieldFrame label={presetsLabel}>
        <ChoiceChips
          label={presetsLabel}
          options={PRESETS}
          value={field.value}
          onChange={field.onChange}
        />
      </FieldFrame>
    </Row>
  );
}

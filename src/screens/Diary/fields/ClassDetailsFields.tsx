import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ClassDetails } from '../../../../domain/records';
import { DEFAULT_CLASS_COLOUR } from '../../../../domain/schemas/classes';
import { IntegerField, MoneyField } from '../../../components/form/NumberField';
import { TextField } from '../../../components/form/TextField';
import { Fill, Row } from '../../../components/Row';
import { SectionHeading } from '../../../components/SectionHeading';
import { ColourField } from './ColourField';

export const DEFAULT_CLASS_DETAILS: ClassDetails = {
  title: '',
  durationMin: 60,
  capacity: 12,
  price: 0,
  colour: DEFAULT_CLASS_COLOUR,
  location: null,
};

/** The fields that the session and template editors share. Needs a FormProvider. */
export function ClassDetailsFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<ClassDetails>();
  return (
    <>
      <SectionHeading title={t('diary.field.details')} />
      <Row align="flex-start" gap="md">
        <Fill>
          <IntegerField control={control} name="durationMin" label={t('diary.field.duration')} />
        </Fill>
        <Fill>
          <IntegerField control={control} name="capacity" label={t('diary.field.capacity')} />
        </Fill>
      </Row>
      <MoneyField control={control} name="price" label={t('diary.field.price')} />
      <TextField
        control={control}
        name="location"
        label={t('diary.field.location')}
        placeholder={t('diary.field.optional')}
      />
      <ColourField />
    </>
  );
}

import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { StudioDetails } from '../../../domain/schemas/studio';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { CURRENCY_OPTIONS, TIME_ZONE_OPTIONS } from './studioOptions';

interface Props {
  control: Control<StudioDetails>;
  isCurrencyFixed?: boolean;
}

export function StudioFields({ control, isCurrencyFixed = false }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('auth.studioFields.name')}
        autoCapitalize="words"
      />
      <SelectField
        control={control}
        name="currency"
        label={t('auth.studioFields.currency')}
        hint={t(`settings.details.${isCurrencyFixed ? 'currencyFixedHint' : 'currencyHint'}`)}
        options={CURRENCY_OPTIONS}
        disabled={isCurrencyFixed}
      />
      <SelectField
        control={control}
        name="timeZone"
        label={t('auth.studioFields.timeZone')}
        hint={t('settings.details.timeZoneHint')}
        options={TIME_ZONE_OPTIONS}
      />
    </>
  );
}

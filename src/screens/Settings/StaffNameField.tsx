import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '../../components/form/OutlinedInput';
import { TextField } from '../../components/form/TextField';

export function StaffNameField<Values extends FieldValues>(
  props: Pick<FieldProps<Values>, 'control' | 'name'> & { autoFocus?: boolean },
) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('settings.team.name')}
      hint={t('settings.team.nameHint')}
      autoCapitalize="words"
      {...props}
    />
  );
}

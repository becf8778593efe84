import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { studioDetailsSchema } from '../../../domain/schemas/studio';
import { Button } from '../../components/Button';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { createStudio, signOut } from '../../store/accountActions';
import { useAppDispatch } from '../../store/hooks';
import { AuthLayout } from './AuthLayout';
import { CURRENCY_OPTIONS, getDeviceDefaults, TIME_ZONE_OPTIONS } from './studioOptions';

export function CreateStudioScreen({ email }: { email: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction, isRunning } = useAsyncAction();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(studioDetailsSchema),
    defaultValues: getDeviceDefaults(),
  });
  return (
    <AuthLayout
      title={t('auth.createStudio.title')}
      message={t('auth.createStudio.message', { email })}
    >
      <TextField
        control={control}
        name="name"
        label={t('auth.createStudio.name')}
        autoCapitalize="words"
      />
      <SelectField
        control={control}
        name="currency"
        label={t('auth.createStudio.currency')}
        options={CURRENCY_OPTIONS}
      />
      <SelectField
        control={control}
        name="timeZone"
        label={t('auth.createStudio.timeZone')}
        options={TIME_ZONE_OPTIONS}
      />
      <Button
        label={t('auth.createStudio.submit')}
        loading={isRunning}
        onPress={() => runAction(handleSubmit((details) => dispatch(createStudio(details))))}
      />
      <Button
        variant="text"
        label={t('auth.signOut')}
        onPress={() => runAction(() => dispatch(signOut()))}
      />
    </AuthLayout>
  );
}

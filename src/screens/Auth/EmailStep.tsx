import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { signInStartSchema } from '../../../domain/api/account';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { requestSignInCode } from '../../store/accountActions';
import { useAppDispatch } from '../../store/hooks';
import { EMAIL_INPUT_OPTIONS } from './emailInputOptions';

interface Props {
  initialEmail: string;
  onSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onSent }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction, isRunning } = useAsyncAction();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInStartSchema),
    defaultValues: { email: initialEmail },
  });
  const sendCode = () =>
    runAction(
      handleSubmit(async ({ email }) => {
        await dispatch(requestSignInCode(email));
        onSent(email);
      }),
    );
  return (
    <>
      <TextField
        {...EMAIL_INPUT_OPTIONS}
        control={control}
        name="email"
        label={t('auth.email')}
        hint={initialEmail ? undefined : t('auth.emailHint')}
        autoComplete="email"
        returnKeyType="send"
        onSubmitEditing={sendCode}
      />
      <Button label={t('auth.sendCode')} loading={isRunning} onPress={sendCode} />
    </>
  );
}

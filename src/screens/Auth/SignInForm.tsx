import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { signInStartSchema, signInVerifySchema } from '../../../domain/api/account';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { requestSignInCode, signIn } from '../../store/accountActions';
import { useAppDispatch } from '../../store/hooks';

function EmailStep({
  initialEmail,
  onSent,
}: {
  initialEmail: string;
  onSent: (email: string) => void;
}) {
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
        control={control}
        name="email"
        label={t('auth.email')}
        hint={t('auth.emailHint')}
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={sendCode}
      />
      <Button label={t('auth.sendCode')} loading={isRunning} onPress={sendCode} />
    </>
  );
}

function CodeStep({ email, onBack }: { email: string; onBack: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction, isRunning } = useAsyncAction();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInVerifySchema),
    defaultValues: { email, code: '' },
  });
  const submitCode = () => runAction(handleSubmit(({ code }) => dispatch(signIn(email, code))));
  return (
    <>
      <Text align="center">{t('auth.codeSent', { email })}</Text>
      <TextField
        control={control}
        name="code"
        label={t('auth.code')}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submitCode}
      />
      <Button label={t('auth.signIn')} loading={isRunning} onPress={submitCode} />
      <Button variant="text" label={t('auth.changeEmail')} onPress={onBack} />
    </>
  );
}

export function SignInForm({ initialEmail = '' }: { initialEmail?: string }) {
  const [sentTo, setSentTo] = useState<string | null>(null);
  if (sentTo === null) return <EmailStep initialEmail={initialEmail} onSent={setSentTo} />;
  return <CodeStep email={sentTo} onBack={() => setSentTo(null)} />;
}

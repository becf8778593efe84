import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SIGN_IN_CODE_LENGTH } from '../../../domain/api/account';
import { ApiError } from '../../api/apiClient';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { describeError } from '../../i18n/describeError';
import { signIn } from '../../store/accountActions';
import { useAppDispatch } from '../../store/hooks';
import { CodeField } from './CodeField';
import { ResendButton } from './ResendButton';

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction, isRunning } = useAsyncAction();
  const [code, setCode] = useState('');
  const [errorText, setErrorText] = useState<string | null>(null);
  useAndroidBackButton(onBack);

  async function submitCode(enteredCode: string) {
    if (enteredCode.length < SIGN_IN_CODE_LENGTH) return setErrorText(t('validation.code'));
    try {
      await dispatch(signIn(email, enteredCode));
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'wrong_code')) throw error;
      setCode('');
      setErrorText(describeError(error));
    }
  }

  function changeCode(enteredCode: string) {
    setCode(enteredCode);
    setErrorText(null);
    if (enteredCode.length === SIGN_IN_CODE_LENGTH) runAction(() => submitCode(enteredCode));
  }

  return (
    <>
      <View>
        <Text color="secondary" align="center">
          {t('auth.codeSent')}
        </Text>
        <Text variant="subheading" align="center">
          {email}
        </Text>
      </View>
      <CodeField code={code} errorText={errorText} onChange={changeCode} />
      <Button
        label={t('auth.signIn')}
        loading={isRunning}
        onPress={() => runAction(() => submitCode(code))}
      />
      <View>
        <ResendButton email={email} onSent={() => changeCode('')} />
        <Button variant="text" label={t('auth.changeEmail')} onPress={onBack} />
      </View>
    </>
  );
}

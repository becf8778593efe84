import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FormContent } from '../../components/form/FormContent';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { selectPendingCount } from '../../store/selectors';
import { SignInForm } from '../Auth/SignInForm';
import type { ScreenProps } from '../routes';

export function SignInAgainScreen({ navigation }: ScreenProps<'SignInAgain'>) {
  const { t } = useTranslation();
  const { isExpired, credentials } = useAppSelector((state) => state.auth);
  const count = useAppSelector(selectPendingCount);

  useEffect(() => {
    if (!isExpired) navigation.goBack();
  }, [isExpired, navigation]);

  return (
    <Screen title={t('sync.signInAgain.title')}>
      <FormContent>
        <Text color="secondary">{t('sync.signInAgain.message', { count })}</Text>
        <SignInForm initialEmail={credentials?.account.email} />
      </FormContent>
    </Screen>
  );
}

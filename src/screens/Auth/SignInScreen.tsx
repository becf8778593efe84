import { useTranslation } from 'react-i18next';
import { AuthLayout } from './AuthLayout';
import { SignInForm } from './SignInForm';

export function SignInScreen() {
  const { t } = useTranslation();
  return (
    <AuthLayout title={t('common.appName')} message={t('auth.tagline')}>
      <SignInForm />
    </AuthLayout>
  );
}

import { useTranslation } from 'react-i18next';
import { AuthLayout } from './AuthLayout';
import { SignInForm } from './SignInForm';
import { WelcomeBenefits } from './WelcomeBenefits';

export function SignInScreen({ initialEmail }: { initialEmail?: string }) {
  const { t } = useTranslation();
  return (
    <AuthLayout title={t('common.appName')} message={t('auth.tagline')}>
      <SignInForm initialEmail={initialEmail} introduction={<WelcomeBenefits />} />
    </AuthLayout>
  );
}

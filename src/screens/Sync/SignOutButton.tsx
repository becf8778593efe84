import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useAccountDialogs } from '../Auth/useAccountDialogs';

export function SignOutButton() {
  const { t } = useTranslation();
  const { confirmSignOut } = useAccountDialogs();
  return <Button variant="text" label={t('auth.signOut')} onPress={confirmSignOut} />;
}

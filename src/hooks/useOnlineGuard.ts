import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../components/DialogProvider';
import { useIsOnline } from '../store/hooks';
import { useIsSignInExpired } from './useIsSignInExpired';

/** Returns a function that runs `action` when online, and otherwise explains why it cannot. */
export function useOnlineGuard(): (action: () => void) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation, showMessage } = useDialog();
  const isOnline = useIsOnline();
  const isSignInExpired = useIsSignInExpired();

  async function offerSignIn(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('common.needsSignIn.title'),
      message: t('common.needsSignIn.actionMessage'),
      confirmLabel: t('sync.signInAgain.title'),
    });
    if (isConfirmed) navigation.navigate('SignInAgain');
  }

  return (action) => {
    if (isOnline) action();
    else if (isSignInExpired) void offerSignIn();
    else void showMessage(t('common.needsConnection', { returnObjects: true }));
  };
}

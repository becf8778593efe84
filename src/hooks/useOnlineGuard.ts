import { useTranslation } from 'react-i18next';
import { useDialog } from '../components/DialogProvider';
import { useIsOnline } from '../store/hooks';

/** Returns a function that runs `action` when online, and otherwise explains why it cannot. */
export function useOnlineGuard(): (action: () => void) => void {
  const { t } = useTranslation();
  const { showMessage } = useDialog();
  const isOnline = useIsOnline();
  return (action) => {
    if (isOnline) action();
    else
      void showMessage({
        title: t('common.needsConnection.title'),
        message: t('common.needsConnection.message'),
      });
  };
}

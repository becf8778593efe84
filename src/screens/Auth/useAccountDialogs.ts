import { useTranslation } from 'react-i18next';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { closeAccount, signOut, signOutEverywhere } from '../../store/accountActions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPendingCount } from '../../store/selectors';

/** Returns the ways to end a sign-in, each behind its confirmation dialog. */
export function useAccountDialogs() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { confirmAndRun, isRunning } = useConfirmedAction();
  const pendingCount = useAppSelector(selectPendingCount);
  const unsentWarning = pendingCount > 0 && {
    title: t('auth.signOutDialog.unsentTitle', { count: pendingCount }),
    message: t('auth.signOutDialog.unsentMessage'),
    confirmLabel: t('auth.signOutDialog.unsentConfirm'),
    destructive: true,
  };

  return {
    isRunning,
    confirmSignOut: () =>
      confirmAndRun({
        title: t('auth.signOutDialog.title'),
        message: t('auth.signOutDialog.message'),
        confirmLabel: t('auth.signOut'),
        ...unsentWarning,
        action: () => dispatch(signOut()),
      }),
    confirmSignOutEverywhere: () =>
      confirmAndRun({
        title: t('auth.signOutEverywhere.title'),
        message: t('auth.signOutEverywhere.message'),
        confirmLabel: t('auth.signOutEverywhere.action'),
        ...unsentWarning,
        action: () => dispatch(signOutEverywhere()),
      }),
    confirmAccountClosure: () =>
      confirmAndRun({
        title: t('auth.closeAccount.title'),
        message: t('auth.closeAccount.message'),
        confirmLabel: t('auth.closeAccount.action'),
        destructive: true,
        action: () => dispatch(closeAccount()),
        successMessage: t('auth.closeAccount.done'),
      }),
  };
}

import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPendingCount } from '../../store/selectors';
import type { RootState } from '../../store/types';
import { syncNow } from '../../sync/syncNow';
import { useTheme } from '../../theme/ThemeProvider';
import { AuthLayout } from '../Auth/AuthLayout';
import { SignInForm } from '../Auth/SignInForm';
import { SignOutButton } from './SignOutButton';

function selectLoadStatus({ connection }: RootState) {
  if (!connection.isReachable) return 'offline';
  return connection.failureCode === null ? 'loading' : 'failed';
}

/** Shown while the phone has no cache: after a sign-in, or when the cache was damaged. */
export function FirstLoadScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const { runAction, isRunning } = useAsyncAction();
  const { isExpired, credentials } = useAppSelector((state) => state.auth);
  const status = useAppSelector(selectLoadStatus);
  const count = useAppSelector(selectPendingCount);

  if (isExpired) {
    return (
      <AuthLayout
        title={t('sync.signInAgain.title')}
        message={t('sync.signInAgain.message', { count })}
      >
        <SignInForm initialEmail={credentials?.account.email} />
        <SignOutButton />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout
      title={t(`sync.firstLoad.${status}.title`)}
      message={t(`sync.firstLoad.${status}.message`)}
    >
      {count > 0 && <Notice message={t('sync.firstLoad.pending', { count })} />}
      {status === 'loading' ? (
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={colors.accentText}
        />
      ) : (
        <Button
          label={t('common.retry')}
          loading={isRunning}
          onPress={() => runAction(() => dispatch(syncNow()))}
        />
      )}
      <SignOutButton />
    </AuthLayout>
  );
}

import { NavigationRouteContext, useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsSignInExpired } from '../hooks/useIsSignInExpired';
import { useAppDispatch } from '../store/hooks';
import { syncNow } from '../sync/syncNow';
import type { LoadedRecords } from '../sync/useLoadedRecords';
import { useTheme } from '../theme/ThemeProvider';
import { space } from '../theme/tokens';
import { Button } from './Button';
import { EmptyView } from './EmptyView';

interface Props extends LoadedRecords {
  offlineMessage?: string;
}

function SignInPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A sheet renders outside every route, and would cover the sign-in screen.
  const isInSheet = useContext(NavigationRouteContext) === undefined;
  return (
    <EmptyView
      icon="lock"
      title={t('common.needsSignIn.title')}
      message={t('common.needsSignIn.loadMessage')}
    >
      {!isInSheet && (
        <Button
          label={t('sync.signInAgain.title')}
          onPress={() => navigation.navigate('SignInAgain')}
        />
      )}
    </EmptyView>
  );
}

/** Stands in for content that is loading, unavailable offline or failed. Renders nothing if ready. */
export function LoadStatus({ status, retry, offlineMessage }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const isSignInExpired = useIsSignInExpired();
  switch (status) {
    case 'ready':
      return null;
    case 'loading':
      return (
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={colors.accentText}
          style={styles.spinner}
        />
      );
    case 'offline':
      if (isSignInExpired) return <SignInPrompt />;
      return (
        <EmptyView
          icon="offline"
          title={t('common.load.offlineTitle')}
          message={offlineMessage ?? t('common.load.offlineMessage')}
        >
          <Button
            variant="outline"
            label={t('common.retry')}
            onPress={() => void dispatch(syncNow())}
          />
        </EmptyView>
      );
    case 'failed':
      return (
        <EmptyView
          icon="warning"
          title={t('common.load.failedTitle')}
          message={t('common.load.failedMessage')}
        >
          <Button variant="outline" label={t('common.retry')} onPress={retry} />
        </EmptyView>
      );
  }
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: space.xxxl },
});

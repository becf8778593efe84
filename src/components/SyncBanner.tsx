import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppSelector, useIsOnline } from '../store/hooks';
import { selectPendingCount } from '../store/selectors';
import { space } from '../theme/tokens';
import { Notice } from './Notice';

export function SyncBanner() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const count = useAppSelector((state) => (isOnline ? 0 : selectPendingCount(state)));
  if (isOnline) return null;
  return <Notice icon="offline" message={t('sync.offline', { count })} style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0, paddingHorizontal: space.lg, paddingVertical: space.sm },
});

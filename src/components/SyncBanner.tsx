import { useNavigation, useRoute } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  selectAttentionCount,
  selectPendingCount,
  selectSyncStatus,
  type SyncStatus,
} from '../store/selectors';
import { saveQueue } from '../sync/studioStorage';
import { TONES, type Tone } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, space } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Notice } from './Notice';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Appearance {
  icon: IconName;
  tone: Tone;
  /** The screen that resolves the condition. It shows no banner for it. */
  route?: 'NeedsAttention' | 'SignInAgain';
}

const APPEARANCES: Record<SyncStatus, Appearance> = {
  unsaved: { icon: 'warning', tone: 'due' },
  expired: { icon: 'lock', tone: 'warning', route: 'SignInAgain' },
  offline: { icon: 'offline', tone: 'warning' },
  weak: { icon: 'offline', tone: 'warning' },
  failing: { icon: 'warning', tone: 'warning' },
  slow: { icon: 'sync', tone: 'warning' },
  attention: { icon: 'bell', tone: 'accent', route: 'NeedsAttention' },
};

function StatusStrip({ status }: { status: SyncStatus }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const currentRoute = useRoute().name;
  const count = useAppSelector(status === 'attention' ? selectAttentionCount : selectPendingCount);
  const { route, ...appearance } = APPEARANCES[status];
  if (route === currentRoute) return null;

  const color = TONES[appearance.tone].text;
  const message = t(`sync.banner.${status}`, { count });
  if (status !== 'unsaved' && status !== 'expired' && status !== 'attention') {
    const spinner = status === 'slow' && (
      <ActivityIndicator
        aria-label={t('sync.sending')}
        color={colors[color]}
        style={styles.spinner}
      />
    );
    return <Notice {...appearance} message={message} trailing={spinner} style={styles.strip} />;
  }
  return (
    <Touchable onPress={() => (route ? navigation.navigate(route) : void dispatch(saveQueue()))}>
      <Notice
        {...appearance}
        message={message}
        style={[styles.strip, styles.pressableStrip]}
        trailing={
          <Row gap="xs">
            <Text variant="label" color={color}>
              {t(`sync.bannerAction.${status}`)}
            </Text>
            <Icon name={route ? 'next' : 'sync'} size={14} color={color} weight="bold" />
          </Row>
        }
      />
    </Touchable>
  );
}

/** Subscribes only to the status, so that a write on a working connection renders nothing. */
export const SyncBanner = memo(function SyncBanner() {
  const status = useAppSelector(selectSyncStatus);
  return status && <StatusStrip status={status} />;
});

const styles = StyleSheet.create({
  strip: { borderRadius: 0, paddingHorizontal: space.lg, paddingVertical: space.sm },
  pressableStrip: { minHeight: MIN_TOUCH_SIZE },
  // No taller than a line of text, so that the strip keeps its height when the spinner ends.
  spinner: { height: space.lg, transform: [{ scale: 0.8 }] },
});

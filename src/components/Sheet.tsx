import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Fill, Row } from './Row';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  /** Takes the full height and leaves scrolling to `children`, for a virtualized list. */
  fullHeight?: boolean;
}

/**
 * A bottom sheet, open while it is mounted. `children` render in a portal one update late, so a
 * text input's state must live inside them, as it does in the form fields.
 */
export function Sheet({ title, subtitle, onClose, footer, fullHeight = false, children }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Overlay
      label={title}
      position="bottom"
      onClose={onClose}
      style={[styles.sheet, fullHeight && styles.fullHeight, { paddingBottom: insets.bottom }]}
    >
      <Row align="flex-start" style={styles.header}>
        <Fill style={styles.titles}>
          <Text role="heading" variant="heading" numberOfLines={3}>
            {title}
          </Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </Fill>
        <IconButton icon="close" color="muted" label={t('common.close')} onPress={onClose} />
      </Row>
      {fullHeight ? (
        <Fill style={styles.content}>{children}</Fill>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      )}
      {footer ? <View style={styles.content}>{footer}</View> : null}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopWidth: 1, borderTopLeftRadius: radius.hero, borderTopRightRadius: radius.hero },
  fullHeight: { flex: 1 },
  header: {
    paddingTop: space.md,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingBottom: space.sm,
  },
  titles: { paddingTop: space.sm },
  content: { padding: space.lg, paddingTop: space.xs, gap: space.md },
});

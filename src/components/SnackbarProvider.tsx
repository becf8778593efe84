import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createRequiredContext } from '../hooks/createRequiredContext';
import { MIN_TOUCH_SIZE, radius, textStyles } from '../theme/tokens';
import { Icon } from './Icon';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

export interface SnackbarContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface SnackbarControls {
  showSnackbar: (content: SnackbarContent) => void;
  /** Dismisses the snackbar if it shows `message`, or in any case if `message` is omitted. */
  dismissSnackbar: (message?: string) => void;
  /** Returns a function that releases the reservation. */
  reserveClearance: (height: number) => () => void;
}

const [SnackbarContext, useSnackbarControls] =
  createRequiredContext<SnackbarControls>('SnackbarContext');

export function useSnackbar(): SnackbarControls['showSnackbar'] {
  return useSnackbarControls().showSnackbar;
}

export function useDismissSnackbar(): SnackbarControls['dismissSnackbar'] {
  return useSnackbarControls().dismissSnackbar;
}

/** Keeps the snackbar above the bottom `height` points while the calling screen is focused. */
export function useSnackbarClearance(height: number): void {
  const { reserveClearance } = useSnackbarControls();
  useFocusEffect(useCallback(() => reserveClearance(height), [height, reserveClearance]));
}

function renderCloseIcon() {
  return <Icon name="close" size={18} color="ground" />;
}

export function SnackbarProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [content, setContent] = useState<(SnackbarContent & { key: number }) | null>(null);
  const [reservations, setReservations] = useState<{ height: number }[]>([]);

  const controls = useMemo(
    (): SnackbarControls => ({
      showSnackbar: (next) => {
        setContent((previous) => ({ ...next, key: (previous?.key ?? 0) + 1 }));
        // iOS has no live regions.
        if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(next.message);
      },
      dismissSnackbar: (message) =>
        setContent((current) =>
          message === undefined || current?.message === message ? null : current,
        ),
      reserveClearance: (height) => {
        const reservation = { height };
        setReservations((current) => [...current, reservation]);
        return () => setReservations((current) => current.filter((other) => other !== reservation));
      },
    }),
    [],
  );

  const hideContent = () => setContent((current) => (current === content ? null : current));
  const bottom = Math.max(insets.bottom, ...reservations.map(({ height }) => height));
  return (
    <SnackbarContext value={controls}>
      {children}
      {content && (
        <KeyboardStickyView offset={{ opened: insets.bottom }} style={[styles.anchor, { bottom }]}>
          <Snackbar
            key={content.key}
            visible
            duration={content.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
            action={
              content.action && {
                ...content.action,
                labelStyle: textStyles.label,
                contentStyle: styles.action,
              }
            }
            icon={renderCloseIcon}
            iconAccessibilityLabel={t('common.hideNotice')}
            onIconPress={hideContent}
            onDismiss={hideContent}
            wrapperStyle={styles.wrapper}
            style={styles.snackbar}
          >
            {content.message}
          </Snackbar>
        </KeyboardStickyView>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  wrapper: { position: 'relative', paddingBottom: 0 },
  snackbar: { borderRadius: radius.control },
  action: { minHeight: MIN_TOUCH_SIZE },
});

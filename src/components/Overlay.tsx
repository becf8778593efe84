import {
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import {
  Keyboard,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createRequiredContext } from '../hooks/createRequiredContext';
import { useAndroidBackButton } from '../hooks/useAndroidBackButton';
import { StudioContext } from '../hooks/useStudio';
import { useTapLock } from '../hooks/useTapLock';
import { useTheme } from '../theme/ThemeProvider';
import { MOTION_DURATION_MS, space } from '../theme/tokens';
import { Fill } from './Row';
import { useDismissSnackbar } from './SnackbarProvider';

const SLIDE_DISTANCE = 48;

/** The ids of the open overlays, bottom first, and their setter. */
const [OverlayStackContext, useOverlayStack] =
  createRequiredContext<[string[], Dispatch<SetStateAction<string[]>>]>('OverlayStackContext');

/** Hosts overlays above `children`, and hides `children` from screen readers while one is open. */
export function OverlayHost({ children }: PropsWithChildren) {
  const overlayStack = useState<string[]>([]);
  const [overlayIds] = overlayStack;
  return (
    <OverlayStackContext value={overlayStack}>
      <Portal.Host>
        <Fill aria-hidden={overlayIds.length > 0} collapsable={false}>
          {children}
        </Fill>
      </Portal.Host>
    </OverlayStackContext>
  );
}

/** Keeps the calling overlay on the stack while it is mounted. */
function useOverlayRegistration(): { isCovered: boolean } {
  const id = useId();
  const [overlayIds, setOverlayIds] = useOverlayStack();
  useEffect(() => {
    setOverlayIds((ids) => [...ids, id]);
    return () => setOverlayIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setOverlayIds]);
  return { isCovered: overlayIds.slice(0, -1).includes(id) };
}

interface Props extends PropsWithChildren {
  label: string;
  position: 'bottom' | 'center';
  onClose: () => void;
  style: StyleProp<ViewStyle>;
}

function OverlayContent({ label, position, onClose, style, children }: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { isCovered } = useOverlayRegistration();
  const progress = useSharedValue(0);
  const { isLocked } = useTapLock(true);
  useAndroidBackButton(onClose);

  useEffect(() => {
    // withTiming jumps to the end when the system's reduce-motion setting is on.
    progress.set(withTiming(1, { duration: MOTION_DURATION_MS }));
  }, [progress]);

  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  return (
    <Animated.View
      aria-hidden={isCovered}
      accessibilityViewIsModal={!isCovered}
      onAccessibilityEscape={onClose}
      style={[styles.overlay, { backgroundColor: colors.scrim }, fadeStyle]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[
          styles.container,
          {
            paddingTop: insets.top + space.xxl,
            justifyContent: position === 'bottom' ? 'flex-end' : 'center',
          },
        ]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={label}
          style={[
            styles.panel,
            { backgroundColor: colors.surface, borderColor: colors.border },
            style,
            slideStyle,
          ]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
      {/* Absorbs the second tap of a double tap on the control that opened the overlay. */}
      {isLocked && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </Animated.View>
  );
}

/** The base of sheets and dialogs. Not a native Modal, because iOS presents only one at a time. */
export function Overlay(props: Props) {
  // The portal's host is above the studio's provider, so the value is provided again inside it.
  const studio = useContext(StudioContext);
  const dismissSnackbar = useDismissSnackbar();
  // Both would cover the overlay's buttons.
  useEffect(() => {
    Keyboard.dismiss();
    dismissSnackbar();
  }, [dismissSnackbar]);
  return (
    <Portal>
      <StudioContext value={studio}>
        <OverlayContent {...props} />
      </StudioContext>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, overflow: 'hidden' },
  container: { flex: 1 },
  panel: { flexShrink: 1 },
});

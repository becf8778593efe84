import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useTheme } from '../../theme/ThemeProvider';
import { MOTION_DURATION_MS, radius } from '../../theme/tokens';

const ACTIVATION_DISTANCE = 16;
const TRIGGER_DISTANCE = 88;
const MAX_DISTANCE = 112;
/** A swipe that starts this close to the row's left edge is left to the system's back gesture. */
const BACK_GESTURE_WIDTH = 40;

interface Props extends PropsWithChildren {
  /** Shown below the row while it is dragged. Null disables the gesture. */
  actionLabel: ReactNode;
  onSwipe: () => void;
  style: StyleProp<ViewStyle>;
}

/** Runs one action on a swipe in either direction. Unlike Swipeable, it never stays open. */
export function SwipeRow({ actionLabel, onSwipe, style, children }: Props) {
  const { colors } = useTheme();
  const [isDragging, setIsDragging] = useState(false);
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const pan = Gesture.Pan()
    .enabled(actionLabel !== null)
    .hitSlop({ left: -BACK_GESTURE_WIDTH })
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsDragging, true))
    .onUpdate(({ translationX }) => offset.set(clamp(translationX, -MAX_DISTANCE, MAX_DISTANCE)))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= TRIGGER_DISTANCE) scheduleOnRN(onSwipe);
      offset.set(
        withTiming(0, { duration: MOTION_DURATION_MS }, () => scheduleOnRN(setIsDragging, false)),
      );
    });

  return (
    <View testID="roster-row">
      {isDragging && (
        <View aria-hidden style={[styles.underlay, { backgroundColor: colors.accentTint }]}>
          <View style={styles.action}>{actionLabel}</View>
          <View style={styles.action}>{actionLabel}</View>
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={dragStyle}>
          <View style={style}>{children}</View>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  underlay: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.card,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  action: { width: MAX_DISTANCE, alignItems: 'center', justifyContent: 'center' },
});

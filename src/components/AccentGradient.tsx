import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';

/** Fills its parent with the gradient of a screen's main action. */
export function AccentGradient({ borderRadius }: { borderRadius: number }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.accent, colors.accentEnd]}
      start={{ x: 0, y: 0.5 }}
      end={{ x: 1, y: 0.5 }}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}

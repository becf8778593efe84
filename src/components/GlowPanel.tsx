import { LinearGradient } from 'expo-linear-gradient';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { radius, space } from '../theme/tokens';
import { Card } from './Card';

/** The most prominent card of a screen, tinted with the accent from its top left corner. */
export function GlowPanel({
  children,
  style,
  ...cardProps
}: Omit<ComponentProps<typeof Card>, 'edgeColor'>) {
  const { colors } = useTheme();
  return (
    <Card style={[styles.panel, style]} {...cardProps}>
      <LinearGradient
        colors={[colors.accentGlow, `${colors.accent}00`]}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.8, y: 0.9 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderRadius: radius.hero,
    paddingHorizontal: space.xl,
    paddingVertical: space.lg,
    gap: space.md,
    overflow: 'hidden',
  },
});

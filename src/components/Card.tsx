import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { radius, space } from '../theme/tokens';
import { Touchable } from './Touchable';

interface Props extends Pick<ViewProps, 'aria-label' | 'children' | 'style' | 'testID'> {
  /** Draws a coloured left edge. */
  edgeColor?: string;
  onPress?: () => void;
}

export function Card({ edgeColor, onPress, style, ...viewProps }: Props) {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.surface, borderColor: colors.border },
    edgeColor !== undefined && { borderLeftWidth: 4, borderLeftColor: edgeColor },
    style,
  ];
  if (onPress) return <Touchable onPress={() => onPress()} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderRadius: radius.card,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});

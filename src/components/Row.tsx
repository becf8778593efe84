import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../theme/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  align?: 'center' | 'flex-start' | 'baseline' | 'stretch';
  wrap?: boolean;
}

export function Row({ gap = 'sm', align = 'center', wrap = false, style, ...viewProps }: Props) {
  return (
    <View
      style={[styles.row, { gap: space[gap], alignItems: align }, wrap && styles.wrap, style]}
      {...viewProps}
    />
  );
}

/** Takes the remaining space of its parent. */
export function Fill({ style, ...viewProps }: ViewProps) {
  return <View style={[styles.fill, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});

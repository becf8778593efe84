import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TONES, type Tone } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { radius, space } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Pill({ label, tone = 'accent', icon, style }: Props) {
  const { colors } = useTheme();
  const { text, ground } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[ground] }, style]}>
      {icon && <Icon name={icon} size={15} color={text} weight="bold" />}
      <Text variant="smallLabel" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});

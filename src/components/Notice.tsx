import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TONES, type Tone } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { radius, space } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** An inline message on a tinted ground. */
export function Notice({ message, tone = 'warning', icon = 'info', trailing, style }: Props) {
  const { colors } = useTheme();
  const { text, ground } = TONES[tone];
  return (
    <Row aria-live="polite" style={[styles.notice, { backgroundColor: colors[ground] }, style]}>
      <Icon name={icon} size={18} color={text} />
      <Text variant="label" color={text} style={styles.message}>
        {message}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.control },
  message: { flex: 1 },
});

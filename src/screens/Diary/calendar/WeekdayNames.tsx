import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { formatWeekday, WEEKDAYS } from '../../../../domain/time';
import { Text } from '../../../components/Text';

/** Hidden from screen readers, because each day's label names its weekday. */
export function WeekdayNames({ style }: { style?: StyleProp<ViewStyle> }) {
  return (
    <View aria-hidden style={[styles.row, style]}>
      {WEEKDAYS.map((weekday) => (
        <Text
          key={weekday}
          variant="caption"
          color="muted"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.name}
        >
          {formatWeekday(weekday, 'ddd')}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  name: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { radius } from '../theme/tokens';
import { Icon } from './Icon';

/** The visual part of a checkbox or radio row. The row carries the role and state. */
export function CheckMark({ checked }: { checked: boolean }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.mark,
        checked
          ? { backgroundColor: colors.accent }
          : { borderWidth: 2, borderColor: colors.muted },
      ]}
    >
      {checked && <Icon name="check" size={16} color="onAccent" weight="bold" />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 28,
    height: 28,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

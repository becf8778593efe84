import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, space } from '../theme/tokens';
import { Row } from './Row';
import type { ChoiceProps } from './SegmentedTabs';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> extends ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
}

/** A wrapping radio group. Paper's Chip is not used because it is smaller than a touch target. */
export function ChoiceChips<Value>({ label, options, value, onChange }: Props<Value>) {
  const { colors } = useTheme();
  return (
    <Row role="radiogroup" aria-label={label} wrap>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.chip,
              isSelected
                ? { backgroundColor: colors.accent, borderColor: colors.accent }
                : { borderColor: colors.muted },
            ]}
          >
            <Text variant="label" color={isSelected ? 'onAccent' : 'secondary'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.pill,
    justifyContent: 'center',
  },
});

import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, space } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value>({ options, value, onChange }: ChoiceProps<Value>) {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      style={[styles.tabs, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && { backgroundColor: colors.accent }]}
          >
            <Text
              variant="label"
              color={isSelected ? 'onAccent' : 'text'}
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderWidth: 1, borderRadius: radius.panel, overflow: 'hidden' },
  tab: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: space.xs,
    justifyContent: 'center',
  },
});

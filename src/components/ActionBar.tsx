import { useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/ThemeProvider';
import { space } from '../theme/tokens';
import { Row } from './Row';
import { useSnackbarClearance } from './SnackbarProvider';

export const ACTION_BAR_HEIGHT = 73;

/** A row of controls pinned to the bottom of the screen, and above the keyboard when it opens. */
export function ActionBar({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(ACTION_BAR_HEIGHT + insets.bottom);
  useSnackbarClearance(height);
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <Row
        gap="md"
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        style={[
          styles.bar,
          {
            paddingBottom: insets.bottom + space.md,
            backgroundColor: colors.surface,
            borderColor: colors.border,
          },
        ]}
      >
        {children}
      </Row>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, paddingHorizontal: space.lg, paddingTop: space.md },
});

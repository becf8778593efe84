import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { ADD_BUTTON_SIZE, radius, space } from '../theme/tokens';
import { AccentGradient } from './AccentGradient';
import { Icon } from './Icon';
import { useSnackbarClearance } from './SnackbarProvider';
import { Touchable } from './Touchable';
import { useBottomInset } from './useBottomInset';

export function AddButton({ label, onPress }: { label: string; onPress: () => void }) {
  const { colors } = useTheme();
  const bottom = useBottomInset() + space.lg;
  useSnackbarClearance(bottom + ADD_BUTTON_SIZE);
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { bottom, boxShadow: `0 4px 12px ${colors.shadow}` }]}
    >
      <AccentGradient borderRadius={radius.panel} />
      <Icon name="add" size={26} color="onAccent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.lg,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: radius.panel,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

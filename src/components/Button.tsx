import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, space } from '../theme/tokens';
import { AccentGradient } from './AccentGradient';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export type ButtonVariant = 'primary' | 'outline' | 'tonal' | 'text' | 'danger';

const VARIANTS: Record<ButtonVariant, { text: ColorName; ground?: ColorName; border?: ColorName }> =
  {
    primary: { text: 'onAccent', ground: 'accent' },
    outline: { text: 'accentText', border: 'muted' },
    tonal: { text: 'accentText', ground: 'accentTint' },
    text: { text: 'accentText' },
    danger: { text: 'due', ground: 'dueGround' },
  };

export interface ButtonProps extends Pick<
  TouchableProps,
  'aria-label' | 'disabled' | 'style' | 'testID'
> {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  loading?: boolean;
  /** Shares the width of a Row with its siblings. */
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading = false,
  fill = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps) {
  const { colors } = useTheme();
  const { text, ground, border } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'text' && styles.textButton,
        ground && { backgroundColor: colors[ground] },
        border && { borderWidth: 1, borderColor: colors[border] },
        fill && styles.fill,
        style,
      ]}
      {...touchableProps}
    >
      {variant === 'primary' && <AccentGradient borderRadius={radius.control} />}
      {loading && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !loading && <Icon name={icon} size={18} color={text} weight="bold" />}
      <Text
        variant={variant === 'text' ? 'label' : 'subheading'}
        color={text}
        align="center"
        style={[styles.label, variant !== 'text' && styles.largeLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  textButton: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: space.sm },
  fill: { flex: 1 },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 14, lineHeight: 20 },
});

import { Text as NativeText, type TextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { textStyles, type TextVariant } from '../theme/tokens';

const MAX_FONT_SCALE = 2;

interface Props extends TextProps {
  variant?: TextVariant;
  /** Defaults to "secondary" for a caption and "text" otherwise. */
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...textProps }: Props) {
  const { colors } = useTheme();
  const colorName = color ?? (variant === 'caption' ? 'secondary' : 'text');
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyles[variant], { color: colors[colorName], textAlign: align }, style]}
      {...textProps}
    />
  );
}

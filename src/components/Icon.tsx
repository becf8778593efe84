import { memo } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { GLYPHS, type IconName } from './glyphs';

export type { IconName };

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  weight?: 'regular' | 'bold' | 'duotone' | 'fill';
}

/** Decorative: the surrounding control carries the accessibility label. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  color = 'accentText',
  weight = 'regular',
}: Props) {
  const { colors } = useTheme();
  const Glyph = GLYPHS[name];
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} weight={weight} />
    </View>
  );
});

import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { createMarkSvg } from '../../domain/brand/mark';
import { useTheme } from '../theme/ThemeProvider';
import { AccentGradient } from './AccentGradient';

export function Logo({ size = 72 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.logo, { width: size, height: size }]}>
      <AccentGradient borderRadius={size * 0.28} />
      <View>
        <SvgXml xml={createMarkSvg(colors.onAccent)} width={size * 0.72} height={size * 0.72} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { alignItems: 'center', justifyContent: 'center' },
});

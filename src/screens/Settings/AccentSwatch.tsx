import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { ACCENTS, type AccentName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, space } from '../../theme/tokens';

const SWATCH_SIZE = 40;

interface Props {
  accent: AccentName;
  isSelected: boolean;
  onPress: () => void;
}

export function AccentSwatch({ accent, isSelected, onPress }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fill, gradientEnd } = ACCENTS[accent];
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.option}>
      <View style={[styles.ring, { borderColor: isSelected ? colors.accentText : 'transparent' }]}>
        <LinearGradient
          colors={[fill, gradientEnd]}
          start={{ x: 0.3, y: 0.3 }}
          end={{ x: 1, y: 1 }}
          style={styles.swatch}
        >
          {isSelected && <Icon name="check" size={18} color="onAccent" weight="bold" />}
        </LinearGradient>
      </View>
      <Text variant="caption" color={isSelected ? 'text' : 'secondary'} maxFontSizeMultiplier={1.3}>
        {t(`settings.appearance.accents.${accent}`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, alignItems: 'center', gap: space.xs },
  ring: { padding: 2, borderWidth: 2, borderRadius: radius.pill },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: SWATCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

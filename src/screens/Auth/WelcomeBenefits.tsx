import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Fill, Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, space } from '../../theme/tokens';

const BENEFITS = [
  { name: 'checkIn', icon: 'checkCircle' },
  { name: 'payments', icon: 'stamp' },
  { name: 'offline', icon: 'offline' },
] as const;

export function WelcomeBenefits() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row align="flex-start" style={styles.benefits}>
      {BENEFITS.map(({ name, icon }) => (
        <Fill key={name} style={styles.benefit}>
          <View style={[styles.badge, { backgroundColor: colors.accentTint }]}>
            <Icon name={icon} size={24} weight="duotone" />
          </View>
          <Text variant="caption" align="center">
            {t(`auth.benefits.${name}`)}
          </Text>
        </Fill>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  benefits: { marginBottom: space.xl },
  benefit: { alignItems: 'center', gap: space.sm },
  badge: { padding: space.md, borderRadius: radius.pill },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getShares } from '../../../domain/insights/percentages';
import type { Money } from '../../../domain/records';
import { Fill, Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, space } from '../../theme/tokens';

interface Part {
  name: string;
  amount: Money;
}

function PartLabel({ name, amount, percent, align }: Part & { percent: number; align?: 'right' }) {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormat();
  return (
    <Fill accessible>
      <Text variant="label" align={align}>
        {t('insights.payments.share', { name, percent })}
      </Text>
      <Text variant="caption" align={align}>
        {formatShortMoney(amount)}
      </Text>
    </Fill>
  );
}

/** Splits a total in two. Each label stands under its own end of the bar. */
export function ShareBar({ first, second }: { first: Part; second: Part }) {
  const { colors } = useTheme();
  const [firstShare, secondShare] = getShares(first.amount, second.amount);
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.bar}>
        {firstShare > 0 && (
          <View style={{ flex: firstShare, backgroundColor: colors.accentText }} />
        )}
        {secondShare > 0 && (
          <View style={[styles.second, { flex: secondShare, backgroundColor: colors.accentEnd }]} />
        )}
      </View>
      <Row align="flex-start">
        <PartLabel {...first} percent={firstShare} />
        <PartLabel {...second} percent={secondShare} align="right" />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: space.sm },
  bar: { height: 10, flexDirection: 'row', gap: 2, borderRadius: radius.pill, overflow: 'hidden' },
  second: { opacity: 0.7 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import type { RangeTotals } from '../../../domain/api/insights';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useInsightsFormat } from './useInsightsFormat';
import { useLineStyles, type LineName } from './useLineStyles';
import type { TrendMetric } from './useTrendSeries';

interface Props {
  lineName: LineName;
  metric: TrendMetric;
  /** The selected point, or the whole period. */
  totals: RangeTotals;
}

export function TrendLegend({ lineName, metric, totals }: Props) {
  const { t } = useTranslation();
  const { formatRange, formatCount, formatShortMoney } = useInsightsFormat();
  const lineStyles = useLineStyles();
  const isMoney = metric === 'revenue';
  return (
    <Row accessible testID={`trend-${lineName}`}>
      <Svg aria-hidden width={20} height={4}>
        <Line x1={0} x2={20} y1={2} y2={2} {...lineStyles[lineName]} />
      </Svg>
      <Text variant="caption" style={styles.dates}>
        {formatRange(totals)}
      </Text>
      {isMoney && totals.duesCollected > 0 && (
        <Text variant="caption" color="muted">
          {t('insights.trend.withDues', { total: formatShortMoney(totals.totalReceived) })}
        </Text>
      )}
      <Text variant="label">
        {isMoney ? formatShortMoney(totals.revenue) : formatCount(totals.attendance)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  dates: { flex: 1 },
});

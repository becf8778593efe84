import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { InsightsReport } from '../../../domain/api/insights';
import { getChange, toPercent } from '../../../domain/insights/percentages';
import { Card } from '../../components/Card';
import { Fill, Row } from '../../components/Row';
import { Divider } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { space } from '../../theme/tokens';
import { HeadlineFigures, SecondaryFigures, type Figure } from './Figures';
import { useInsightsFormat } from './useInsightsFormat';

export function TotalsCard({ report }: { report: InsightsReport }) {
  const { t } = useTranslation();
  const { formatShortMoney, formatCount, formatComparison } = useInsightsFormat();
  const { current, previous, owed } = report;
  const valueFormatters = {
    revenue: formatShortMoney,
    duesCollected: formatShortMoney,
    totalReceived: formatShortMoney,
    attendance: formatCount,
    memberCount: formatCount,
    averageFill: (ratio: number) => t('insights.percent', { value: toPercent(ratio) }),
  };

  const getFigure = (name: keyof typeof valueFormatters): Figure => ({
    name,
    label: t(`insights.figure.${name}`),
    valueText: valueFormatters[name](current[name]),
    change: getChange(current[name], previous[name]),
  });

  return (
    <Card style={styles.card}>
      <HeadlineFigures figures={[getFigure('revenue'), getFigure('attendance')]} />
      <SecondaryFigures figures={[getFigure('duesCollected'), getFigure('memberCount')]} />
      <SecondaryFigures figures={[getFigure('totalReceived'), getFigure('averageFill')]} />
      <Text variant="caption" color="muted">
        {formatComparison(report)}
      </Text>
      <Divider />
      <Row accessible testID="figure-owed">
        <Fill>
          <Text variant="label">{t('insights.owed.title')}</Text>
          <Text variant="caption">{t('insights.owed.members', { count: owed.memberCount })}</Text>
        </Fill>
        <Text variant="subheading" color={owed.amount > 0 ? 'due' : 'text'}>
          {formatShortMoney(owed.amount)}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, paddingTop: space.lg },
});

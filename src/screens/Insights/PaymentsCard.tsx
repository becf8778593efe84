import { useTranslation } from 'react-i18next';
import type { PeriodFigures } from '../../../domain/api/insights';
import { METHOD_TONES } from '../../components/paymentAppearance';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Divider } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { ChartCard } from './ChartCard';
import { ShareBar } from './ShareBar';

const COUNTED_METHODS = ['stamp', 'free', 'due'] as const;

function getSubtitleKey({ revenue, duesCollected }: PeriodFigures) {
  if (revenue === 0) return 'noRevenue';
  return duesCollected > 0 ? 'sharesWithDues' : 'shares';
}

export function PaymentsCard({ figures }: { figures: PeriodFigures }) {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormat();
  const { revenue, totalReceived, revenueByMethod, revenueByKind, countByMethod } = figures;
  return (
    <ChartCard
      title={t('insights.payments.title')}
      subtitle={t(`insights.payments.${getSubtitleKey(figures)}`, {
        revenue: formatShortMoney(revenue),
        total: formatShortMoney(totalReceived),
      })}
    >
      {revenue > 0 && (
        <>
          <ShareBar
            first={{ name: t('common.method.cash'), amount: revenueByMethod.cash }}
            second={{ name: t('common.method.card'), amount: revenueByMethod.card }}
          />
          <ShareBar
            first={{ name: t('insights.payments.classes'), amount: revenueByKind.class }}
            second={{ name: t('insights.payments.cardSales'), amount: revenueByKind.cardSale }}
          />
        </>
      )}
      <Divider />
      <Text variant="caption">{t('insights.payments.withoutMoney')}</Text>
      <Row wrap>
        {COUNTED_METHODS.map((method) => (
          <Pill
            key={method}
            icon={method}
            tone={countByMethod[method] > 0 ? METHOD_TONES[method] : 'neutral'}
            label={t(`insights.payments.${method}`, { count: countByMethod[method] })}
          />
        ))}
      </Row>
    </ChartCard>
  );
}

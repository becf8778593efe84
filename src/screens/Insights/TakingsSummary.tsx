import { useTranslation } from 'react-i18next';
import type { Takings } from '../../../domain/insights/takings';
import { GlowPanel } from '../../components/GlowPanel';
import { useFormat } from '../../hooks/useFormat';
import { HeadlineFigures, SecondaryFigures } from './Figures';

const METHODS = ['cash', 'card'] as const;
const TOTALS = ['revenue', 'duesCollected', 'totalReceived'] as const;

export function TakingsSummary({ takings }: { takings: Takings }) {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormat();
  return (
    <GlowPanel>
      <HeadlineFigures
        figures={METHODS.map((name) => ({
          name,
          label: t(`insights.takings.${name}`),
          valueText: formatShortMoney(takings[name]),
        }))}
      />
      <SecondaryFigures
        figures={TOTALS.map((name) => ({
          name,
          label: t(`insights.figure.${name}`),
          valueText: formatShortMoney(takings[name]),
        }))}
      />
    </GlowPanel>
  );
}

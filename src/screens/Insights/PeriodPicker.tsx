import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { space } from '../../theme/tokens';
import { CustomPeriodSheet } from './CustomPeriodSheet';
import { DateStepper } from './DateStepper';
import { useInsightsFormat } from './useInsightsFormat';
import type { Period, PeriodUnit } from './usePeriod';

const UNITS: PeriodUnit[] = ['week', 'month', 'custom'];

export const PeriodPicker = memo(function PeriodPicker({ period }: { period: Period }) {
  const { t } = useTranslation();
  const { formatRange } = useInsightsFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.picker}>
      <SegmentedTabs
        options={UNITS.map((unit) => ({ value: unit, label: t(`insights.period.${unit}`) }))}
        value={period.unit}
        onChange={(unit) => (unit === 'custom' ? setIsSheetOpen(true) : period.selectUnit(unit))}
      />
      <DateStepper
        valueText={formatRange(period.range)}
        labels={{
          value: t('insights.period.label'),
          previous: t('insights.period.previous'),
          next: t('insights.period.next'),
        }}
        hasNext={period.range.to < period.today}
        onStep={period.stepPeriod}
        onPressValue={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <CustomPeriodSheet period={period} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  // The stepper's touch targets already leave space below its text.
  picker: { gap: space.xs, marginBottom: -space.sm },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { space } from '../../theme/tokens';
import type { ScreenProps } from '../routes';
import { ClassFillList } from './ClassFillList';
import { HeldSessionList } from './HeldSessionList';
import { useInsightsFormat } from './useInsightsFormat';

const TABS = ['sessions', 'classes'] as const;

export function ClassHistoryScreen({ route }: ScreenProps<'ClassHistory'>) {
  const { range } = route.params;
  const { t } = useTranslation();
  const { formatRange } = useInsightsFormat();
  const [tab, setTab] = useState<(typeof TABS)[number]>('sessions');
  return (
    <Screen
      title={t('insights.history.title')}
      subtitle={formatRange(range)}
      headerContent={
        <View style={styles.tabs}>
          <SegmentedTabs
            options={TABS.map((value) => ({ value, label: t(`insights.history.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        </View>
      }
    >
      {tab === 'sessions' ? <HeldSessionList range={range} /> : <ClassFillList range={range} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: space.lg, paddingBottom: space.md },
});

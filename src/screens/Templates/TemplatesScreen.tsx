import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HelpButton } from '../../components/HelpButton';
import { Screen } from '../../components/Screen';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { space } from '../../theme/tokens';
import { CardTemplateList } from '../Cards/CardTemplateList';
import type { TabRoutes } from '../routes';
import { ClassTemplateList } from './ClassTemplateList';

const TABS = ['classes', 'stampCards'] as const;

const HELP_TOPICS = {
  classes: 'templates',
  schedule: 'calendarAdd',
  regulars: 'members',
  stampCards: 'stampCard',
} as const;

export function TemplatesScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Templates'>) {
  const { t } = useTranslation();
  const tab = route.params?.tab ?? 'classes';
  return (
    <Screen
      title={t('common.tab.Templates')}
      actions={
        <HelpButton
          title={t('templates.help.title')}
          topics={HELP_TOPICS}
          texts={t('templates.help', { returnObjects: true })}
        />
      }
    >
      <View style={styles.tabs}>
        <SegmentedTabs
          options={TABS.map((value) => ({ value, label: t(`templates.tab.${value}`) }))}
          value={tab}
          onChange={(value) => navigation.setParams({ tab: value })}
        />
      </View>
      {tab === 'classes' ? <ClassTemplateList /> : <CardTemplateList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
});

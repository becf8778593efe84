import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listHeldCards } from '../../../domain/cards/status';
import type { Instant } from '../../../domain/records';
import { CardList } from '../../components/CardList';
import { EmptyView } from '../../components/EmptyView';
import { Screen } from '../../components/Screen';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { useNow } from '../../hooks/useNow';
import { useRecords } from '../../store/hooks';
import { space } from '../../theme/tokens';
import type { ScreenProps } from '../routes';
import { CardSummary } from './face/CardSummary';
import { PagingFooter } from '../../components/PagingFooter';
import { useFinishedCards } from './useFinishedCards';

const TABS = ['inUse', 'finished'] as const;

interface ListProps {
  templateId: string;
  now: Instant;
}

function CurrentHolders({ templateId, now }: ListProps) {
  const { t } = useTranslation();
  const cards = useRecords((records) => listHeldCards(records, templateId, now));
  return (
    <CardList
      data={cards}
      renderItem={({ item }) => <CardSummary showHolder card={item} now={now} />}
      ListEmptyComponent={
        <EmptyView
          icon="members"
          title={t('cards.holders.emptyTitle')}
          message={t('cards.holders.emptyMessage')}
        />
      }
    />
  );
}

function PastHolders({ templateId, now }: ListProps) {
  const { t } = useTranslation();
  const { cards, paging } = useFinishedCards({ templateId }, now);
  if (cards.length === 0 && paging.status === 'ready') {
    return (
      <EmptyView
        icon="stampCard"
        title={t('cards.holders.noFinishedTitle')}
        message={t('cards.holders.noFinishedMessage')}
      />
    );
  }
  return (
    <CardList
      data={cards}
      renderItem={({ item }) => <CardSummary showHolder card={item} now={now} />}
      onEndReached={paging.showMore}
      ListFooterComponent={<PagingFooter {...paging} />}
    />
  );
}

export function CardHoldersScreen({ route }: ScreenProps<'CardHolders'>) {
  const { templateId } = route.params;
  const { t } = useTranslation();
  const now = useNow();
  const template = useRecords((records) => records.get('stampCardTemplates', templateId));
  const [tab, setTab] = useState<(typeof TABS)[number]>('inUse');
  const Holders = tab === 'inUse' ? CurrentHolders : PastHolders;
  return (
    <Screen title={t('cards.holders.title')} subtitle={template?.name}>
      <View style={styles.tabs}>
        <SegmentedTabs
          options={TABS.map((value) => ({ value, label: t(`cards.holders.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      <Holders templateId={templateId} now={now} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: space.lg, paddingTop: space.lg },
});

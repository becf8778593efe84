import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Review } from '../../../domain/records';
import { CardList } from '../../components/CardList';
import { EmptyView } from '../../components/EmptyView';
import { HelpButton } from '../../components/HelpButton';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useAppSelector } from '../../store/hooks';
import { selectOpenReviews, selectRefusedEntries } from '../../store/selectors';
import type { QueueEntry } from '../../sync/queueEntry';
import { useLiveSync } from '../../sync/useLiveSync';
import { space } from '../../theme/tokens';
import { RefusedWriteCard } from './RefusedWriteCard';
import { ReviewCard } from './ReviewCard';

const DOUBLE_TAP_MS = 400;

const HELP_TOPICS = { refused: 'warning', review: 'devices', offline: 'offline' } as const;

type Item = { id: string; heading: string | null } & ({ entry: QueueEntry } | { review: Review });

/** True just after `itemCount` changes, when a double tap would land on the card that moved up. */
function useHasJustChanged(itemCount: number): boolean {
  return useDebouncedValue(itemCount, DOUBLE_TAP_MS) !== itemCount;
}

export function NeedsAttentionScreen() {
  const { t } = useTranslation();
  const refusedEntries = useAppSelector(selectRefusedEntries);
  const reviews = useAppSelector(selectOpenReviews);
  useLiveSync();

  const items: Item[] = [
    ...refusedEntries.map((entry, index) => ({
      id: entry.write.id,
      heading: index === 0 ? t('sync.attention.refusedHeading') : null,
      entry,
    })),
    ...reviews.map((review, index) => ({
      id: review.id,
      heading: index === 0 ? t('sync.attention.reviewHeading') : null,
      review,
    })),
  ];
  const hasJustChanged = useHasJustChanged(items.length);

  const title = t('sync.attention.title');
  return (
    <Screen
      title={title}
      actions={
        <HelpButton
          title={title}
          topics={HELP_TOPICS}
          texts={t('sync.attention.help', { returnObjects: true })}
        />
      }
    >
      <CardList
        data={items}
        initialNumToRender={3}
        renderItem={({ item }) => (
          <View testID="attention-item" style={[styles.item, hasJustChanged && styles.inert]}>
            {item.heading !== null && <SectionHeading title={item.heading} />}
            {'entry' in item ? (
              <RefusedWriteCard entry={item.entry} />
            ) : (
              <ReviewCard review={item.review} />
            )}
          </View>
        )}
        ListEmptyComponent={
          <EmptyView
            icon="checkCircle"
            title={t('sync.attention.emptyTitle')}
            message={t('sync.attention.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { gap: space.sm, marginBottom: space.xs },
  inert: { pointerEvents: 'box-only' },
});

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ExtensionPreview } from '../../../../domain/api/cards';
import type { StampCard } from '../../../../domain/records';
import { extendExpiry } from '../../../../domain/stampCards';
import { EmptyView } from '../../../components/EmptyView';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeading } from '../../../components/SectionHeading';
import { Text } from '../../../components/Text';
import { useStudio } from '../../../hooks/useStudio';
import { useCardText } from '../useCardText';
import { useMemberName } from '../useMemberName';

function ExtensionRow({ card, dayCount }: { card: StampCard; dayCount: number }) {
  const { t } = useTranslation();
  const { timeZone } = useStudio();
  const { formatExpiry } = useCardText();
  const memberName = useMemberName(card.memberId);
  const dates = (
    <View testID="extension-dates">
      <Text variant="label" align="right">
        {formatExpiry(extendExpiry(card.expiresAt, dayCount, timeZone))}
      </Text>
      <Text variant="caption" color="muted" align="right">
        {t('cards.extendAll.previousDate', { date: formatExpiry(card.expiresAt) })}
      </Text>
    </View>
  );
  return <ListRow title={memberName} subtitle={card.name} trailing={dates} />;
}

export function ExtensionPreviewList({
  cards,
  cardCount,
  dayCount,
}: ExtensionPreview & { dayCount: number }) {
  const { t } = useTranslation();
  if (cardCount === 0) {
    return (
      <EmptyView
        icon="stampCard"
        title={t('cards.extendAll.emptyTitle')}
        message={t('cards.extendAll.emptyMessage')}
      />
    );
  }
  return (
    <>
      <SectionHeading title={t('cards.extendAll.cardCount', { count: cardCount })} />
      <RowGroup>
        {cards.map((card) => (
          <ExtensionRow key={card.id} card={card} dayCount={dayCount} />
        ))}
      </RowGroup>
      {cardCount > cards.length && (
        <Text color="secondary" align="center">
          {t('cards.extendAll.more', { count: cardCount - cards.length })}
        </Text>
      )}
    </>
  );
}

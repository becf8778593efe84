import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Instant } from '../../../domain/records';
import { findLatestCard, listUsableCards } from '../../../domain/stampCards';
import { Button } from '../../components/Button';
import { PagingFooter } from '../../components/PagingFooter';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { useIsOwner, useRecords } from '../../store/hooks';
import { space } from '../../theme/tokens';
import { CardFace } from './face/CardFace';
import { CardSummary } from './face/CardSummary';
import { NoUsableCardRow } from './NoUsableCardRow';
import { useCardText } from './useCardText';
import { useFinishedCards } from './useFinishedCards';

/** Further cards in use are folded, so that the rest of the profile stays within reach. */
const MAX_DRAWN_CARDS = 2;

function FinishedCards({ memberId, now }: { memberId: string; now: Instant }) {
  const { t } = useTranslation();
  const { cards, paging } = useFinishedCards({ memberId }, now);
  return (
    <>
      {cards.map((card) => (
        <CardSummary key={card.id} card={card} now={now} />
      ))}
      {cards.length === 0 && paging.status === 'ready' && (
        <Text color="secondary" align="center">
          {t('cards.member.noFinished')}
        </Text>
      )}
      <PagingFooter {...paging} />
    </>
  );
}

/** The member's cards in order of use. Finished cards load only when they are unfolded. */
export function MemberCards({ memberId }: { memberId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const now = useNow();
  const { describeOrigin } = useCardText();
  const [areAllDrawn, setAreAllDrawn] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const cards = useRecords((records) => records.listBy('cardsByMember', memberId));
  const usableCards = listUsableCards(cards, now);
  const drawnCards = areAllDrawn ? usableCards : usableCards.slice(0, MAX_DRAWN_CARDS);
  const foldedCount = usableCards.length - drawnCards.length;

  return (
    <View style={styles.section}>
      {drawnCards.map((card) => (
        <CardFace
          key={card.id}
          card={card}
          subtitle={describeOrigin(card)}
          onPress={() => navigation.navigate('StampCard', { cardId: card.id })}
        />
      ))}
      {foldedCount > 0 && (
        <Button
          variant="tonal"
          label={t('cards.member.moreInUse', { count: foldedCount })}
          onPress={() => setAreAllDrawn(true)}
        />
      )}
      {usableCards.length === 0 && <NoUsableCardRow latestCard={findLatestCard(cards)} />}
      <Row wrap style={styles.actions}>
        {cards.length > 0 && (
          <Button
            variant="text"
            icon={isExpanded ? 'collapse' : 'expand'}
            label={t(isExpanded ? 'cards.member.hideFinished' : 'cards.member.finished')}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
        {isOwner && (
          <Button
            variant="text"
            label={t('cards.member.addExisting')}
            onPress={() => navigation.navigate('LegacyCardEditor', { memberId })}
          />
        )}
      </Row>
      {isExpanded && <FinishedCards memberId={memberId} now={now} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  actions: { justifyContent: 'space-between', marginVertical: -space.xs },
});

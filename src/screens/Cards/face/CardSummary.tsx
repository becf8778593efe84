import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Instant, StampCard } from '../../../../domain/records';
import { isCardUsable } from '../../../../domain/stampCards';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Fill, Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { joinDetails } from '../../../hooks/useFormat';
import { space } from '../../../theme/tokens';
import { useCardText } from '../useCardText';
import { useMemberName } from '../useMemberName';
import { CardStatusPills } from './CardStatusPills';

interface Props {
  card: StampCard;
  now: Instant;
  /** Leads with the member's name, for a list of several members' cards. */
  showHolder?: boolean;
}

/** A card as one row of a list. */
export const CardSummary = memo(function CardSummary({ card, now, showHolder = false }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { describeOrigin, describeValidity } = useCardText();
  const memberName = useMemberName(card.memberId);
  const details = joinDetails(
    card.remaining > 0 && t('cards.balance', { count: card.remaining }),
    showHolder && card.name,
  );
  return (
    <Card
      testID="card-summary"
      onPress={() => navigation.navigate('StampCard', { cardId: card.id })}
    >
      <Row gap="md">
        {showHolder && <Avatar name={memberName} />}
        <Fill>
          <Text variant="subheading" numberOfLines={2}>
            {showHolder ? memberName : card.name}
          </Text>
          {details ? (
            <Text variant="caption" numberOfLines={1}>
              {details}
            </Text>
          ) : null}
          <Text variant="caption" color="muted">
            {isCardUsable(card, now) ? describeValidity(card.expiresAt, now) : describeOrigin(card)}
          </Text>
        </Fill>
        <View style={styles.pills}>
          <CardStatusPills card={card} now={now} />
        </View>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  pills: { maxWidth: '45%', alignItems: 'flex-end', gap: space.xs },
});

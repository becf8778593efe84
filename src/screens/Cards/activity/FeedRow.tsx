import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { findSalePayment } from '../../../../domain/cards/sales';
import type { Instant, StampCard, StampEvent } from '../../../../domain/records';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Fill, Row } from '../../../components/Row';
import { SectionHeading } from '../../../components/SectionHeading';
import { Text } from '../../../components/Text';
import { joinDetails, useFormat } from '../../../hooks/useFormat';
import { useRecords } from '../../../store/hooks';
import { space } from '../../../theme/tokens';
import { useMemberName } from '../useMemberName';
import { BalanceChange } from './BalanceChange';
import { useEventAppearance } from './useEventAppearance';

interface Props {
  event: StampEvent;
  /** The event's card as the server sent it, used if the card is not cached. */
  pagedCard: StampCard | undefined;
  /** The time of the row above. A row on a different day starts with a heading. */
  previousAt: Instant | undefined;
}

export const FeedRow = memo(function FeedRow({ event, pagedCard, previousAt }: Props) {
  const navigation = useNavigation();
  const { formatDay, toDate } = useFormat();
  const card = useRecords((records) => records.get('stampCards', event.stampCardId)) ?? pagedCard;
  const sale = useRecords((records) =>
    card && event.type === 'purchase' ? findSalePayment(records, card) : undefined,
  );
  const { icon, title, subtitle } = useEventAppearance()(event, sale);
  const memberName = useMemberName(card?.memberId ?? null);
  // A page that was already loaded can outlive a deleted member.
  if (!memberName) return null;

  const date = toDate(event.at);
  const isFirstOfDay = previousAt === undefined || toDate(previousAt) !== date;
  return (
    <View style={styles.item}>
      {isFirstOfDay && <SectionHeading title={formatDay(date)} />}
      <Card
        testID="feed-event"
        onPress={() => navigation.navigate('StampCard', { cardId: event.stampCardId })}
      >
        <Row gap="md">
          <Icon name={icon} weight="duotone" />
          <Fill>
            <Text variant="subheading" numberOfLines={1}>
              {memberName}
            </Text>
            <Text variant="caption" numberOfLines={1}>
              {joinDetails(title, card?.name)}
            </Text>
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          </Fill>
          <BalanceChange delta={event.delta} balanceAfter={event.balanceAfter} />
        </Row>
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  item: { gap: space.sm },
});

import partition from 'lodash/partition';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CARD_PAGE_SIZE } from '../../../../domain/api/cards';
import { getCardActivity } from '../../../../domain/cards/activity';
import { findSalePayment } from '../../../../domain/cards/sales';
import type { StampCard, StampEvent } from '../../../../domain/records';
import { ListRow, type ListRowProps } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeading } from '../../../components/SectionHeading';
import { useRecords } from '../../../store/hooks';
import { useLoadedRecords } from '../../../sync/useLoadedRecords';
import { PagingFooter } from '../../../components/PagingFooter';
import { useCardText } from '../useCardText';
import { BalanceChange } from './BalanceChange';
import { useEventAppearance } from './useEventAppearance';

/** `accessible` makes a screen reader announce the row as one item. */
function ActivityRow(rowProps: ListRowProps) {
  return (
    <View accessible testID="card-event">
      <ListRow {...rowProps} />
    </View>
  );
}

/** The card's events, latest first. Cached and unsent events show at once; the rest load. */
export function CardActivity({ card }: { card: StampCard }) {
  const { t } = useTranslation();
  const { describeOrigin } = useCardText();
  const getEventAppearance = useEventAppearance();
  const [eventLimit, setEventLimit] = useState(CARD_PAGE_SIZE);
  const sale = useRecords((records) => findSalePayment(records, card));
  const { events, missingSequence } = useRecords((records) =>
    getCardActivity(records, card, eventLimit),
  );
  const missingEvents = useLoadedRecords(
    missingSequence === null ? null : `/cards/${card.id}?lastSequence=${missingSequence}`,
  );

  const hasMore = eventLimit < card.eventCount;
  const [counted, uncounted] = partition(events, (event) => event.balanceAfter !== null);
  const hasOpeningRow = card.legacy && (uncounted.length > 0 || !hasMore);
  const renderEvent = (event: StampEvent) => (
    <ActivityRow
      key={event.id}
      {...getEventAppearance(event, sale)}
      trailing={<BalanceChange delta={event.delta} balanceAfter={event.balanceAfter} />}
    />
  );

  return (
    <>
      <SectionHeading
        title={t('cards.activity.title')}
        detail={
          card.eventCount > 0
            ? t('cards.activity.eventCount', { count: card.eventCount })
            : undefined
        }
      />
      {(events.length > 0 || hasOpeningRow) && (
        <RowGroup>
          {counted.map(renderEvent)}
          {hasOpeningRow && (
            <ActivityRow
              icon="stampCard"
              title={t('cards.activity.opening')}
              subtitle={describeOrigin(card)}
              trailing={<BalanceChange delta={0} balanceAfter={card.openingBalance} />}
            />
          )}
          {uncounted.map(renderEvent)}
        </RowGroup>
      )}
      <PagingFooter
        {...missingEvents}
        showMore={hasMore ? () => setEventLimit(eventLimit + CARD_PAGE_SIZE) : undefined}
      />
    </>
  );
}

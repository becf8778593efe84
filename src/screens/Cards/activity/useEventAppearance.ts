import { useTranslation } from 'react-i18next';
import type { Payment, StampEvent } from '../../../../domain/records';
import type { IconName } from '../../../components/Icon';
import { usePaymentAppearance } from '../../../components/paymentAppearance';
import { joinDetails, useFormat } from '../../../hooks/useFormat';
import { useStaffName } from '../../../hooks/useStaffName';
import { useCardText } from '../useCardText';

type EventKind = StampEvent['type'] | NonNullable<StampEvent['correction']>;

const EVENT_ICONS: Record<EventKind, IconName> = {
  purchase: 'receipt',
  use: 'stamp',
  refund: 'undo',
  adjust: 'adjust',
  stamps: 'adjust',
  expiry: 'expiry',
  void: 'void',
};

interface EventAppearance {
  icon: IconName;
  title: string;
  subtitle: string;
}

/** Returns a function that describes an event. `sale` is the payment for the event's card. */
export function useEventAppearance(): (event: StampEvent, sale?: Payment) => EventAppearance {
  const { t } = useTranslation();
  const { formatDate, formatDay, toDate } = useFormat();
  const { describeValidity } = useCardText();
  const getStaffName = useStaffName();
  const getPaymentAppearance = usePaymentAppearance();

  function describeEvent(event: StampEvent, sale: Payment | undefined): string {
    const recordedDate = toDate(event.at);
    if (event.balanceAfter === null) {
      return joinDetails(t('cards.activity.uncountedDetail'), formatDay(recordedDate));
    }
    const date = event.sessionStartsAt ? toDate(event.sessionStartsAt) : recordedDate;
    const name = getStaffName(event.createdBy);
    const isSameDay = date === recordedDate;
    const lines = [
      event.correction === 'expiry' && describeValidity(event.expiresAt, event.at),
      event.note && t('cards.activity.note', { note: event.note }),
      joinDetails(
        event.type === 'purchase' && sale ? getPaymentAppearance(sale).label : event.title,
        formatDay(date),
        isSameDay && name,
      ),
      !isSameDay &&
        joinDetails(t('cards.activity.recordedOn', { date: formatDate(recordedDate) }), name),
    ];
    return lines.filter(Boolean).join('\n');
  }

  return (event, sale) => {
    const kind = event.correction ?? event.type;
    return {
      icon: EVENT_ICONS[kind],
      title: t(`cards.activity.${kind}`),
      subtitle: describeEvent(event, sale),
    };
  };
}

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { isSameName } from '../../../domain/booking/nameMatching';
import type { BookingEntry } from '../../../domain/booking/sessionBookings';
import { getFullName } from '../../../domain/members';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useDialog } from '../../components/DialogProvider';
import { Pill } from '../../components/Pill';
import { Fill, Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { joinDetails, useFormat } from '../../hooks/useFormat';
import { useSubmitWrite } from '../../hooks/useSubmitWrite';

interface Props extends BookingEntry {
  /** Only a booking of an upcoming session gets a notice when it is cancelled. */
  isUpcoming: boolean;
}

function CancelButton({ booking, member, recipient, isUpcoming }: Props) {
  const { t } = useTranslation();
  const { askConfirmation } = useDialog();
  const submitWrite = useSubmitWrite();
  const name = getFullName(member);

  async function cancelBooking() {
    const sendsMail = isUpcoming && recipient !== null;
    const isConfirmed = await askConfirmation({
      title: t('booking.cancel.title'),
      message: t(sendsMail ? 'booking.cancel.withMail' : 'booking.cancel.withoutMail', { name }),
      confirmLabel: t('booking.cancel.confirm'),
      cancelLabel: t('booking.cancel.keep'),
      destructive: true,
    });
    if (!isConfirmed) return;
    submitWrite({ type: 'bookings.update', docId: booking.id, payload: { status: 'cancelled' } });
  }

  return (
    <Button
      variant="text"
      label={t('common.cancel')}
      aria-label={t('booking.cancel.label', { name })}
      onPress={cancelBooking}
    />
  );
}

function BookingStatus(props: Props) {
  const { t } = useTranslation();
  if (props.isAttended)
    return <Pill tone="paid" icon="check" label={t('booking.session.attended')} />;
  if (props.booking.status === 'confirmed') return <CancelButton {...props} />;
  return <Pill tone="neutral" label={t('booking.session.cancelled')} />;
}

export const BookingRow = memo(function BookingRow(props: Props) {
  const { booking, member } = props;
  const { t } = useTranslation();
  const { formatDay, toDate } = useFormat();
  const name = getFullName(member);
  const hasOtherName = booking.source === 'online' && !isSameName(booking.name, name);
  return (
    <Card testID="booking-row">
      <Row gap="md">
        <Avatar name={name} />
        <Fill>
          <Text variant="subheading" color={booking.status === 'confirmed' ? 'text' : 'muted'}>
            {name}
          </Text>
          <Text variant="caption">
            {joinDetails(
              t(`booking.session.source.${booking.source}`),
              formatDay(toDate(booking.createdAt)),
            )}
          </Text>
          {hasOtherName && (
            <Text variant="caption">{t('booking.session.bookedAs', { name: booking.name })}</Text>
          )}
        </Fill>
        <BookingStatus {...props} />
      </Row>
    </Card>
  );
});

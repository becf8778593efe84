import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listBookingEntries } from '../../../domain/booking/sessionBookings';
import type { Session } from '../../../domain/records';
import { getSessionStatus } from '../../../domain/sessions';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyView } from '../../components/EmptyView';
import { HelpButton } from '../../components/HelpButton';
import { Screen } from '../../components/Screen';
import { joinDetails, useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useRecords } from '../../store/hooks';
import { BookingRow } from './BookingRow';
import { BookMemberSheet } from './BookMemberSheet';
import { PlacesPanel } from './PlacesPanel';

const HELP_TOPICS = { hold: 'calendarCheck', mail: 'email' } as const;

export function SessionBookings({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const now = useNow();
  const entries = useRecords((records) => listBookingEntries(records, session.id));
  const status = useRecords((records) => getSessionStatus(records, session, now));
  const canBook = status === 'scheduled' || status === 'live';
  const isUpcoming = status !== 'cancelled' && now < session.startsAt;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const title = t('booking.session.title');

  return (
    <Screen
      title={title}
      subtitle={joinDetails(formatDateTime(session.startsAt), session.title)}
      actions={
        <HelpButton
          title={title}
          topics={HELP_TOPICS}
          texts={t('booking.session.help', { returnObjects: true })}
        />
      }
      footer={
        canBook && (
          <Button
            fill
            icon="addMember"
            label={t('booking.add.member')}
            onPress={() => setIsSheetOpen(true)}
          />
        )
      }
    >
      <CardList
        data={entries}
        keyExtractor={({ member }) => member.id}
        renderItem={({ item }) => <BookingRow {...item} isUpcoming={isUpcoming} />}
        ListHeaderComponent={<PlacesPanel session={session} now={now} canBook={canBook} />}
        ListEmptyComponent={
          <EmptyView
            icon="calendarCheck"
            title={t('booking.session.emptyTitle')}
            message={canBook ? t('booking.session.emptyMessage') : undefined}
          />
        }
      />
      {isSheetOpen && <BookMemberSheet session={session} onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}

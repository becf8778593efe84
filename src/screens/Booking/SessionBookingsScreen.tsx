import { useTranslation } from 'react-i18next';
import { EmptyView } from '../../components/EmptyView';
import { Screen } from '../../components/Screen';
import { useRecords } from '../../store/hooks';
import { useLiveSync } from '../../sync/useLiveSync';
import type { ScreenProps } from '../routes';
import { SessionBookings } from './SessionBookings';

/** Opens on top of the session's check-in screen, which keeps its roster loaded. */
export function SessionBookingsScreen({ route }: ScreenProps<'SessionBookings'>) {
  const { t } = useTranslation();
  const session = useRecords((records) => records.get('sessions', route.params.sessionId));
  useLiveSync();

  if (session) return <SessionBookings session={session} />;
  return (
    <Screen title={t('booking.session.title')}>
      <EmptyView icon="calendarCancel" title={t('errors.session_deleted')} />
    </Screen>
  );
}

import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { isOnEarlierDay } from '../../../domain/checkIn/attendanceWrites';
import type { Session } from '../../../domain/records';
import { getSessionEnd, getSessionStatus } from '../../../domain/sessions';
import { Screen } from '../../components/Screen';
import { joinDetails, useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useStudio } from '../../hooks/useStudio';
import { useRecords } from '../../store/hooks';
import { CheckInProvider } from './CheckInProvider';
import { HeaderActions } from './HeaderActions';
import { Roster } from './Roster';
import { SummarySheet } from './SummarySheet';

function KeepAwake() {
  // Deactivation rejects if the system refused the lock or the Android activity is gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function SessionView({ session }: { session: Session }) {
  const { formatDateTime } = useFormat();
  const { timeZone } = useStudio();
  const now = useNow();
  const isFocused = useIsFocused();
  const status = useRecords((records) => getSessionStatus(records, session, now));
  const [isSummaryOpen, setIsSummaryOpen] = useState(false);
  const showSummary = () => setIsSummaryOpen(true);

  return (
    <Screen
      title={session.title}
      subtitle={joinDetails(formatDateTime(session.startsAt), session.location)}
      actions={<HeaderActions session={session} status={status} onShowSummary={showSummary} />}
    >
      {/* The key discards the search, the undo and the retained rows when the session closes. */}
      <CheckInProvider
        key={status === 'live' ? 'scheduled' : status}
        session={session}
        status={status}
        isEarlierDay={isOnEarlierDay(session, now, timeZone)}
      >
        <Roster status={status} onShowSummary={showSummary} />
      </CheckInProvider>
      {isSummaryOpen && <SummarySheet session={session} onClose={() => setIsSummaryOpen(false)} />}
      {isFocused && status === 'live' && now < getSessionEnd(session) && <KeepAwake />}
    </Screen>
  );
}

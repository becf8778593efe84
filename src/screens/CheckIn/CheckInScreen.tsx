import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { LoadStatus } from '../../components/LoadStatus';
import { Screen } from '../../components/Screen';
import { useFormat } from '../../hooks/useFormat';
import { useIsDateCached } from '../../hooks/useIsDateCached';
import { useRecords } from '../../store/hooks';
import { useLiveSync } from '../../sync/useLiveSync';
import { useLoadedRecords } from '../../sync/useLoadedRecords';
import type { ScreenProps } from '../routes';
import { SessionView } from './SessionView';

function useLoadedSession(sessionId: string) {
  const { toDate } = useFormat();
  const session = useRecords((records) => records.get('sessions', sessionId));
  const isDateCached = useIsDateCached();
  const isCached = session !== undefined && isDateCached(toDate(session.startsAt));
  // A cached session that disappears was deleted, so there is nothing to load.
  const [wasCached] = useState(isCached);
  const needsLoad = session ? !isCached : !wasCached;
  return { session, load: useLoadedRecords(needsLoad ? `/sync/sessions/${sessionId}` : null) };
}

export function CheckInScreen({ route, navigation }: ScreenProps<'CheckIn'>) {
  const { t } = useTranslation();
  const { session, load } = useLoadedSession(route.params.sessionId);
  useLiveSync();

  if (load.status !== 'ready') {
    return (
      <Screen title={session?.title ?? t('checkIn.title')}>
        <LoadStatus {...load} offlineMessage={t('checkIn.offlineLoad')} />
      </Screen>
    );
  }
  if (!session) {
    return (
      <Screen title={t('checkIn.title')}>
        <EmptyView
          icon="calendarCancel"
          title={t('checkIn.deleted.title')}
          message={t('checkIn.deleted.message')}
        >
          <Button
            label={t('checkIn.deleted.action')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Diary' })}
          />
        </EmptyView>
      </Screen>
    );
  }
  return <SessionView key={session.id} session={session} />;
}

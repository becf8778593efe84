import { useTranslation } from 'react-i18next';
import { EmptyView } from '../../components/EmptyView';
import { LoadStatus } from '../../components/LoadStatus';
import { Screen } from '../../components/Screen';
import { useRecords } from '../../store/hooks';
import { useLoadedRecords } from '../../sync/useLoadedRecords';
import type { ScreenProps } from '../routes';
import { EditSessionForm } from './editor/EditSessionForm';
import { NewSessionForm } from './editor/NewSessionForm';

function ExistingSessionEditor({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation();
  const session = useRecords((records) => records.get('sessions', sessionId));
  const load = useLoadedRecords(session ? null : `/sync/sessions/${sessionId}`);
  if (session) return <EditSessionForm session={session} />;
  return (
    <Screen title={t('diary.editor.editTitle')}>
      <LoadStatus {...load} />
      {load.status === 'ready' && (
        <EmptyView icon="calendarCancel" title={t('errors.session_deleted')} />
      )}
    </Screen>
  );
}

export function SessionEditorScreen({ route }: ScreenProps<'SessionEditor'>) {
  const { sessionId, templateId, date } = route.params;
  if (sessionId) return <ExistingSessionEditor sessionId={sessionId} />;
  return <NewSessionForm initialTemplateId={templateId} initialDate={date} />;
}

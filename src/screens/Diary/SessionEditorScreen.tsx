import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '../../components/EmptyView';
import { Screen } from '../../components/Screen';
import { useRecords } from '../../store/hooks';
import type { ScreenProps } from '../routes';
import { EditSessionForm } from './editor/EditSessionForm';
import { NewSessionForm } from './editor/NewSessionForm';

export function SessionEditorScreen({ route }: ScreenProps<'SessionEditor'>) {
  const { t } = useTranslation();
  const { sessionId = null, templateId, date } = route.params;
  const currentSession = useRecords((records) => records.get('sessions', sessionId));
  // Keeps the form mounted while the screen closes after a delete.
  const [initialSession] = useState(currentSession);
  const session = currentSession ?? initialSession;

  if (!sessionId) return <NewSessionForm initialTemplateId={templateId} initialDate={date} />;
  if (session) return <EditSessionForm session={session} />;
  return (
    <Screen title={t('diary.editor.editTitle')}>
      <EmptyView icon="calendarCancel" title={t('errors.session_deleted')} />
    </Screen>
  );
}

import isEmpty from 'lodash/isEmpty';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../../../domain/records';
import type { StatusAction } from '../../../../domain/schedule/sessionWrites';
import { pickClassDetails } from '../../../../domain/schedule/templateSchedule';
import { toWallTime } from '../../../../domain/time';
import { Button } from '../../../components/Button';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { RowGroup } from '../../../components/RowGroup';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { joinDetails, useFormat } from '../../../hooks/useFormat';
import { useStudio } from '../../../hooks/useStudio';
import { useSessionChange } from '../changes/useSessionChange';
import { ClassDetailsFields } from '../fields/ClassDetailsFields';
import { pickEditedFields } from '../fields/pickEditedFields';
import { PublishFields } from '../fields/PublishFields';
import { StartFields } from '../fields/StartFields';
import { useOpenDiary } from '../useOpenDiary';
import { OverlapNotice } from './OverlapNotice';
import { useSessionForm, type SessionFormValues } from './sessionForm';

export function EditSessionForm({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { timeZone } = useStudio();
  const { formatDateTime } = useFormat();
  const changeSession = useSessionChange();
  const openDiary = useOpenDiary();
  const { runAction, isRunning } = useAsyncAction();
  const [initialValues] = useState(() => ({
    ...pickClassDetails(session),
    ...toWallTime(session.startsAt, timeZone),
    published: session.published,
  }));
  const form = useSessionForm({ ...initialValues, templateId: session.templateId });
  const { isDirty } = form.formState;
  const leaveScreen = useDiscardGuard(isDirty);
  const isCancelled = session.status === 'cancelled';

  async function saveSession({
    templateId,
    weekCount,
    bookRegulars,
    ...values
  }: SessionFormValues) {
    const edits = pickEditedFields(initialValues, values);
    const fields = { ...edits, bookRegulars };
    if (isEmpty(edits) || (await changeSession(session, { action: 'edit', fields }))) leaveScreen();
  }

  function changeStatus(action: StatusAction) {
    runAction(async () => {
      const isChanged = await changeSession(session, { action });
      const hasEditsToSave = action === 'restore' && isDirty;
      if (isChanged && !hasEditsToSave) leaveScreen(() => openDiary(initialValues.date));
    });
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('diary.editor.editTitle')}
        subtitle={joinDetails(
          formatDateTime(session.startsAt),
          session.seriesId && t('diary.editor.inSeries'),
        )}
        onSave={form.handleSubmit(saveSession)}
      >
        {isCancelled && (
          <>
            <Notice icon="calendarCancel" message={t('diary.editor.cancelled')} />
            <Button
              variant="tonal"
              icon="undo"
              label={t('diary.editor.restore')}
              disabled={isRunning}
              onPress={() => changeStatus('restore')}
            />
          </>
        )}
        <TextField control={form.control} name="title" label={t('diary.field.title')} />
        <StartFields dateLabel={t('diary.field.date')} />
        <OverlapNotice ownIds={[session.id]} />
        <ClassDetailsFields />
        <PublishFields templateId={initialValues.published ? null : session.templateId} />
        <RowGroup>
          {!isCancelled && (
            <ListRow
              icon="calendarCancel"
              title={t('diary.editor.cancel')}
              subtitle={t('diary.editor.cancelHint')}
              disabled={isRunning}
              onPress={() => changeStatus('cancel')}
            />
          )}
          <ListRow
            destructive
            icon="delete"
            title={t('diary.editor.delete')}
            disabled={isRunning}
            onPress={() => changeStatus('delete')}
          />
        </RowGroup>
      </FormScreen>
    </FormProvider>
  );
}

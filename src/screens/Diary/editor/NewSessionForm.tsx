import { useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { LocalDate } from '../../../../domain/records';
import { buildSessionCreations } from '../../../../domain/schedule/sessionWrites';
import {
  getNextTemplateStart,
  pickClassDetails,
  suggestStartTime,
} from '../../../../domain/schedule/templateSchedule';
import { listWeeklyDates } from '../../../../domain/schedule/weeklyRepeat';
import { toLocalDate } from '../../../../domain/time';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { SectionHeading } from '../../../components/SectionHeading';
import { useSnackbar } from '../../../components/SnackbarProvider';
import { createId } from '../../../device/createId';
import { useNow } from '../../../hooks/useNow';
import { useSubmitWrite } from '../../../hooks/useSubmitWrite';
import { ClassDetailsFields, DEFAULT_CLASS_DETAILS } from '../fields/ClassDetailsFields';
import { PublishFields } from '../fields/PublishFields';
import { StartFields } from '../fields/StartFields';
import { useOpenDiary } from '../useOpenDiary';
import { useScheduleContext } from '../useScheduleContext';
import { OverlapNotice } from './OverlapNotice';
import { RepeatFields } from './RepeatFields';
import { useSessionForm, type SessionFormValues } from './sessionForm';
import { TemplateField } from './TemplateField';
import { WeekdayNotice } from './WeekdayNotice';

interface Props {
  initialTemplateId?: string;
  initialDate?: LocalDate;
}

function useDefaultValues({ initialTemplateId, initialDate }: Props) {
  const { records, timeZone } = useScheduleContext();
  const now = useNow();
  const template = records.get('classTemplates', initialTemplateId ?? null);
  const templateStart = template && getNextTemplateStart(template, now, timeZone);
  const date = initialDate ?? templateStart?.date ?? toLocalDate(now, timeZone);
  return {
    ...pickClassDetails(template ?? DEFAULT_CLASS_DETAILS),
    templateId: template?.id ?? null,
    date,
    time: templateStart?.time ?? suggestStartTime(date, now, timeZone),
    published: false,
  };
}

export function NewSessionForm(props: Props) {
  const { t } = useTranslation();
  const context = useScheduleContext();
  const submitWrite = useSubmitWrite();
  const showSnackbar = useSnackbar();
  const openDiary = useOpenDiary();
  const form = useSessionForm(useDefaultValues(props));
  const { control } = form;
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const templateId = useWatch({ control, name: 'templateId' });
  const [savedIds, setSavedIds] = useState<string[]>([]);

  function saveSessions({ date, weekCount, ...fields }: SessionFormValues) {
    const dates = listWeeklyDates(date, weekCount);
    const seriesId = weekCount > 1 ? createId() : null;
    const requests = buildSessionCreations(context, { ...fields, dates, seriesId }, createId);
    setSavedIds(requests.map(({ docId }) => docId));
    if (!requests.every((request) => submitWrite(request))) return;
    showSnackbar({ message: t('diary.added', { count: weekCount }) });
    leaveScreen(() => openDiary(date));
  }

  return (
    <FormProvider {...form}>
      <FormScreen title={t('diary.editor.newTitle')} onSave={form.handleSubmit(saveSessions)}>
        <TemplateField />
        <TextField control={control} name="title" label={t('diary.field.title')} />
        <SectionHeading title={t('diary.field.when')} />
        <StartFields dateLabel={t('diary.field.date')} />
        <WeekdayNotice />
        <RepeatFields />
        <OverlapNotice ownIds={savedIds} />
        <ClassDetailsFields />
        <PublishFields templateId={templateId} />
      </FormScreen>
    </FormProvider>
  );
}

import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScheduleRequest, ScheduleResult } from '../../../domain/api/schedule';
import type { ClassTemplate } from '../../../domain/records';
import { Button } from '../../components/Button';
import { FormContent } from '../../components/form/FormContent';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { LoadStatus } from '../../components/LoadStatus';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { useSnackbar } from '../../components/SnackbarProvider';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { joinDetails } from '../../hooks/useFormat';
import { useOnlineGuard } from '../../hooks/useOnlineGuard';
import { useAppDispatch } from '../../store/hooks';
import { runCommand } from '../../sync/onlineActions';
import { PublishFields } from '../Diary/fields/PublishFields';
import { StartFields } from '../Diary/fields/StartFields';
import { WeekCountField } from '../Diary/fields/WeekCountField';
import { describeTemplate } from './describeTemplate';
import { ScheduleDateList } from './ScheduleDateList';
import { useScheduleForm, type ScheduleFormValues } from './useScheduleForm';

export function ScheduleForm({ template }: { template: ClassTemplate }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const runOnline = useOnlineGuard();
  const { runAction, isRunning } = useAsyncAction();
  const { form, load, dates, selectedDates, toggleDate } = useScheduleForm(template);
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const action = t(template.scheduledUntil === null ? 'templates.schedule' : 'templates.extend');

  async function addSessions({ time, published, bookRegulars }: ScheduleFormValues) {
    const path = `/schedule/templates/${template.id}/sessions`;
    const body: ScheduleRequest = { dates: selectedDates, time, published, bookRegulars };
    const { createdCount, skippedCount } = await dispatch(
      runCommand<ScheduleResult>({ method: 'POST', path, body }),
    );
    showSnackbar({
      message: joinDetails(
        createdCount > 0 && t('diary.added', { count: createdCount }),
        skippedCount > 0 && t('templates.plan.skipped', { count: skippedCount }),
      ),
    });
    leaveScreen();
  }

  return (
    <FormProvider {...form}>
      <Screen
        title={t('templates.actionOn', { action, title: template.title })}
        subtitle={describeTemplate(template, t)}
        footer={
          <Button
            fill
            icon="calendarAdd"
            label={t('templates.plan.confirm', { count: selectedDates.length })}
            disabled={selectedDates.length === 0}
            loading={isRunning}
            onPress={() => runOnline(() => runAction(form.handleSubmit(addSessions)))}
          />
        }
      >
        <FormContent>
          <StartFields dateLabel={t('templates.plan.firstDate')} />
          <WeekCountField />
          <PublishFields templateId={template.id} />
          <LoadStatus {...load} offlineMessage={t('templates.plan.offline')} />
          {dates.length > 0 && (
            <>
              <SectionHeading
                title={t('templates.plan.dates')}
                detail={t('templates.plan.datesHint')}
              />
              <ScheduleDateList dates={dates} selectedDates={selectedDates} onToggle={toggleDate} />
            </>
          )}
        </FormContent>
      </Screen>
    </FormProvider>
  );
}

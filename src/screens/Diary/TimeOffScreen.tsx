import { zodResolver } from '@hookform/resolvers/zod';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { scheduleRangeSchema } from '../../../domain/api/schedule';
import type { LocalDate } from '../../../domain/records';
import { addDays, countDaysBetween, type DateRange } from '../../../domain/time';
import { useQueryStatus } from '../../api/useQueryStatus';
import { Button } from '../../components/Button';
import { useDialog } from '../../components/DialogProvider';
import { DateTimeField } from '../../components/form/DateTimeField';
import { LoadStatus } from '../../components/LoadStatus';
import { Fill, Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useRecords } from '../../store/hooks';
import { space } from '../../theme/tokens';
import type { ScreenProps } from '../routes';
import { useBulkChange } from './changes/useBulkChange';
import { useBulkChangePreviewQuery, useIsQueueSent } from './scheduleApi';
import { TimeOffPreview } from './TimeOffPreview';
import { useOpenDiary } from './useOpenDiary';

function getWeekFrom(from: LocalDate): DateRange {
  return { from, to: addDays(from, 6) };
}

function useRangeForm(initialDate: LocalDate) {
  const { control, getValues, setValue, trigger } = useForm<DateRange>({
    resolver: zodResolver(scheduleRangeSchema),
    defaultValues: getWeekFrom(initialDate),
    mode: 'onChange',
  });
  const [from, to] = useWatch({ control, name: ['from', 'to'] });
  useEffect(() => {
    if (from > getValues('to')) setValue('to', getWeekFrom(from).to);
    void trigger('to');
  }, [from, getValues, setValue, trigger]);
  return { control, range: scheduleRangeSchema.safeParse({ from, to }).data };
}

export function TimeOffScreen({ route, navigation }: ScreenProps<'TimeOff'>) {
  const { t } = useTranslation();
  const { askConfirmation } = useDialog();
  const today = useFormat().toDate(useNow());
  const changeSessions = useBulkChange();
  const openDiary = useOpenDiary();
  const { runAction, isRunning } = useAsyncAction();
  const { control, range } = useRangeForm(route.params.date);
  const target = useIsQueueSent() ? range : undefined;
  const cancelQuery = useBulkChangePreviewQuery(target ? { action: 'cancel', target } : skipToken);
  const restoreQuery = useBulkChangePreviewQuery(
    target ? { action: 'restore', target } : skipToken,
  );
  const load = useQueryStatus(cancelQuery);
  const preview = cancelQuery.currentData;
  const sessionCount = preview?.sessions.length ?? 0;
  const hasExpiringCards = useRecords((records) =>
    records.list('stampCards').some((card) => card.remaining > 0 && card.expiresAt !== null),
  );

  async function offerCardExtension({ from, to }: DateRange) {
    const dayCount = countDaysBetween(from, to) + 1;
    const isAccepted = await askConfirmation({
      title: t('diary.timeOff.extendTitle'),
      message: t('diary.timeOff.extendMessage', { count: dayCount }),
      confirmLabel: t('diary.timeOff.extendConfirm'),
      cancelLabel: t('diary.timeOff.extendDecline'),
    });
    // Time off that is entered late also covers the cards that have expired during it.
    const expiredSince = from < today ? from : undefined;
    if (isAccepted) navigation.replace('ExtendCards', { dayCount, expiredSince });
    else openDiary(from);
  }

  function changeRange(action: 'cancel' | 'restore') {
    runAction(async () => {
      if (!range || !(await changeSessions({ action, target: range }))) return;
      if (action === 'cancel' && hasExpiringCards) await offerCardExtension(range);
      else openDiary(range.from);
    });
  }

  return (
    <Screen
      title={t('diary.timeOff.title')}
      subtitle={t('diary.timeOff.subtitle')}
      footer={
        sessionCount > 0 && (
          <Button
            fill
            icon="calendarCancel"
            label={t('diary.change.cancel.confirm', { count: sessionCount })}
            loading={isRunning}
            onPress={() => changeRange('cancel')}
          />
        )
      }
    >
      <Row align="flex-start" gap="md" style={styles.dates}>
        {(['from', 'to'] as const).map((name) => (
          <Fill key={name}>
            <DateTimeField
              control={control}
              name={name}
              mode="date"
              label={t(`diary.timeOff.${name}`)}
            />
          </Fill>
        ))}
      </Row>
      {range && <LoadStatus {...load} offlineMessage={t('diary.timeOff.offline')} />}
      {preview && (
        <TimeOffPreview
          preview={preview}
          cancelledCount={restoreQuery.currentData?.sessions.length ?? 0}
          onRestore={() => changeRange('restore')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  dates: { padding: space.lg, paddingBottom: space.xs },
});

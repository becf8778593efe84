import { skipToken } from '@reduxjs/toolkit/query';
import sortBy from 'lodash/sortBy';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { listSessionsOverlapping } from '../../../../domain/diary';
import { listRepeatIntervals } from '../../../../domain/schedule/weeklyRepeat';
import { Notice } from '../../../components/Notice';
import { useFormat } from '../../../hooks/useFormat';
import { useStudio } from '../../../hooks/useStudio';
import { useIsOnline, useRecords } from '../../../store/hooks';
import { useOverlapsQuery } from '../scheduleApi';
import { sessionFormSchema, type SessionFormValues } from './sessionForm';

const repeatSchema = sessionFormSchema.pick({
  date: true,
  time: true,
  durationMin: true,
  weekCount: true,
});

/** Points out other sessions at the form's times. `ownIds` are the sessions that the form saves. */
export function OverlapNotice({ ownIds }: { ownIds: readonly string[] }) {
  const { t } = useTranslation();
  const { timeZone } = useStudio();
  const { formatDateTime } = useFormat();
  const isOnline = useIsOnline();
  const repeat = useWatch({
    compute: (values: SessionFormValues) => repeatSchema.safeParse(values).data ?? null,
  });
  const intervals = repeat ? listRepeatIntervals(repeat, timeZone) : [];
  // The server adds the sessions beyond the cached window.
  const { currentData } = useOverlapsQuery(repeat && isOnline ? repeat : skipToken);
  const sessions = useRecords((records) => [
    ...intervals.flatMap((interval) => listSessionsOverlapping(records, interval)),
    ...(currentData?.sessions ?? []).filter(({ id }) => !records.get('sessions', id)),
  ]);

  const [first, ...others] = sortBy(sessions, 'startsAt').filter(({ id }) => !ownIds.includes(id));
  if (!first) return null;
  const firstSession = { title: first.title, start: formatDateTime(first.startsAt) };
  const message =
    others.length === 0
      ? t('diary.editor.overlap', firstSession)
      : t('diary.editor.overlapMany', { ...firstSession, count: others.length });
  return <Notice icon="warning" message={message} />;
}

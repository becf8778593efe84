import { useTranslation } from 'react-i18next';
import type { BulkChangePreview, ClientImpact } from '../../../../domain/api/schedule';
import { useFormat } from '../../../hooks/useFormat';

export function joinSentences(...sentences: (string | false)[]): string {
  return sentences.filter(Boolean).join(' ');
}

/** Returns functions that put the consequences of a change into words. */
export function useChangeDescription() {
  const { t } = useTranslation();
  const { formatDate, toDate } = useFormat();

  const describeNotifications = ({ notifiedCount }: ClientImpact) =>
    notifiedCount > 0 ? t('diary.change.notified', { count: notifiedCount }) : '';

  function describeDates({ sessions }: BulkChangePreview): string {
    const [from, to] = [sessions[0], sessions.at(-1)].map(
      (session) => session && formatDate(toDate(session.startsAt), 'ddd D MMM'),
    );
    if (!from || !to) return '';
    return from === to
      ? t('diary.change.onDate', { date: from })
      : t('diary.change.dates', { from, to });
  }

  const describeConsequences = (preview: BulkChangePreview) =>
    joinSentences(
      preview.attendedCount > 0 && t('diary.change.attended', { count: preview.attendedCount }),
      preview.paidCount > 0 && t('diary.change.paid', { count: preview.paidCount }),
      describeNotifications(preview),
    );

  const describePreview = (preview: BulkChangePreview) =>
    joinSentences(describeDates(preview), describeConsequences(preview));

  return { describeNotifications, describeConsequences, describePreview };
}

import { useTranslation } from 'react-i18next';
import { getWritePayment } from '../../../domain/writes/refusedPayment';
import { Button } from '../../components/Button';
import { useDialog } from '../../components/DialogProvider';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { useServices } from '../../device/services';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { joinDetails } from '../../hooks/useFormat';
import { forgetStudio, refreshAccount } from '../../store/accountActions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { QueueEntry } from '../../sync/queueEntry';
import { AuthLayout } from '../Auth/AuthLayout';
import { describeEntry, formatEntryList } from './describeEntry';
import { PaymentRow } from './PaymentRow';
import { SignOutButton } from './SignOutButton';

/** The rows are not virtualized. The shared text has no limit. */
const MAX_ROW_COUNT = 200;

function UnsentEntryRow({ entry }: { entry: QueueEntry }) {
  const { summary, subject, notes, entered } = describeEntry(entry);
  return (
    <PaymentRow
      title={summary}
      subtitle={joinDetails(subject, notes) || entered}
      payment={getWritePayment(entry.write)}
      currency={entry.labels.currency}
    />
  );
}

export function AccessEndedScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const { askConfirmation } = useDialog();
  const { runAction } = useAsyncAction();
  const email = useAppSelector((state) => state.auth.credentials?.account.email ?? '');
  const entries = useAppSelector((state) => state.data.queue);
  const count = entries.length;

  const confirmRemoval = () =>
    askConfirmation({
      title: t('sync.accessEnded.confirmTitle'),
      message: t('sync.accessEnded.confirmMessage'),
      confirmLabel: t('sync.accessEnded.confirm'),
      destructive: true,
    });

  async function leaveStudio() {
    if (count > 0 && !(await confirmRemoval())) return;
    await dispatch(forgetStudio());
    // The user may belong to another studio by now. Leaving must also work offline.
    await dispatch(refreshAccount()).catch(() => undefined);
  }

  return (
    <AuthLayout title={t('sync.accessEnded.title')} message={t('sync.accessEnded.message')}>
      {count > 0 && (
        <>
          <Notice icon="warning" message={t('sync.accessEnded.unsent', { count })} />
          <Button
            icon="share"
            label={t('sync.accessEnded.share')}
            onPress={() => runAction(() => files.shareText(formatEntryList(entries, email)))}
          />
          <RowGroup>
            {entries.slice(0, MAX_ROW_COUNT).map((entry) => (
              <UnsentEntryRow key={entry.write.id} entry={entry} />
            ))}
          </RowGroup>
        </>
      )}
      {count > MAX_ROW_COUNT && (
        <Text variant="caption" align="center">
          {t('sync.accessEnded.more', { count: count - MAX_ROW_COUNT })}
        </Text>
      )}
      <Button
        variant={count > 0 ? 'outline' : 'primary'}
        label={t('sync.accessEnded.continue')}
        onPress={() => runAction(leaveStudio)}
      />
      <SignOutButton />
    </AuthLayout>
  );
}

import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { isMoneyMethod } from '../../../domain/money';
import { getWritePayment } from '../../../domain/writes/refusedPayment';
import { Button } from '../../components/Button';
import { useDialog } from '../../components/DialogProvider';
import { useSnackbar } from '../../components/SnackbarProvider';
import { joinDetails } from '../../hooks/useFormat';
import { describeError } from '../../i18n/describeError';
import { useAppDispatch, useIsOwner } from '../../store/hooks';
import { retryAndSync } from '../../sync/onlineActions';
import { discardWrite } from '../../sync/queueActions';
import type { QueueEntry } from '../../sync/queueEntry';
import { AttentionCard } from './AttentionCard';
import { describeEntry } from './describeEntry';
import { PaymentRow } from './PaymentRow';

export function RefusedWriteCard({ entry }: { entry: QueueEntry }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const { askConfirmation } = useDialog();
  const isOwner = useIsOwner();
  const { summary, subject, paymentLabel, notes, entered } = describeEntry(entry);
  const payment = getWritePayment(entry.write);

  async function retryEntry() {
    const { isSent, refusalCode } = await dispatch(retryAndSync(entry.write.id));
    showSnackbar({
      message: refusalCode
        ? t('sync.refused.refusedAgain', { reason: describeError({ code: refusalCode }) })
        : t(isSent ? 'sync.refused.retrySaved' : 'sync.refused.retryQueued'),
    });
  }

  async function discardEntry() {
    const isConfirmed = await askConfirmation({
      title: t('sync.refused.discardTitle'),
      message: t('sync.refused.discardMessage', { summary: joinDetails(summary, paymentLabel) }),
      confirmLabel: t('sync.refused.discard'),
      destructive: true,
    });
    if (isConfirmed) await dispatch(discardWrite(entry.write.id));
  }

  return (
    <AttentionCard
      icon="warning"
      title={summary}
      subject={payment ? subject : compact([subject, notes, entered]).join('\n')}
      explanation={[
        describeError({ code: entry.refusalCode }),
        !isOwner && isMoneyMethod(payment?.method) && t('sync.refused.ownerTold'),
      ]}
      actions={
        <>
          <Button
            fill
            variant="outline"
            label={t('sync.refused.discard')}
            onPress={() => void discardEntry()}
          />
          <Button
            fill
            variant="tonal"
            label={t('common.retry')}
            onPress={() => void retryEntry()}
          />
        </>
      }
    >
      {payment && (
        <PaymentRow
          title={t('sync.refused.payment')}
          subtitle={entered}
          payment={payment}
          currency={entry.labels.currency}
        />
      )}
    </AttentionCard>
  );
}

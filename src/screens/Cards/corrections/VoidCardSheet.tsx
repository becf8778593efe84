import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { findSalePayment } from '../../../../domain/cards/sales';
import { isCoveredBySettlement } from '../../../../domain/dues';
import type { Payment, StampCard } from '../../../../domain/records';
import { optionalReasonFormSchema } from '../../../../domain/schemas/stampCards';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/form/TextField';
import { useDiscardConfirmation } from '../../../components/form/useDiscardGuard';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useRecords } from '../../../store/hooks';
import { useSubmitAndClose } from '../useSubmitAndClose';

/** `sale` is undefined if the payment is too old to be cached. */
function getPaymentNoticeKey(sale: Payment | undefined) {
  if (!sale) return 'cards.void.unknownPayment';
  return sale.method === 'due' ? 'cards.void.due' : 'cards.void.money';
}

export function VoidCardSheet({ card, onClose }: { card: StampCard; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const submitAndClose = useSubmitAndClose(onClose);
  const sale = useRecords((records) => findSalePayment(records, card));
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(optionalReasonFormSchema),
    defaultValues: { note: '' },
  });
  const confirmDiscard = useDiscardConfirmation(formState.isDirty);
  const title = t(card.legacy ? 'cards.void.legacy' : 'cards.void.sale');

  const voidCard = handleSubmit(({ note }) =>
    submitAndClose({
      type: 'stampCards.update',
      docId: card.id,
      payload: { voided: true, note: note || undefined },
    }),
  );

  if (isCoveredBySettlement(sale)) {
    return (
      <Sheet title={title} subtitle={card.name} onClose={onClose}>
        <Notice message={t('cards.void.settled')} />
        <Button variant="tonal" label={t('common.ok')} onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      subtitle={card.name}
      onClose={() => confirmDiscard(onClose)}
      footer={<Button variant="danger" icon="void" label={title} onPress={voidCard} />}
    >
      <Text color="secondary">{t('cards.void.stamps')}</Text>
      {card.price > 0 && (
        <Notice message={t(getPaymentNoticeKey(sale), { amount: formatMoney(card.price) })} />
      )}
      <TextField
        control={control}
        name="note"
        label={t('cards.field.optionalReason')}
        hint={t('cards.field.reasonHint')}
      />
    </Sheet>
  );
}

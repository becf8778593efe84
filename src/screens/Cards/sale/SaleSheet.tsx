import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CardOffer } from '../../../../domain/cards/sales';
import type { Money } from '../../../../domain/records';
import { saleFormSchema, type SaleMethod } from '../../../../domain/schemas/stampCards';
import { getSaleExpiry } from '../../../../domain/stampCards';
import { MoneyField } from '../../../components/form/NumberField';
import { SelectField } from '../../../components/form/SelectField';
import { useDiscardConfirmation } from '../../../components/form/useDiscardGuard';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { createId } from '../../../device/createId';
import { joinDetails, useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { useStudio } from '../../../hooks/useStudio';
import { useWriteSnackbar } from '../../../hooks/useWriteSnackbar';
import { useCardText } from '../useCardText';
import { useMemberName } from '../useMemberName';
import { useSubmitAndClose } from '../useSubmitAndClose';
import { SaleMethodButtons } from './SaleMethodButtons';
import { SaleStampOptions } from './SaleStampOptions';
import { useSaleStamps } from './useSaleStamps';
import { useSaleUndo } from './useSaleUndo';

export interface SaleProps {
  memberId: string;
  /** Makes it a sale at the door, which also stamps this session. */
  sessionId?: string;
  onClose: () => void;
}

interface Props extends SaleProps {
  offers: readonly CardOffer[];
  defaultOffer: CardOffer;
}

export function SaleSheet({ memberId, sessionId, offers, defaultOffer, onClose }: Props) {
  const { t } = useTranslation();
  const { timeZone } = useStudio();
  const { formatShortMoney } = useFormat();
  const { describeTerms, describeValidity } = useCardText();
  const now = useNow();
  const memberName = useMemberName(memberId);
  const showSnackbar = useWriteSnackbar();
  const createUndo = useSaleUndo();
  const submitAndClose = useSubmitAndClose(onClose);
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(saleFormSchema),
    defaultValues: { templateId: defaultOffer.templateId, price: defaultOffer.price },
  });
  const confirmDiscard = useDiscardConfirmation(formState.isDirty);
  const getOffer = (templateId: string | null) =>
    offers.find((candidate) => candidate.templateId === templateId) ?? defaultOffer;
  const offer = getOffer(useWatch({ control, name: 'templateId' }));
  const stamps = useSaleStamps(offer, memberId, sessionId);

  function sellCard(method: SaleMethod, amount: Money): void {
    const { templateId, name, stamps: total, validDays } = offer;
    const docId = createId();
    const sale = { memberId, templateId, name, total, validDays, payment: { method, amount } };
    const payload = { ...sale, ...stamps.saleFields };
    const undoSale = createUndo({
      cardId: docId,
      memberId,
      stampSessionId: payload.stampSessionId,
    });
    if (!submitAndClose({ type: 'stampCards.set', docId, payload })) return;

    const canUndo = payload.coverPaymentIds.length === 0;
    showSnackbar({
      message: t('cards.sell.sold', { card: name, name: memberName }),
      action: canUndo ? { label: t('common.undo'), onPress: undoSale } : undefined,
    });
  }

  function selectMethod(method: SaleMethod): void {
    if (method === 'free') sellCard(method, 0);
    else void handleSubmit(({ price }) => sellCard(method, price))();
  }

  return (
    <Sheet
      title={t('cards.sell.title')}
      subtitle={memberName}
      onClose={() => confirmDiscard(onClose)}
    >
      <SelectField
        control={control}
        name="templateId"
        label={t('cards.sell.card')}
        hint={joinDetails(
          t('cards.stampCount', { count: offer.stamps }),
          describeValidity(getSaleExpiry(now, offer.validDays, timeZone), now),
        )}
        options={offers.map((option) => ({
          value: option.templateId,
          label: option.name,
          detail: joinDetails(formatShortMoney(option.price), describeTerms(option)),
        }))}
        onSelect={(templateId) => reset({ templateId, price: getOffer(templateId).price })}
      />
      <MoneyField control={control} name="price" label={t('cards.field.price')} />
      <SaleStampOptions stamps={stamps} />
      <Text variant="label" color="secondary">
        {t('cards.sell.paidBy')}
      </Text>
      <SaleMethodButtons onSelect={selectMethod} />
    </Sheet>
  );
}

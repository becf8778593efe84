import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { StampCard } from '../../../../domain/records';
import { createExpiryFormSchema } from '../../../../domain/schemas/stampCards';
import { getExpiryInstant, getLastValidDate } from '../../../../domain/stampCards';
import { addDays, toLocalDate } from '../../../../domain/time';
import { Button } from '../../../components/Button';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { TextField } from '../../../components/form/TextField';
import { useDiscardConfirmation } from '../../../components/form/useDiscardGuard';
import { Sheet } from '../../../components/Sheet';
import { useNow } from '../../../hooks/useNow';
import { useStudio } from '../../../hooks/useStudio';
import { useCardText } from '../useCardText';
import { useSubmitAndClose } from '../useSubmitAndClose';

const SHORTCUT_WEEK_COUNTS = [1, 2, 4];

export function ExpirySheet({ card, onClose }: { card: StampCard; onClose: () => void }) {
  const { t } = useTranslation();
  const { timeZone } = useStudio();
  const { describeValidity } = useCardText();
  const submitAndClose = useSubmitAndClose(onClose);
  const now = useNow();
  const today = toLocalDate(now, timeZone);
  const currentDate = card.expiresAt && getLastValidDate(card.expiresAt, timeZone);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createExpiryFormSchema(today)),
    defaultValues: { lastValidDate: currentDate, note: '' },
  });
  const { field: dateField } = useController({ control, name: 'lastValidDate' });
  const confirmDiscard = useDiscardConfirmation(formState.isDirty);

  // An expired card is extended from today, so that each shortcut makes it usable again.
  const baseDate = currentDate && currentDate > today ? currentDate : today;
  const shortcuts = SHORTCUT_WEEK_COUNTS.map((count) => ({
    value: addDays(baseDate, count * 7),
    label: t('cards.extend.weeks', { count }),
  }));

  const saveExpiry = handleSubmit(({ lastValidDate, note }) => {
    if (lastValidDate === currentDate) return onClose();
    const expiresAt = lastValidDate && getExpiryInstant(lastValidDate, timeZone);
    submitAndClose({
      type: 'stampCards.update',
      docId: card.id,
      payload: { expiresAt, note: note || undefined },
    });
  });

  return (
    <Sheet
      title={t(card.expiresAt ? 'cards.extend.title' : 'cards.extend.setExpiry')}
      subtitle={describeValidity(card.expiresAt, now)}
      onClose={() => confirmDiscard(onClose)}
      footer={<Button label={t('common.save')} onPress={saveExpiry} />}
    >
      <ChoiceChips
        label={t('cards.extend.shortcuts')}
        options={shortcuts}
        value={dateField.value}
        onChange={dateField.onChange}
      />
      <DateTimeField
        control={control}
        name="lastValidDate"
        mode="date"
        label={t('cards.field.validThrough')}
        emptyText={t('cards.noExpiry')}
      />
      <TextField
        control={control}
        name="note"
        label={t('cards.field.optionalReason')}
        hint={t('cards.field.reasonHint')}
      />
    </Sheet>
  );
}

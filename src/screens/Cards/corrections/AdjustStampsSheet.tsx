import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { StampCard } from '../../../../domain/records';
import { createAdjustmentFormSchema } from '../../../../domain/schemas/stampCards';
import { Button } from '../../../components/Button';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { IntegerField } from '../../../components/form/NumberField';
import { TextField } from '../../../components/form/TextField';
import { useDiscardConfirmation } from '../../../components/form/useDiscardGuard';
import { Sheet } from '../../../components/Sheet';
import { createId } from '../../../device/createId';
import { useSubmitAndClose } from '../useSubmitAndClose';

const DIRECTIONS = ['add', 'remove'] as const;
const SIGNS = { add: 1, remove: -1 };

export function AdjustStampsSheet({ card, onClose }: { card: StampCard; onClose: () => void }) {
  const { t } = useTranslation();
  const submitAndClose = useSubmitAndClose(onClose);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createAdjustmentFormSchema(card.remaining)),
    defaultValues: { direction: 'add' as const, count: 1, note: '' },
  });
  const confirmDiscard = useDiscardConfirmation(formState.isDirty);
  const [direction, count] = useWatch({ control, name: ['direction', 'count'] });
  const balanceAfter = card.remaining + SIGNS[direction] * count;

  const saveAdjustment = handleSubmit((values) =>
    submitAndClose({
      type: 'stampEvents.set',
      docId: createId(),
      payload: {
        stampCardId: card.id,
        type: 'adjust',
        delta: SIGNS[values.direction] * values.count,
        note: values.note,
      },
    }),
  );

  return (
    <Sheet
      title={t('cards.adjust.title')}
      subtitle={card.name}
      onClose={() => confirmDiscard(onClose)}
      footer={<Button label={t('common.save')} onPress={saveAdjustment} />}
    >
      <ChoiceChips
        label={t('cards.adjust.direction')}
        options={DIRECTIONS.map((value) => ({ value, label: t(`cards.adjust.${value}`) }))}
        value={direction}
        onChange={(value) => setValue('direction', value)}
      />
      <IntegerField
        control={control}
        name="count"
        label={t('cards.field.stamps')}
        hint={
          balanceAfter >= 0
            ? t('cards.adjust.result', { before: card.remaining, after: balanceAfter })
            : t('cards.stampsLeft', { count: card.remaining })
        }
      />
      <TextField
        control={control}
        name="note"
        label={t('cards.field.reason')}
        hint={t('cards.field.reasonHint')}
      />
    </Sheet>
  );
}

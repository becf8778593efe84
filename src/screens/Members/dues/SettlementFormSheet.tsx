import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { getFullName } from '../../../../domain/members';
import type { Member, Money } from '../../../../domain/records';
import { settlementSetSchema } from '../../../../domain/schemas/payments';
import { Button } from '../../../components/Button';
import { MoneyField } from '../../../components/form/NumberField';
import { useDiscardConfirmation } from '../../../components/form/useDiscardGuard';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { useFormat } from '../../../hooks/useFormat';
import { DueCoverageList } from './DueCoverageList';
import { useSettleDues } from './useSettleDues';
import { useShareReminder } from './useShareReminder';

/** Only the form limits the amount: the server keeps an overpayment from two phones as credit. */
function createFormSchema(dueBalance: Money) {
  return z.object({ amount: settlementSetSchema.shape.amount.max(dueBalance, 'overpayment') });
}

export function SettlementFormSheet({ member, onClose }: { member: Member; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const settleDues = useSettleDues(member, onClose);
  const shareReminder = useShareReminder(member);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createFormSchema(member.dueBalance)),
    defaultValues: { amount: member.dueBalance },
  });
  const confirmDiscard = useDiscardConfirmation(formState.isDirty);
  // The field holds null or NaN while its text is not an amount.
  const enteredAmount = useWatch({ control, name: 'amount' }) || 0;

  return (
    <Sheet
      title={t('members.settle.title')}
      subtitle={t('members.settle.owes', {
        name: getFullName(member),
        amount: formatMoney(member.dueBalance),
      })}
      onClose={() => confirmDiscard(onClose)}
      footer={
        <Row align="stretch">
          {settlementSetSchema.shape.method.options.map((method) => (
            <Button
              key={method}
              fill
              icon={method}
              label={t(`members.settle.paidBy.${method}`)}
              onPress={handleSubmit(({ amount }) => settleDues(method, amount))}
            />
          ))}
        </Row>
      }
    >
      <MoneyField
        control={control}
        name="amount"
        label={t('members.settle.amount')}
        hint={t('members.settle.amountHint')}
      />
      <DueCoverageList memberId={member.id} amount={enteredAmount} />
      <Button
        variant="text"
        icon="send"
        label={t('members.reminder.action')}
        onPress={shareReminder}
      />
    </Sheet>
  );
}

import { useTranslation } from 'react-i18next';
import type { Member, Money } from '../../../../domain/records';
import { Notice } from '../../../components/Notice';
import { useFormat } from '../../../hooks/useFormat';
import { useIsOwner } from '../../../store/hooks';
import { ActionNotice } from '../ActionNotice';
import { useSetArchived } from './useSetArchived';

export function ArchivedNotice({ member }: { member: Member }) {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const setArchived = useSetArchived(member);
  const notice = {
    tone: 'neutral',
    icon: 'archive',
    message: t('members.profile.archivedNotice'),
  } as const;
  if (!isOwner) return <Notice {...notice} />;
  return (
    <ActionNotice
      {...notice}
      action={{ label: t('members.menu.restore'), onPress: () => setArchived(false) }}
    />
  );
}

export function BalanceNotice({ dueBalance }: { dueBalance: Money }) {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const amount = useFormat().formatMoney(Math.abs(dueBalance));
  if (dueBalance < 0)
    return (
      <Notice tone="paid" icon="settle" message={t('members.profile.creditNotice', { amount })} />
    );
  // The owner sees the amount due on the Settle button.
  if (dueBalance === 0 || isOwner) return null;
  return <Notice tone="due" icon="due" message={t('members.due', { amount })} />;
}

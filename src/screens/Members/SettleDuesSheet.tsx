import { useTranslation } from 'react-i18next';
import { EmptyView } from '../../components/EmptyView';
import { Sheet } from '../../components/Sheet';
import { useRecords } from '../../store/hooks';
import { SettlementFormSheet } from './dues/SettlementFormSheet';

export function SettleDuesSheet({ memberId, onClose }: { memberId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const member = useRecords((records) => records.get('members', memberId));
  if (member && member.dueBalance > 0)
    return <SettlementFormSheet member={member} onClose={onClose} />;

  // Another phone can settle the dues, or delete the member, while the sheet is open.
  return (
    <Sheet title={t('members.settle.title')} onClose={onClose}>
      <EmptyView
        icon={member ? 'checkCircle' : 'member'}
        title={
          member
            ? t('members.settle.nothingOwed', { name: member.firstName })
            : t('members.missing.title')
        }
      />
    </Sheet>
  );
}

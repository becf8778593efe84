import { useTranslation } from 'react-i18next';
import { getFullName, splitFullName } from '../../../domain/members';
import { memberSetSchema } from '../../../domain/schemas/member';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { useTapLock } from '../../hooks/useTapLock';
import { useCheckIn } from './checkInContext';

export function QuickMemberCard({ query, hasNamesake }: { query: string; hasNamesake: boolean }) {
  const { t } = useTranslation();
  const { addQuickMember } = useCheckIn();
  const { isLocked, lockTaps } = useTapLock();
  const name = splitFullName(query);
  if (!memberSetSchema.safeParse(name).success) {
    return <Notice message={t('checkIn.search.invalidName')} />;
  }
  return (
    <RowGroup>
      <ListRow
        icon="addMember"
        title={t(hasNamesake ? 'checkIn.search.addNamesake' : 'checkIn.search.addMember', {
          name: getFullName(name),
        })}
        subtitle={t('checkIn.search.addMemberHint')}
        trailing={null}
        disabled={isLocked}
        onPress={() => {
          lockTaps();
          addQuickMember(name);
        }}
      />
    </RowGroup>
  );
}

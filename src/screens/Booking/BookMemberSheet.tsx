import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { listBookableMembers } from '../../../domain/booking/sessionBookings';
import { getFullName, searchMembers } from '../../../domain/members';
import type { Member, Session } from '../../../domain/records';
import type { RecordReader } from '../../../domain/store/recordReader';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useRecords } from '../../store/hooks';
import { useBookMembers } from './useBookMembers';

function BookableMembers({
  sessionId,
  onSelect,
}: {
  sessionId: string;
  onSelect: (member: Member) => void;
}) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const members = useRecords(
    useCallback((records: RecordReader) => listBookableMembers(records, sessionId), [sessionId]),
  );
  return (
    <>
      <SearchField label={t('booking.add.search')} value={query} onChangeText={setQuery} />
      <FlatList
        data={searchMembers(members, query)}
        renderItem={({ item: member }) => (
          <ListRow
            leading={<Avatar name={getFullName(member)} />}
            title={getFullName(member)}
            subtitle={member.email ?? member.phone ?? undefined}
            trailing={<Icon name="add" />}
            onPress={() => onSelect(member)}
          />
        )}
        ListEmptyComponent={
          <Text color="secondary">
            {t(members.length > 0 ? 'common.noMatches' : 'booking.add.nobodyLeft')}
          </Text>
        }
        keyboardShouldPersistTaps="handled"
        windowSize={5}
      />
    </>
  );
}

export function BookMemberSheet({ session, onClose }: { session: Session; onClose: () => void }) {
  const { t } = useTranslation();
  const bookMembers = useBookMembers(session);

  function selectMember(member: Member) {
    onClose();
    void bookMembers([member]);
  }

  return (
    <Sheet fullHeight title={t('booking.add.member')} subtitle={session.title} onClose={onClose}>
      <BookableMembers sessionId={session.id} onSelect={selectMember} />
    </Sheet>
  );
}

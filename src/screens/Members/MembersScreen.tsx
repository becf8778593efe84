import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AddButton } from '../../components/AddButton';
import { Button } from '../../components/Button';
import { HelpButton } from '../../components/HelpButton';
import { Screen } from '../../components/Screen';
import { useAppSelector, useIsOwner } from '../../store/hooks';
import { NoMembersView } from './list/EmptyMemberList';
import { MemberList } from './list/MemberList';

const STAFF_TOPICS = { find: 'search', dues: 'due' } as const;
const OWNER_TOPICS = { ...STAFF_TOPICS, settle: 'settle', tidy: 'archive' } as const;

export function MembersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const records = useAppSelector((state) => state.data.view);
  const hasMembers = records.list('members').length > 0;
  // The empty state has its own buttons for adding and importing.
  const hasOwnerButtons = isOwner && hasMembers;

  return (
    <Screen
      title={t('common.tab.Members')}
      actions={
        <>
          {hasOwnerButtons && (
            <Button
              variant="text"
              label={t('members.list.importShort')}
              aria-label={t('members.list.import')}
              onPress={() => navigation.navigate('ImportMembers')}
            />
          )}
          <HelpButton
            title={t('members.help.title')}
            topics={isOwner ? OWNER_TOPICS : STAFF_TOPICS}
            texts={t('members.help', { returnObjects: true })}
          />
        </>
      }
    >
      {hasMembers ? <MemberList records={records} hasAddButton={isOwner} /> : <NoMembersView />}
      {hasOwnerButtons && (
        <AddButton
          label={t('members.list.add')}
          onPress={() => navigation.navigate('MemberEditor', {})}
        />
      )}
    </Screen>
  );
}

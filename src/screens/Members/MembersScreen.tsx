import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AddButton } from '../../components/AddButton';
import { Button } from '../../components/Button';
import { HelpButton } from '../../components/HelpButton';
import { Screen } from '../../components/Screen';
import { useAppSelector, useIsOwner } from '../../store/hooks';
import { NoMembersView } from './list/EmptyMemberList';
import { MemberList } from './list/MemberList';

const HELP_TOPICS = [
  { key: 'find', icon: 'search', isOwnerOnly: false },
  { key: 'dues', icon: 'due', isOwnerOnly: false },
  { key: 'settle', icon: 'settle', isOwnerOnly: true },
  { key: 'tidy', icon: 'archive', isOwnerOnly: true },
] as const;

export function MembersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const records = useAppSelector((state) => state.data.view);
  const hasMembers = records.list('members').length > 0;
  // The empty state has its own buttons for adding and importing.
  const hasOwnerButtons = isOwner && hasMembers;
  const tips = HELP_TOPICS.filter(({ isOwnerOnly }) => isOwner || !isOwnerOnly).map(
    ({ key, icon }) => ({
      icon,
      title: t(`members.help.${key}.title`),
      text: t(`members.help.${key}.text`),
    }),
  );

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
          <HelpButton title={t('members.help.title')} tips={tips} />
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

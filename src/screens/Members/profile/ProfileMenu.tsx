import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { getFullName } from '../../../../domain/members';
import type { Member } from '../../../../domain/records';
import { IconButton } from '../../../components/IconButton';
import { MenuButton } from '../../../components/MenuButton';
import { useOnlineGuard } from '../../../hooks/useOnlineGuard';
import { useTheme } from '../../../theme/ThemeProvider';
import { useExport } from '../../Transfer/useExport';
import { DeleteMemberSheet } from '../deletion/DeleteMemberSheet';
import { useShareReminder } from '../dues/useShareReminder';
import { useSetArchived } from './useSetArchived';

/** The owner's controls in the header of a profile. */
export function ProfileMenu({ member }: { member: Member }) {
  const { id: memberId, archived, dueBalance } = member;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const runIfOnline = useOnlineGuard();
  const setArchived = useSetArchived(member);
  const shareReminder = useShareReminder(member);
  const { shareExport, isExporting } = useExport();
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <>
      {isExporting && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.accentText} />
      )}
      <IconButton
        icon="edit"
        label={t('members.profile.edit')}
        onPress={() => navigation.navigate('MemberEditor', { memberId })}
      />
      <MenuButton
        title={getFullName(member)}
        items={[
          dueBalance > 0 && {
            icon: 'send',
            title: t('members.reminder.action'),
            onPress: shareReminder,
          },
          {
            icon: 'merge',
            title: t('members.menu.merge'),
            onPress: () => runIfOnline(() => navigation.navigate('MergeMembers', { memberId })),
          },
          {
            icon: 'share',
            title: t('members.menu.export'),
            onPress: () => shareExport({ kind: 'member', memberId }),
          },
          archived && {
            icon: 'undo',
            title: t('members.menu.restore'),
            onPress: () => setArchived(false),
          },
          !archived && {
            icon: 'archive',
            title: t('members.menu.archive'),
            subtitle: t('members.menu.archiveHint'),
            onPress: () => setArchived(true),
          },
          {
            icon: 'delete',
            title: t('members.menu.delete'),
            destructive: true,
            onPress: () => runIfOnline(() => setIsDeleting(true)),
          },
        ]}
      />
      {isDeleting && <DeleteMemberSheet member={member} onClose={() => setIsDeleting(false)} />}
    </>
  );
}

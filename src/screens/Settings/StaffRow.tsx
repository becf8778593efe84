import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffMember } from '../../../domain/records';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { MenuSheet } from '../../components/MenuButton';
import { useSnackbar } from '../../components/SnackbarProvider';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { joinDetails, useFormat } from '../../hooks/useFormat';
import { useOnlineGuard } from '../../hooks/useOnlineGuard';
import { useAppDispatch } from '../../store/hooks';
import { RenameSheet } from './RenameSheet';
import { RowSpinner } from './RowSpinner';
import { inviteAssistant, removeStaff } from './teamCommands';

export function StaffRow({ staff }: { staff: StaffMember }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const runIfOnline = useOnlineGuard();
  const { formatDate, toDate } = useFormat();
  const { runAction, isRunning: isResending } = useAsyncAction();
  const { confirmAndRun, isRunning: isRemoving } = useConfirmedAction();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | null>(null);
  const email = staff.email ?? '';
  const name = staff.name ?? email;
  const isInvited = staff.status === 'invited';
  const removalKey = isInvited ? 'settings.team.withdraw' : 'settings.team.remove';
  const statusText = isInvited
    ? t('settings.team.invitedOn', { date: formatDate(toDate(staff.invitedAt)) })
    : t(`common.role.${staff.role}`);

  async function resendInvitation() {
    await dispatch(inviteAssistant({ email }));
    showSnackbar({ message: t('settings.team.sent', { email }) });
  }

  const confirmRemoval = () =>
    confirmAndRun({
      title: t(`${removalKey}.title`, { name }),
      message: t(`${removalKey}.message`),
      confirmLabel: t(`${removalKey}.action`),
      destructive: true,
      action: () => dispatch(removeStaff(staff.id)),
      successMessage: t(`${removalKey}.done`, { name }),
    });

  return (
    <>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={joinDetails(statusText, staff.name !== null && email)}
        trailing={
          isResending || isRemoving ? (
            <RowSpinner />
          ) : (
            <Icon name="menu" color="muted" weight="bold" />
          )
        }
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={name}
          onClose={() => setOpenSheet(null)}
          items={[
            isInvited && {
              icon: 'send',
              title: t('settings.team.resend'),
              onPress: () => runIfOnline(() => runAction(resendInvitation)),
            },
            {
              icon: 'edit',
              title: t('settings.team.rename'),
              onPress: () => runIfOnline(() => setOpenSheet('rename')),
            },
            staff.role === 'assistant' && {
              icon: 'void',
              title: t(`${removalKey}.action`),
              destructive: true,
              onPress: () => runIfOnline(confirmRemoval),
            },
          ]}
        />
      )}
      {openSheet === 'rename' && <RenameSheet staff={staff} onClose={() => setOpenSheet(null)} />}
    </>
  );
}

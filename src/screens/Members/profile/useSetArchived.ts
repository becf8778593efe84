import { useTranslation } from 'react-i18next';
import { getFullName } from '../../../../domain/members';
import type { Member } from '../../../../domain/records';
import { useSnackbar } from '../../../components/SnackbarProvider';
import { useSubmitWrite } from '../../../hooks/useSubmitWrite';

/** Returns a function that archives or restores `member` and offers Undo. */
export function useSetArchived(member: Member): (archived: boolean) => void {
  const { t } = useTranslation();
  const submitWrite = useSubmitWrite();
  const showSnackbar = useSnackbar();
  const submitArchived = (archived: boolean) =>
    submitWrite({ type: 'members.update', docId: member.id, payload: { archived } });

  return (archived) => {
    if (!submitArchived(archived)) return;
    showSnackbar({
      message: t(`members.menu.${archived ? 'archived' : 'restored'}`, {
        name: getFullName(member),
      }),
      action: { label: t('common.undo'), onPress: () => submitArchived(!archived) },
    });
  };
}

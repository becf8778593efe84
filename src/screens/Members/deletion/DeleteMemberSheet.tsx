import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DeletionPreview } from '../../../../domain/api/members';
import { getFullName } from '../../../../domain/members';
import type { Member } from '../../../../domain/records';
import { useQueryStatus } from '../../../api/useQueryStatus';
import { Button } from '../../../components/Button';
import { LoadStatus } from '../../../components/LoadStatus';
import { Sheet } from '../../../components/Sheet';
import { useSnackbar } from '../../../components/SnackbarProvider';
import { Text } from '../../../components/Text';
import { TypedConfirmationSheet } from '../../../components/TypedConfirmationSheet';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppDispatch } from '../../../store/hooks';
import { runCommand } from '../../../sync/onlineActions';
import { syncNow } from '../../../sync/syncNow';
import { useDeletionPreviewQuery } from '../membersApi';
import { useSetArchived } from '../profile/useSetArchived';
import { useRefetchOnMemberChange } from '../useRefetchOnMemberChange';
import { RemovedRecords, RevenueNotice } from './DeletionSummary';

/** Suggests archiving a member who has payments, then confirms the deletion by typing. */
export function DeleteMemberSheet({ member, onClose }: { member: Member; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const setArchived = useSetArchived(member);
  const { runAction, isRunning } = useAsyncAction();
  const [isArchiveDeclined, setIsArchiveDeclined] = useState(false);
  const query = useDeletionPreviewQuery(member.id);
  const loadStatus = useQueryStatus(query);
  useRefetchOnMemberChange(query, member.id);
  const preview = query.currentData;
  const name = getFullName(member);
  const sheetProps = { title: t('members.delete.title', { name }), onClose };

  function archiveMember() {
    onClose();
    setArchived(true);
  }

  async function deleteMember({ revenue, duesCollected }: DeletionPreview) {
    try {
      await dispatch(
        runCommand({
          method: 'DELETE',
          path: `/members/${member.id}`,
          query: { seenTotalReceived: revenue + duesCollected },
        }),
      );
    } catch (error) {
      // The refusal may be for a payment that this phone has not pulled; pulling renews the preview.
      void dispatch(syncNow());
      throw error;
    }
    showSnackbar({ message: t('members.delete.done', { name }) });
    if (navigation.isFocused()) navigation.goBack();
  }

  if (!preview) {
    return (
      <Sheet {...sheetProps}>
        <LoadStatus {...loadStatus} />
      </Sheet>
    );
  }
  if (preview.paymentCount > 0 && !member.archived && !isArchiveDeclined) {
    return (
      <Sheet {...sheetProps}>
        <Text color="secondary">
          {t('members.delete.suggestArchive', { name: member.firstName })}
        </Text>
        <RevenueNotice preview={preview} />
        <Button icon="archive" label={t('members.delete.archive')} onPress={archiveMember} />
        <Button
          variant="danger"
          label={t('members.delete.proceed')}
          onPress={() => setIsArchiveDeclined(true)}
        />
      </Sheet>
    );
  }
  return (
    <TypedConfirmationSheet
      {...sheetProps}
      expectedName={name}
      confirmLabel={t('members.delete.confirm')}
      isRunning={isRunning}
      onConfirm={() => runAction(() => deleteMember(preview))}
    >
      <RevenueNotice preview={preview} />
      <RemovedRecords preview={preview} dueBalance={member.dueBalance} />
    </TypedConfirmationSheet>
  );
}

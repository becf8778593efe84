import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MergePreview } from '../../../../domain/api/members';
import { getFullName } from '../../../../domain/members';
import { hasOverlongNotes } from '../../../../domain/merge/memberDetails';
import type { Member } from '../../../../domain/records';
import { useQueryStatus } from '../../../api/useQueryStatus';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { LoadStatus } from '../../../components/LoadStatus';
import { Notice } from '../../../components/Notice';
import { SectionHeading } from '../../../components/SectionHeading';
import { Sheet } from '../../../components/Sheet';
import { useSnackbar } from '../../../components/SnackbarProvider';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppDispatch } from '../../../store/hooks';
import { runCommand } from '../../../sync/onlineActions';
import { useMergePreviewQuery } from '../membersApi';
import { useRefetchOnMemberChange } from '../useRefetchOnMemberChange';
import { MergeResult } from './MergeResult';
import { useDescribeRecord } from './useDescribeRecord';

interface Props {
  member: Member;
  other: Member;
  onClose: () => void;
}

export function MergeSheet({ member, other, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const describeRecord = useDescribeRecord();
  const { runAction, isRunning } = useAsyncAction();
  const [keptId, setKeptId] = useState(member.id);
  const request = { keptId, mergedId: keptId === member.id ? other.id : member.id };
  const query = useMergePreviewQuery(request);
  const loadStatus = useQueryStatus(query);
  useRefetchOnMemberChange(query, member.id, other.id);
  const preview = query.currentData;

  async function confirmMerge({ member: kept }: MergePreview) {
    await dispatch(runCommand({ method: 'POST', path: '/members/merge', body: request }));
    showSnackbar({ message: t('members.merge.done', { name: getFullName(kept) }) });
    if (navigation.isFocused())
      navigation.dispatch(StackActions.popTo('MemberProfile', { memberId: kept.id }));
  }

  const footer =
    preview &&
    (hasOverlongNotes(preview.member) ? (
      <Notice icon="warning" message={t('errors.notes_too_long')} />
    ) : (
      <Button
        icon="merge"
        label={t('members.merge.confirm')}
        loading={isRunning}
        onPress={() => runAction(() => confirmMerge(preview))}
      />
    ));

  return (
    <Sheet
      title={t('members.merge.previewTitle')}
      subtitle={t('members.merge.irreversible')}
      onClose={onClose}
      footer={footer}
    >
      <View>
        <SectionHeading title={t('members.merge.keepHeading')} />
        <View role="radiogroup" aria-label={t('members.merge.keepHeading')}>
          {[member, other].map((candidate) => (
            <ListRow
              key={candidate.id}
              role="radio"
              title={getFullName(candidate)}
              subtitle={describeRecord(candidate)}
              checked={candidate.id === keptId}
              disabled={isRunning}
              onPress={() => setKeptId(candidate.id)}
            />
          ))}
        </View>
      </View>
      {preview ? <MergeResult preview={preview} /> : <LoadStatus {...loadStatus} />}
    </Sheet>
  );
}

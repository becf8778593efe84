import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { findLikelyDuplicate, getFullName, type LikelyDuplicate } from '../../../../domain/members';
import { useRecords } from '../../../store/hooks';
import { ActionNotice } from '../ActionNotice';
import type { MemberFormControl } from './memberFormValues';

interface Props {
  control: MemberFormControl;
  /** The fields above the notice. A match in another field is shown beside that field. */
  fields: readonly LikelyDuplicate['matchedField'][];
  /** The id that the new member gets, so that they do not match themselves once saved. */
  newMemberId: string;
}

export function DuplicateNotice({ control, fields, newMemberId }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const members = useRecords((records) => records.list('members'));
  const [firstName, lastName, email, phone] = useWatch({
    control,
    name: ['firstName', 'lastName', 'email', 'phone'],
  });
  const duplicate = findLikelyDuplicate(members, { firstName, lastName, email, phone });
  if (!duplicate || duplicate.member.id === newMemberId || !fields.includes(duplicate.matchedField))
    return null;

  const { member, matchedField } = duplicate;
  const name = getFullName(member);
  return (
    <ActionNotice
      icon="members"
      message={t(`members.editor.duplicate.${matchedField}`, {
        name: member.archived ? t('members.editor.duplicate.archivedName', { name }) : name,
      })}
      action={{
        label: t('members.editor.duplicate.open'),
        'aria-label': t('members.editor.duplicate.openLabel', { name }),
        onPress: () => navigation.navigate('MemberProfile', { memberId: member.id }),
      }}
    />
  );
}

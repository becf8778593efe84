import { useNavigation } from '@react-navigation/native';
import uniq from 'lodash/uniq';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { getDialString } from '../../../../domain/members';
import type { Member } from '../../../../domain/records';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { useSnackbar } from '../../../components/SnackbarProvider';
import { useIsOwner, useRecords } from '../../../store/hooks';

export function MemberDetails({ member }: { member: Member }) {
  const { id: memberId, phone, email, assignedTemplateIds } = member;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const isOwner = useIsOwner();
  const classTitles = useRecords((records) =>
    assignedTemplateIds.flatMap((id) => records.get('classTemplates', id)?.title ?? []).sort(),
  );
  const dialString = getDialString(phone ?? '');
  const openEditor = isOwner ? () => navigation.navigate('MemberEditor', { memberId }) : undefined;

  function openLink(url: string) {
    Linking.openURL(url).catch(() => showSnackbar({ message: t('members.profile.linkFailed') }));
  }

  return (
    <RowGroup>
      {phone !== null && dialString !== '' && (
        <ListRow
          role="link"
          icon="phone"
          title={phone}
          subtitle={t('members.profile.call')}
          onPress={() => openLink(`tel:${dialString}`)}
        />
      )}
      {phone !== null && dialString === '' && <ListRow icon="phone" title={phone} />}
      {email !== null && (
        <ListRow
          role="link"
          icon="email"
          title={email}
          subtitle={t('members.profile.sendEmail')}
          onPress={() => openLink(`mailto:${email}`)}
        />
      )}
      {phone === null && email === null && (
        <ListRow
          icon="phone"
          title={t(isOwner ? 'members.profile.addContact' : 'members.profile.noContact')}
          onPress={openEditor}
        />
      )}
      {classTitles.length > 0 ? (
        <ListRow
          icon="calendarCheck"
          title={uniq(classTitles).join(', ')}
          subtitle={t('members.profile.assignedClasses', { count: classTitles.length })}
          onPress={openEditor}
        />
      ) : (
        <ListRow icon="calendarCheck" title={t('members.profile.noClasses')} onPress={openEditor} />
      )}
    </RowGroup>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HISTORY_KINDS } from '../../../domain/memberHistory';
import { getFullName } from '../../../domain/members';
import type { Member } from '../../../domain/records';
import { formatLocalDate } from '../../../domain/time';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { useFormat } from '../../hooks/useFormat';
import { useIsOwner, useRecords } from '../../store/hooks';
import { MemberCards } from '../Cards/MemberCards';
import type { ScreenProps } from '../routes';
import { MemberHistory } from './history/MemberHistory';
import { MissingMemberScreen } from './MissingMemberScreen';
import { MemberDetails } from './profile/MemberDetails';
import { MemberNotes } from './profile/MemberNotes';
import { PaymentButtons } from './profile/PaymentButtons';
import { ProfileMenu } from './profile/ProfileMenu';
import { ArchivedNotice, BalanceNotice } from './profile/ProfileNotices';

const TABS = [...HISTORY_KINDS, 'notes'] as const;

function MemberProfile({ member }: { member: Member }) {
  const { t } = useTranslation();
  const { toDate } = useFormat();
  const isOwner = useIsOwner();
  const [tab, setTab] = useState<(typeof TABS)[number]>('payments');
  return (
    <Screen
      title={getFullName(member)}
      subtitle={t('members.profile.since', {
        month: formatLocalDate(toDate(member.createdAt), 'MMMM YYYY'),
      })}
      actions={isOwner && <ProfileMenu member={member} />}
    >
      <ScrollContent testID="member-profile">
        {member.archived && <ArchivedNotice member={member} />}
        <MemberCards memberId={member.id} />
        {isOwner && <PaymentButtons member={member} />}
        <BalanceNotice dueBalance={member.dueBalance} />
        <MemberDetails member={member} />
        <SegmentedTabs
          options={TABS.map((value) => ({ value, label: t(`members.profile.tab.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        {tab === 'notes' ? (
          <MemberNotes member={member} />
        ) : (
          <MemberHistory key={tab} memberId={member.id} kind={tab} />
        )}
      </ScrollContent>
    </Screen>
  );
}

export function MemberProfileScreen({ route }: ScreenProps<'MemberProfile'>) {
  const member = useRecords((records) => records.get('members', route.params.memberId));
  return member ? <MemberProfile key={member.id} member={member} /> : <MissingMemberScreen />;
}

import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffMember } from '../../../domain/records';
import type { RecordReader } from '../../../domain/store/recordReader';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { HelpButton } from '../../components/HelpButton';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useOnlineGuard } from '../../hooks/useOnlineGuard';
import { useRecords } from '../../store/hooks';
import { useLiveSync } from '../../sync/useLiveSync';
import { InviteSheet } from './InviteSheet';
import { SettingsSection } from './SettingsSection';
import { StaffRow } from './StaffRow';

const SYNC_INTERVAL_MS = 3000;
const LISTED_STATUSES = ['active', 'invited'] as const;
const HELP_TOPICS = { allowed: 'checkCircle', denied: 'lock', joining: 'storefront' } as const;

function listTeam(records: RecordReader): StaffMember[] {
  const team = records.list('staff').filter((staff) => staff.status !== 'removed');
  return sortBy(team, (staff) => staff.role !== 'owner', 'email');
}

export function TeamScreen() {
  const { t } = useTranslation();
  const runIfOnline = useOnlineGuard();
  const team = useRecords(listTeam);
  const [isInviting, setIsInviting] = useState(false);
  useLiveSync(SYNC_INTERVAL_MS);

  const sections = LISTED_STATUSES.map((status) => ({
    status,
    staffList: team.filter((staff) => staff.status === status),
  })).filter(({ staffList }) => staffList.length > 0);

  return (
    <Screen
      title={t('settings.team.title')}
      actions={
        <HelpButton
          title={t('settings.team.help.title')}
          topics={HELP_TOPICS}
          texts={t('settings.team.help', { returnObjects: true })}
        />
      }
      footer={
        <Button
          fill
          icon="addMember"
          label={t('settings.team.invite')}
          onPress={() => runIfOnline(() => setIsInviting(true))}
        />
      }
    >
      <ScrollContent testID="team">
        {sections.map(({ status, staffList }) => (
          <SettingsSection key={status} title={t(`settings.team.${status}`)}>
            {staffList.map((staff) => (
              <StaffRow key={staff.id} staff={staff} />
            ))}
          </SettingsSection>
        ))}
        {team.every((staff) => staff.role === 'owner') && (
          <EmptyView
            icon="team"
            title={t('settings.team.emptyTitle')}
            message={t('settings.team.emptyMessage')}
          />
        )}
      </ScrollContent>
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}

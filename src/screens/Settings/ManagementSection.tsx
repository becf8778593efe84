import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { RecordReader } from '../../../domain/store/recordReader';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../device/services';
import { useStudio } from '../../hooks/useStudio';
import { useRecords } from '../../store/hooks';
import { SettingsSection } from './SettingsSection';

function countAssistants(records: RecordReader): number {
  return records
    .list('staff')
    .filter(({ role, status }) => role === 'assistant' && status === 'active').length;
}

export function ManagementSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { billing } = useServices();
  const { bookingEnabled } = useStudio();
  const assistantCount = useRecords(countAssistants);
  return (
    <SettingsSection title={t('settings.sections.studio')}>
      <ListRow
        icon="booking"
        title={t('settings.rows.booking')}
        subtitle={t(bookingEnabled ? 'settings.rows.bookingOn' : 'settings.rows.bookingOff')}
        onPress={() => navigation.navigate('BookingSettings')}
      />
      <ListRow
        icon="team"
        title={t('settings.team.title')}
        subtitle={t('settings.rows.teamSize', { count: assistantCount })}
        onPress={() => navigation.navigate('Team')}
      />
      {billing && (
        <ListRow
          icon="plan"
          title={t('settings.plan.title')}
          onPress={() => navigation.navigate('Plan')}
        />
      )}
    </SettingsSection>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useIsOwner } from '../../store/hooks';
import { SettingsSection } from './SettingsSection';

export function DataSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  return (
    <SettingsSection title={t('settings.sections.data')}>
      {isOwner && (
        <ListRow
          icon="upload"
          title={t('settings.rows.import')}
          subtitle={t('settings.rows.importHint')}
          onPress={() => navigation.navigate('ImportMembers')}
        />
      )}
      {isOwner && (
        <ListRow
          icon="download"
          title={t('settings.rows.export')}
          subtitle={t('settings.rows.exportHint')}
          onPress={() => navigation.navigate('ExportData')}
        />
      )}
      <ListRow
        icon="privacy"
        title={t('settings.storage.title')}
        onPress={() => navigation.navigate('StoredData')}
      />
    </SettingsSection>
  );
}

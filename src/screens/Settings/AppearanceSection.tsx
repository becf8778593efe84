import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { useAppSelector } from '../../store/hooks';
import { APPEARANCES } from '../../store/preferencesSlice';
import { ACCENT_NAMES } from '../../theme/colors';
import { AccentSwatch } from './AccentSwatch';
import { ControlRow, SettingsSection } from './SettingsSection';
import { useUpdatePreferences } from './useUpdatePreferences';

export function AppearanceSection() {
  const { t } = useTranslation();
  const updatePreferences = useUpdatePreferences();
  const preferences = useAppSelector((state) => state.preferences);
  return (
    <SettingsSection title={t('settings.sections.appearance')}>
      <ControlRow label={t('settings.appearance.theme')}>
        <SegmentedTabs
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`settings.appearance.themes.${value}`),
          }))}
          value={preferences.appearance}
          onChange={(appearance) => updatePreferences({ appearance })}
        />
      </ControlRow>
      <ControlRow label={t('settings.appearance.accent')}>
        <Row role="radiogroup" aria-label={t('settings.appearance.accent')} align="flex-start">
          {ACCENT_NAMES.map((accent) => (
            <AccentSwatch
              key={accent}
              accent={accent}
              isSelected={accent === preferences.accent}
              onPress={() => updatePreferences({ accent })}
            />
          ))}
        </Row>
      </ControlRow>
    </SettingsSection>
  );
}

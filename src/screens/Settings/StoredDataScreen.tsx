import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SettingsSection } from './SettingsSection';

const SECTIONS = [
  {
    location: 'phone',
    topics: [
      { name: 'cache', icon: 'diary' },
      { name: 'queue', icon: 'sync' },
      { name: 'token', icon: 'lock' },
    ],
  },
  {
    location: 'server',
    topics: [
      { name: 'records', icon: 'history' },
      { name: 'account', icon: 'member' },
    ],
  },
  {
    location: 'elsewhere',
    topics: [
      { name: 'booking', icon: 'booking' },
      { name: 'mail', icon: 'email' },
      { name: 'tracking', icon: 'privacy' },
    ],
  },
] as const;

export function StoredDataScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.storage.title')}>
      {/* Focusable because it holds no control, so that a keyboard can scroll it. */}
      <ScrollContent tabIndex={0}>
        {SECTIONS.map(({ location, topics }) => (
          <SettingsSection key={location} title={t(`settings.storage.${location}`)}>
            {topics.map(({ name, icon }) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`settings.storage.${name}.title`)}
                subtitle={t(`settings.storage.${name}.text`)}
              />
            ))}
          </SettingsSection>
        ))}
      </ScrollContent>
    </Screen>
  );
}

import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { HelpButton } from '../../components/HelpButton';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { useIsOwner } from '../../store/hooks';
import { AccountSection } from './AccountSection';
import { AppearanceSection } from './AppearanceSection';
import { AttentionRow } from './AttentionRow';
import { DataSection } from './DataSection';
import { ManagementSection } from './ManagementSection';
import { RemindersSection } from './RemindersSection';
import { StudioPanel } from './StudioPanel';

const PHONE_TOPICS = { phone: 'appearance', lostPhone: 'devices' } as const;
const OWNER_TOPICS = { studio: 'storefront', ...PHONE_TOPICS } as const;
const ASSISTANT_TOPICS = { assistant: 'storefront', ...PHONE_TOPICS } as const;

function StudioHelp() {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  return (
    <HelpButton
      title={t('settings.help.title')}
      topics={isOwner ? OWNER_TOPICS : ASSISTANT_TOPICS}
      texts={t('settings.help', { returnObjects: true })}
    />
  );
}

export function StudioScreen() {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  return (
    <Screen title={t('common.tab.Studio')} actions={<StudioHelp />}>
      <ScrollContent>
        <StudioPanel />
        <AttentionRow />
        {isOwner && <ManagementSection />}
        <DataSection />
        <RemindersSection />
        <AppearanceSection />
        <AccountSection />
        <Text variant="caption" color="muted" align="center">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueryStatus } from '../../api/useQueryStatus';
import { SwitchRow } from '../../components/form/SwitchRow';
import { HelpButton } from '../../components/HelpButton';
import { ListRow } from '../../components/ListRow';
import { LoadStatus } from '../../components/LoadStatus';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useOnlineGuard } from '../../hooks/useOnlineGuard';
import { useStudio } from '../../hooks/useStudio';
import type { ScreenProps } from '../routes';
import { useGetBookingOverviewQuery } from './bookingApi';
import { CutoffSheet } from './CutoffSheet';
import { LinkPanel } from './LinkPanel';
import { SlugSheet } from './SlugSheet';
import { useUpdateStudio } from './useUpdateStudio';

const HELP_TOPICS = { publish: 'booking', roster: 'members', mail: 'email' } as const;

export function BookingSettingsScreen({ navigation }: ScreenProps<'BookingSettings'>) {
  const { t } = useTranslation();
  const { bookingEnabled, slug, bookingCutoffHours } = useStudio();
  const updateStudio = useUpdateStudio();
  // A change queued offline would show here while clients still saw the old page.
  const runOnline = useOnlineGuard();
  const overviewQuery = useGetBookingOverviewQuery();
  const overviewStatus = useQueryStatus(overviewQuery);
  const overview = overviewQuery.currentData;
  const [openSheet, setOpenSheet] = useState<'slug' | 'cutoff' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const title = t('booking.settings.title');

  return (
    <Screen
      title={title}
      actions={
        <HelpButton
          title={title}
          topics={HELP_TOPICS}
          texts={t('booking.settings.help', { returnObjects: true })}
        />
      }
    >
      <ScrollContent>
        <RowGroup>
          <SwitchRow
            icon="booking"
            label={t('booking.settings.switch')}
            hint={t(bookingEnabled ? 'booking.settings.switchOn' : 'booking.settings.switchOff')}
            value={bookingEnabled}
            onChange={(value) => runOnline(() => updateStudio({ bookingEnabled: value }))}
          />
          {overview && (
            <ListRow
              icon="calendarCheck"
              title={t('booking.settings.published', { count: overview.publishedCount })}
              subtitle={
                overview.publishedCount === 0 ? t('booking.settings.publishHint') : undefined
              }
              onPress={() => navigation.popTo('Tabs', { screen: 'Diary' })}
            />
          )}
        </RowGroup>
        <LoadStatus {...overviewStatus} offlineMessage={t('booking.link.offline')} />
        {overview && <LinkPanel url={overview.linkPrefix + slug} />}
        <RowGroup>
          <ListRow
            icon="link"
            title={t('booking.slug.label')}
            subtitle={slug}
            onPress={() => runOnline(() => setOpenSheet('slug'))}
          />
          <ListRow
            icon="clock"
            title={t('booking.cutoff.title')}
            subtitle={t('booking.cutoff.summary', { count: bookingCutoffHours })}
            onPress={() => runOnline(() => setOpenSheet('cutoff'))}
          />
        </RowGroup>
      </ScrollContent>
      {openSheet === 'slug' && <SlugSheet onClose={closeSheet} />}
      {openSheet === 'cutoff' && <CutoffSheet onClose={closeSheet} />}
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalDate } from '../../../domain/records';
import { addDays } from '../../../domain/time';
import { EmptyView } from '../../components/EmptyView';
import { HelpButton } from '../../components/HelpButton';
import { LoadStatus } from '../../components/LoadStatus';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useServices } from '../../device/services';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useIsOnline } from '../../store/hooks';
import { useLiveSync } from '../../sync/useLiveSync';
import type { ScreenProps } from '../routes';
import { DateStepper } from './DateStepper';
import { TakingsSections } from './TakingsSections';
import { TakingsSummary } from './TakingsSummary';
import { useTakings } from './useTakings';

const SYNC_INTERVAL_MS = 5000;
const HELP_TOPICS = { cash: 'cash', staff: 'team', mismatch: 'warning' } as const;

function DayTakings({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { takings, load } = useTakings(date);
  if (load.status !== 'ready') return <LoadStatus {...load} />;
  return (
    <>
      {!isOnline && <Notice tone="neutral" message={t('insights.takings.offline')} />}
      {takings.paymentCount > 0 ? (
        <TakingsSummary takings={takings} />
      ) : (
        <EmptyView
          icon="cash"
          title={t('insights.takings.emptyTitle')}
          message={t('insights.takings.emptyMessage')}
        />
      )}
      <TakingsSections takings={takings} />
    </>
  );
}

export function TakingsScreen({ route, navigation }: ScreenProps<'Takings'>) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { toDate, formatDay } = useFormat();
  const today = toDate(useNow());
  const date = route.params.date ?? today;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  useLiveSync(SYNC_INTERVAL_MS);

  const title = t('insights.takings.title');

  return (
    <Screen
      title={title}
      actions={
        <HelpButton
          title={title}
          topics={HELP_TOPICS}
          texts={t('insights.takings.help', { returnObjects: true })}
        />
      }
    >
      <ScrollContent testID="takings">
        <DateStepper
          valueText={formatDay(date)}
          labels={{
            value: t('insights.takings.day'),
            previous: t('insights.takings.previous'),
            next: t('insights.takings.next'),
          }}
          hasNext={date < today}
          onStep={(direction) => navigation.setParams({ date: addDays(date, direction) })}
          onPressValue={() => setIsPickerOpen(true)}
        />
        <DayTakings date={date} />
      </ScrollContent>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={t('insights.takings.day')}
          value={date}
          onConfirm={(pickedDate) => {
            setIsPickerOpen(false);
            navigation.setParams({ date: pickedDate });
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}

import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { EXPIRY_WARNING_DAYS, listCardsToRenew } from '../../../domain/cards/status';
import { LOW_STAMP_COUNT } from '../../../domain/stampCards';
import { CardList } from '../../components/CardList';
import { EmptyView } from '../../components/EmptyView';
import { Screen } from '../../components/Screen';
import { useNow } from '../../hooks/useNow';
import { useRecords } from '../../store/hooks';
import { CardSummary } from './face/CardSummary';

export function CardRenewalsScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const cards = useRecords(useCallback((records) => listCardsToRenew(records, now), [now]));
  return (
    <Screen title={t('cards.renewals.title')}>
      <CardList
        data={cards}
        renderItem={({ item }) => <CardSummary showHolder card={item} now={now} />}
        ListEmptyComponent={
          <EmptyView
            icon="checkCircle"
            title={t('cards.renewals.emptyTitle')}
            message={t('cards.renewals.emptyMessage', {
              stampCount: LOW_STAMP_COUNT,
              dayCount: EXPIRY_WARNING_DAYS,
            })}
          />
        }
      />
    </Screen>
  );
}

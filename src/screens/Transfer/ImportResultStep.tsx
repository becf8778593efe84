import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ImportResult } from '../../../domain/api/imports';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { Screen } from '../../components/Screen';
import { joinDetails, useFormat } from '../../hooks/useFormat';

export function ImportResultStep({ result }: { result: ImportResult }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  const { newCount, matchedCount, cardCount, owedTotal } = result;
  return (
    <Screen title={t('transfer.import.title')}>
      <EmptyView
        icon="checkCircle"
        title={t('transfer.import.done.title', { count: newCount })}
        message={joinDetails(
          matchedCount > 0 && t('transfer.import.done.matched', { count: matchedCount }),
          cardCount > 0 && t('transfer.import.done.cards', { count: cardCount }),
          owedTotal > 0 && t('transfer.import.done.owed', { amount: formatMoney(owedTotal) }),
        )}
      >
        <Button
          label={t('transfer.import.done.action')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Members' }, { pop: true })}
        />
      </EmptyView>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ImportProblem, ImportResult } from '../../../domain/api/imports';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyView } from '../../components/EmptyView';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { joinDetails, useFormat } from '../../hooks/useFormat';
import { ImportProblemCard } from './ImportRowCard';

interface Props {
  result: ImportResult;
  /** The rows that were left out. */
  problems: ImportProblem[];
}

function ImportSummary({ newCount, matchedCount, cardCount, owedTotal }: ImportResult) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <EmptyView
      icon="checkCircle"
      title={t('transfer.import.done.title', { count: newCount })}
      message={joinDetails(
        matchedCount > 0 && t('transfer.import.done.matched', { count: matchedCount }),
        cardCount > 0 && t('transfer.import.done.cards', { count: cardCount }),
        owedTotal > 0 && t('transfer.import.done.owed', { amount: formatMoney(owedTotal) }),
      )}
    />
  );
}

export function ImportResultStep({ result, problems }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      title={t('transfer.import.title')}
      footer={
        <Button
          fill
          label={t('transfer.import.done.action')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Members' }, { pop: true })}
        />
      }
    >
      {problems.length === 0 ? (
        <ImportSummary {...result} />
      ) : (
        <CardList
          data={problems}
          keyExtractor={(problem) => String(problem.rowNumber)}
          renderItem={({ item }) => <ImportProblemCard problem={item} />}
          ListHeaderComponent={
            <>
              <ImportSummary {...result} />
              <SectionHeading
                title={t('transfer.import.done.skipped', { count: problems.length })}
              />
            </>
          }
        />
      )}
    </Screen>
  );
}

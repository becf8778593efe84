import partition from 'lodash/partition';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  isBlockingProblem,
  type DateOrder,
  type ImportOptions,
  type ImportProblem,
  type PlannedRow,
} from '../../../domain/api/imports';
import { CardList } from '../../components/CardList';
import { ChoiceChips } from '../../components/ChoiceChips';
import { Notice } from '../../components/Notice';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { space } from '../../theme/tokens';
import { DateOrderChips, DateOrderQuestion } from './DateOrderQuestion';
import { ImportColumns } from './ImportColumns';
import { ImportProblemCard, ImportRowCard } from './ImportRowCard';
import type { PreviewedImport } from './useImport';

const TABS = ['new', 'matched', 'problems'] as const;

interface Props {
  previewed: PreviewedImport;
  onChangeOptions: (options: ImportOptions) => void;
}

export function ImportPreviewList({ previewed: { preview, options }, onChangeOptions }: Props) {
  const { t } = useTranslation();
  const today = useFormat().toDate(useNow());
  const [chosenTab, setChosenTab] = useState<(typeof TABS)[number]>();
  const [matchedRows, newRows] = partition(preview.rows, { status: 'matched' });
  const [[blocker], problems] = partition(preview.problems, isBlockingProblem);
  const hasNameColumn = blocker?.code !== 'no_name_column';
  const itemsByTab = { new: newRows, matched: matchedRows, problems };
  const tab = chosenTab ?? TABS.find((name) => itemsByTab[name].length > 0) ?? 'new';

  function changeOptions(nextOptions: ImportOptions) {
    // The chosen tab may be empty in the next preview.
    setChosenTab(undefined);
    onChangeOptions(nextOptions);
  }

  const changeDateOrder = (dateOrder: DateOrder) => changeOptions({ ...options, dateOrder });

  const header = (
    <View style={styles.header}>
      {preview.sheets.length > 1 && (
        <ChoiceChips
          label={t('transfer.import.sheet')}
          options={preview.sheets.map((name) => ({ value: name, label: name }))}
          value={preview.sheet}
          onChange={(sheet) => changeOptions({ sheet })}
        />
      )}
      {!hasNameColumn && <Notice message={t('transfer.import.problem.no_name_column')} />}
      {blocker?.code === 'ambiguous_date' && (
        <DateOrderQuestion problem={blocker} onAnswer={changeDateOrder} />
      )}
      {options.dateOrder && <DateOrderChips value={options.dateOrder} onChange={changeDateOrder} />}
      <ImportColumns
        columns={preview.columns}
        hasHeader={preview.hasHeader}
        onChange={(changes) => changeOptions({ ...options, ...changes })}
      />
      {hasNameColumn && (
        <SegmentedTabs
          options={TABS.map((name) => ({
            value: name,
            label: t(`transfer.import.tab.${name}`, { total: itemsByTab[name].length }),
          }))}
          value={tab}
          onChange={setChosenTab}
        />
      )}
      {tab === 'matched' && matchedRows.length > 0 && (
        <Text variant="caption">{t('transfer.import.matchedHint')}</Text>
      )}
    </View>
  );

  return (
    <CardList<PlannedRow | ImportProblem>
      data={itemsByTab[tab]}
      keyExtractor={(item) => String(item.rowNumber)}
      renderItem={({ item }) =>
        'code' in item ? (
          <ImportProblemCard problem={item} />
        ) : (
          <ImportRowCard row={item} today={today} />
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={
        hasNameColumn ? (
          <Text color="secondary" align="center" style={styles.empty}>
            {t(`transfer.import.empty.${tab}`)}
          </Text>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, marginBottom: space.xs },
  empty: { padding: space.xxl },
});

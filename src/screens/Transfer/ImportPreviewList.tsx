import partition from 'lodash/partition';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  isBlockingProblem,
  type ImportOptions,
  type ImportProblem,
  type PlannedRow,
} from '../../../domain/api/imports';
import { CardList } from '../../components/CardList';
import { ChoiceChips } from '../../components/ChoiceChips';
import { Notice } from '../../components/Notice';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { Text } from '../../components/Text';
import { space } from '../../theme/tokens';
import { DateOrderQuestion } from './DateOrderQuestion';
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
  const [chosenTab, setChosenTab] = useState<(typeof TABS)[number]>();
  const [matchedRows, newRows] = partition(preview.rows, { status: 'matched' });
  const [[blocker], problems] = partition(preview.problems, isBlockingProblem);
  const itemsByTab = { new: newRows, matched: matchedRows, problems };
  const tab = chosenTab ?? TABS.find((name) => itemsByTab[name].length > 0) ?? 'new';

  const header = (
    <View style={styles.header}>
      {preview.sheets.length > 1 && (
        <ChoiceChips
          label={t('transfer.import.sheet')}
          options={preview.sheets.map((name) => ({ value: name, label: name }))}
          value={preview.sheet}
          onChange={(sheet) => onChangeOptions({ sheet })}
        />
      )}
      {blocker?.code === 'no_name_column' && (
        <Notice message={t('transfer.import.problem.no_name_column')} />
      )}
      {blocker?.code === 'ambiguous_date' && (
        <DateOrderQuestion
          problem={blocker}
          onAnswer={(dateOrder) => onChangeOptions({ ...options, dateOrder })}
        />
      )}
      <ImportColumns
        columns={preview.columns}
        hasHeader={preview.hasHeader}
        onChange={(changes) => onChangeOptions({ ...options, ...changes })}
      />
      <SegmentedTabs
        options={TABS.map((name) => ({
          value: name,
          label: t(`transfer.import.tab.${name}`, { total: itemsByTab[name].length }),
        }))}
        value={tab}
        onChange={setChosenTab}
      />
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
        'code' in item ? <ImportProblemCard problem={item} /> : <ImportRowCard row={item} />
      }
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Text color="secondary" align="center" style={styles.empty}>
          {t(`transfer.import.empty.${tab}`)}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, marginBottom: space.xs },
  empty: { padding: space.xxl },
});

import { useTranslation } from 'react-i18next';
import { isBlockingProblem } from '../../../domain/api/imports';
import { Button } from '../../components/Button';
import { useDialog } from '../../components/DialogProvider';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { ImportPreviewList } from './ImportPreviewList';
import { ProgressCard } from './ProgressCard';
import type { ImportFlow, PreviewedImport } from './useImport';

export function ImportPreviewStep({
  flow,
  previewed,
}: {
  flow: ImportFlow;
  previewed: PreviewedImport;
}) {
  const { t } = useTranslation();
  const { askConfirmation } = useDialog();
  const { rows, problems } = previewed.preview;
  const isBusy = flow.isReading || flow.isSaving;

  async function confirmImport() {
    const isConfirmed =
      problems.length === 0 ||
      (await askConfirmation({
        title: t('transfer.import.skipProblems.title', { count: problems.length }),
        message: t('transfer.import.skipProblems.message'),
        confirmLabel: t('transfer.import.skipProblems.confirm'),
      }));
    if (isConfirmed) flow.commitInput(previewed);
  }

  return (
    <Screen
      title={t('transfer.import.title')}
      subtitle={previewed.name}
      footer={
        <>
          <Button
            fill
            variant="outline"
            label={t('transfer.import.startAgain')}
            disabled={isBusy}
            onPress={flow.clearPreview}
          />
          <Button
            fill
            label={t('transfer.import.submit', { count: rows.length })}
            disabled={rows.length === 0 || problems.some(isBlockingProblem)}
            loading={isBusy}
            onPress={() => void confirmImport()}
          />
        </>
      }
    >
      {flow.isSaving ? (
        <ScrollContent>
          <ProgressCard
            title={t('transfer.import.saving', { count: rows.length })}
            message={t('transfer.import.savingMessage')}
          />
        </ScrollContent>
      ) : (
        <ImportPreviewList
          previewed={previewed}
          onChangeOptions={(options) => flow.previewInput({ ...previewed, options })}
        />
      )}
    </Screen>
  );
}

import { useState } from 'react';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { ImportPreviewStep } from './ImportPreviewStep';
import { ImportResultStep } from './ImportResultStep';
import { ImportSourceStep } from './ImportSourceStep';
import { useImport } from './useImport';

export function ImportMembersScreen() {
  const flow = useImport();
  const [pastedText, setPastedText] = useState('');
  const { previewed, result } = flow;
  useDiscardGuard(result === null && (previewed !== null || pastedText !== ''));

  if (result)
    return <ImportResultStep result={result} problems={previewed?.preview.problems ?? []} />;
  if (previewed) return <ImportPreviewStep flow={flow} previewed={previewed} />;
  return (
    <ImportSourceStep flow={flow} pastedText={pastedText} onChangePastedText={setPastedText} />
  );
}

import { useState } from 'react';
import {
  MAX_IMPORT_BYTES,
  type ImportOptions,
  type ImportPreview,
  type ImportResult,
} from '../../../domain/api/imports';
import { ApiError } from '../../api/apiClient';
import { useServices } from '../../device/services';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOnlineGuard } from '../../hooks/useOnlineGuard';
import { useAppDispatch } from '../../store/hooks';
import { runCommand } from '../../sync/onlineActions';

const UPLOAD_TIMEOUT_MS = 120_000;

interface ImportInput {
  name: string;
  bytes: Uint8Array;
  options: ImportOptions;
}

export interface PreviewedImport extends ImportInput {
  preview: ImportPreview;
}

/** Holds the state of one import: no file, a previewed file, or the result. */
export function useImport() {
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const runIfOnline = useOnlineGuard();
  const reading = useAsyncAction();
  const saving = useAsyncAction();
  const [previewed, setPreviewed] = useState<PreviewedImport | null>(null);
  const [result, setResult] = useState<ImportResult | null>(null);

  function uploadFile<T>(path: string, { bytes, options }: ImportInput): Promise<T> {
    const query = { ...options, fields: options.fields?.join(',') };
    return dispatch(
      runCommand<T>({ method: 'POST', path, query, body: bytes, timeoutMs: UPLOAD_TIMEOUT_MS }),
    );
  }

  async function loadPreview(input: ImportInput): Promise<void> {
    setPreviewed({ ...input, preview: await uploadFile('/imports/preview', input) });
  }

  async function pickAndPreviewFile(): Promise<void> {
    const file = await files.pickFile();
    if (!file) return;
    if (file.sizeBytes > MAX_IMPORT_BYTES) throw new ApiError(413, 'file_too_large');
    await loadPreview({ name: file.name, bytes: await file.readBytes(), options: {} });
  }

  return {
    previewed,
    result,
    isReading: reading.isRunning,
    isSaving: saving.isRunning,
    chooseFile: () => runIfOnline(() => reading.runAction(pickAndPreviewFile)),
    previewInput: (input: ImportInput) =>
      runIfOnline(() => reading.runAction(() => loadPreview(input))),
    commitInput: (input: ImportInput) =>
      runIfOnline(() =>
        saving.runAction(async () => setResult(await uploadFile<ImportResult>('/imports', input))),
      ),
    clearPreview: () => setPreviewed(null),
  };
}

export type ImportFlow = ReturnType<typeof useImport>;

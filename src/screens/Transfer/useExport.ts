import type { ExportRequest } from '../../../domain/api/exports';
import type { ApiRequest } from '../../api/apiClient';
import { useServices } from '../../device/services';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useOnlineGuard } from '../../hooks/useOnlineGuard';
import { useStudio } from '../../hooks/useStudio';
import { useAppDispatch } from '../../store/hooks';
import { runCommand } from '../../sync/onlineActions';

const EXPORT_TIMEOUT_MS = 300_000;

function getExportLocation(request: ExportRequest): Pick<ApiRequest, 'path' | 'query'> {
  if (request.kind === 'member') return { path: `/exports/members/${request.memberId}` };
  return {
    path: `/exports/${request.kind}`,
    query: request.kind === 'payments' ? { ...request.range } : undefined,
  };
}

/** Downloads an export and opens the share sheet with it. */
export function useExport(): {
  isExporting: boolean;
  shareExport: (request: ExportRequest) => void;
} {
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const { slug } = useStudio();
  const today = useFormat().toDate(useNow());
  const runIfOnline = useOnlineGuard();
  const { runAction, isRunning } = useAsyncAction();

  async function downloadAndShare(request: ExportRequest) {
    const bytes = await dispatch(
      runCommand<Uint8Array>({
        method: 'GET',
        ...getExportLocation(request),
        responseType: 'bytes',
        timeoutMs: EXPORT_TIMEOUT_MS,
      }),
    );
    const isJson = request.kind === 'studio' || request.kind === 'member';
    const dates =
      request.kind === 'payments' && request.range
        ? `${request.range.from}-to-${request.range.to}`
        : today;
    await files.shareFile({
      name: `${slug}-${request.kind}-${dates}.${isJson ? 'json' : 'csv'}`,
      mimeType: isJson ? 'application/json' : 'text/csv',
      bytes,
    });
  }

  return {
    isExporting: isRunning,
    shareExport: (request) => runIfOnline(() => runAction(() => downloadAndShare(request))),
  };
}

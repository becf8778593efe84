import kebabCase from 'lodash/kebabCase';
import truncate from 'lodash/truncate';
import type { ExportRequest } from '../../../domain/api/exports';
import { getFullName } from '../../../domain/members';
import type { LocalDate } from '../../../domain/records';
import type { RecordReader } from '../../../domain/store/recordReader';
import type { ApiRequest } from '../../api/apiClient';
import { useServices } from '../../device/services';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useOnlineGuard } from '../../hooks/useOnlineGuard';
import { useStudio } from '../../hooks/useStudio';
import { useAppDispatch, useGetRecords } from '../../store/hooks';
import { runCommand } from '../../sync/onlineActions';

const EXPORT_TIMEOUT_MS = 300_000;
/** Keeps a file name of multi-byte characters under the file system's 255 bytes. */
const MAX_NAME_LENGTH = 40;

function getExportLocation(request: ExportRequest): Pick<ApiRequest, 'path' | 'query'> {
  if (request.kind === 'member') return { path: `/exports/members/${request.memberId}` };
  return {
    path: `/exports/${request.kind}`,
    query: request.kind === 'payments' ? { ...request.range } : undefined,
  };
}

/** Returns the part of the file name that tells one export from another. */
function getExportLabel(request: ExportRequest, records: RecordReader, today: LocalDate): string {
  if (request.kind === 'payments' && request.range) {
    return `payments-${request.range.from}-to-${request.range.to}`;
  }
  const member = request.kind === 'member' && records.get('members', request.memberId);
  const memberName =
    member && truncate(kebabCase(getFullName(member)), { length: MAX_NAME_LENGTH, omission: '' });
  return `${memberName || request.kind}-${today}`;
}

/** Downloads an export and opens the share sheet with it. */
export function useExport(): {
  isExporting: boolean;
  shareExport: (request: ExportRequest) => void;
} {
  const dispatch = useAppDispatch();
  const getRecords = useGetRecords();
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
    const label = getExportLabel(request, getRecords(), today);
    await files.shareFile({
      name: `${slug}-${label}.${isJson ? 'json' : 'csv'}`,
      mimeType: isJson ? 'application/json' : 'text/csv',
      bytes,
    });
  }

  return {
    isExporting: isRunning,
    shareExport: (request) => runIfOnline(() => runAction(() => downloadAndShare(request))),
  };
}

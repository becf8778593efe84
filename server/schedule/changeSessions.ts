import type { BulkChange, BulkChangePreview } from '../../domain/api/schedule';
import { planBulkChange, type BulkPlan } from '../../domain/schedule/bulkChange';
import type { Author } from '../../domain/writes/context';
import type { StudioRead } from '../studios/readStudio';
import type { StudioChange } from '../sync/changeStudio';
import { executeWrites } from '../sync/push';
import { loadChangeRecords } from './scheduleRepository';

async function loadPlan(read: StudioRead, bulkChange: BulkChange): Promise<BulkPlan> {
  const records = await loadChangeRecords(read, bulkChange);
  return planBulkChange({ records, timeZone: read.studio.timeZone, now: read.now }, bulkChange);
}

export async function previewBulkChange(
  read: StudioRead,
  bulkChange: BulkChange,
): Promise<BulkChangePreview> {
  return (await loadPlan(read, bulkChange)).preview;
}

/** Plans again under the studio's lock, so a session attended since the preview is left alone. */
export async function applyBulkChange(
  change: StudioChange,
  author: Author,
  bulkChange: BulkChange,
): Promise<BulkChangePreview> {
  const { requests, preview } = await loadPlan(change, bulkChange);
  if (requests.length > 0) await executeWrites(change, author, requests);
  return preview;
}

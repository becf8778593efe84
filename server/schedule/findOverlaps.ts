import { listSessionsOverlapping } from '../../domain/diary';
import type { Session } from '../../domain/records';
import { listRepeatIntervals, type TimedRepeat } from '../../domain/schedule/weeklyRepeat';
import { RecordStore } from '../../domain/store/recordStore';
import type { StudioRead } from '../studios/readStudio';
import { loadSessionsNear } from './scheduleRepository';

export async function findOverlaps(
  read: StudioRead,
  repeat: TimedRepeat,
): Promise<{ sessions: Session[] }> {
  const intervals = listRepeatIntervals(repeat, read.studio.timeZone);
  const records = RecordStore.create({ sessions: await loadSessionsNear(read, intervals) });
  return { sessions: intervals.flatMap((interval) => listSessionsOverlapping(records, interval)) };
}

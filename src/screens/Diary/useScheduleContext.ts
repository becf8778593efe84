import type { ScheduleContext } from '../../../domain/schedule/sessionWrites';
import { useStudio } from '../../hooks/useStudio';
import { useAppSelector } from '../../store/hooks';

export function useScheduleContext(): ScheduleContext {
  return { records: useAppSelector((state) => state.data.view), timeZone: useStudio().timeZone };
}

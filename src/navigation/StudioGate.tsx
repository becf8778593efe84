import { LoadStatus } from '../components/LoadStatus';
import { StudioContext } from '../hooks/useStudio';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectStudio } from '../store/selectors';
import { syncNow } from '../sync/syncNow';
import { useSyncScheduler } from '../sync/useSyncScheduler';
import { StudioNavigator } from './StudioNavigator';

/** Runs the sync, and shows the studio's screens once its records are on the phone. */
export function StudioGate() {
  const dispatch = useAppDispatch();
  const studio = useAppSelector(selectStudio);
  const hasFailed = useAppSelector((state) => state.connection.failureCount > 0);
  useSyncScheduler();
  if (!studio)
    return (
      <LoadStatus
        status={hasFailed ? 'failed' : 'loading'}
        retry={() => void dispatch(syncNow())}
      />
    );
  return (
    <StudioContext value={studio}>
      <StudioNavigator />
    </StudioContext>
  );
}

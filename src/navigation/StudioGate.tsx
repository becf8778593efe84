import { StudioContext } from '../hooks/useStudio';
import { AccessEndedScreen } from '../screens/Sync/AccessEndedScreen';
import { FirstLoadScreen } from '../screens/Sync/FirstLoadScreen';
import { useAppSelector } from '../store/hooks';
import { selectStudio } from '../store/selectors';
import { SyncRunner } from '../sync/SyncRunner';
import { StudioNavigator } from './StudioNavigator';

/** Runs the sync, and shows the studio's screens once its records are on the phone. */
export function StudioGate() {
  const studio = useAppSelector(selectStudio);
  const hasAccessEnded = useAppSelector((state) => state.auth.credentials?.hasAccessEnded);
  if (hasAccessEnded) return <AccessEndedScreen />;
  return (
    <>
      <SyncRunner />
      {studio ? (
        <StudioContext value={studio}>
          <StudioNavigator />
        </StudioContext>
      ) : (
        <FirstLoadScreen />
      )}
    </>
  );
}

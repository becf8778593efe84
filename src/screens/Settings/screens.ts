import type { ScreenTable } from '../routes';
import { DeleteStudioScreen } from './DeleteStudioScreen';
import { PlanScreen } from './PlanScreen';
import type { SettingsRoutes } from './routes';
import { StoredDataScreen } from './StoredDataScreen';
import { StudioDetailsScreen } from './StudioDetailsScreen';
import { TeamScreen } from './TeamScreen';

export const settingsScreens: ScreenTable<SettingsRoutes> = {
  DeleteStudio: { component: DeleteStudioScreen, access: 'owner' },
  Plan: { component: PlanScreen, access: 'owner' },
  StoredData: { component: StoredDataScreen, access: 'staff' },
  StudioDetails: { component: StudioDetailsScreen, access: 'owner' },
  Team: { component: TeamScreen, access: 'owner' },
};

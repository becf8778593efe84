import type { ScreenTable } from '../routes';
import { TeamScreen } from './TeamScreen';
import type { SettingsRoutes } from './routes';

export const settingsScreens: ScreenTable<SettingsRoutes> = {
  Team: { component: TeamScreen, access: 'owner' },
};

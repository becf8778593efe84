import type { ScreenTable } from '../routes';
import { TakingsScreen } from './TakingsScreen';
import type { InsightsRoutes } from './routes';

export const insightsScreens: ScreenTable<InsightsRoutes> = {
  Takings: { component: TakingsScreen, access: 'owner' },
};

import type { ScreenTable } from '../routes';
import { ClassHistoryScreen } from './ClassHistoryScreen';
import { LapsedMembersScreen } from './LapsedMembersScreen';
import type { InsightsRoutes } from './routes';
import { TakingsScreen } from './TakingsScreen';

export const insightsScreens: ScreenTable<InsightsRoutes> = {
  ClassHistory: { component: ClassHistoryScreen, access: 'owner' },
  LapsedMembers: { component: LapsedMembersScreen, access: 'owner' },
  Takings: { component: TakingsScreen, access: 'owner' },
};

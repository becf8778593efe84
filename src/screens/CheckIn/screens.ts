import type { ScreenTable } from '../routes';
import { CheckInScreen } from './CheckInScreen';
import type { CheckInRoutes } from './routes';

export const checkInScreens: ScreenTable<CheckInRoutes> = {
  CheckIn: { component: CheckInScreen, access: 'staff' },
};

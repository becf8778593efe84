import type { ScreenTable } from '../routes';
import { StampCardScreen } from './StampCardScreen';
import type { CardsRoutes } from './routes';

export const cardsScreens: ScreenTable<CardsRoutes> = {
  StampCard: { component: StampCardScreen, access: 'staff' },
};

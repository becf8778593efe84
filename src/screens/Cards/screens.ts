import type { ScreenTable } from '../routes';
import { ExtendCardsScreen } from './ExtendCardsScreen';
import { StampCardScreen } from './StampCardScreen';
import type { CardsRoutes } from './routes';

export const cardsScreens: ScreenTable<CardsRoutes> = {
  ExtendCards: { component: ExtendCardsScreen, access: 'owner' },
  StampCard: { component: StampCardScreen, access: 'staff' },
};

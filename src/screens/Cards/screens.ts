import type { ScreenTable } from '../routes';
import { CardFeedScreen } from './CardFeedScreen';
import { CardHoldersScreen } from './CardHoldersScreen';
import { CardRenewalsScreen } from './CardRenewalsScreen';
import { CardTemplateEditorScreen } from './CardTemplateEditorScreen';
import { ExtendCardsScreen } from './ExtendCardsScreen';
import { LegacyCardEditorScreen } from './LegacyCardEditorScreen';
import { StampCardScreen } from './StampCardScreen';
import type { CardsRoutes } from './routes';

export const cardsScreens: ScreenTable<CardsRoutes> = {
  CardFeed: { component: CardFeedScreen, access: 'owner' },
  CardHolders: { component: CardHoldersScreen, access: 'owner' },
  CardRenewals: { component: CardRenewalsScreen, access: 'owner' },
  CardTemplateEditor: { component: CardTemplateEditorScreen, access: 'owner' },
  ExtendCards: { component: ExtendCardsScreen, access: 'owner' },
  LegacyCardEditor: { component: LegacyCardEditorScreen, access: 'owner' },
  StampCard: { component: StampCardScreen, access: 'staff' },
};

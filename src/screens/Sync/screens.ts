import type { ScreenTable } from '../routes';
import { NeedsAttentionScreen } from './NeedsAttentionScreen';
import type { SyncRoutes } from './routes';

export const syncScreens: ScreenTable<SyncRoutes> = {
  NeedsAttention: { component: NeedsAttentionScreen, access: 'staff' },
};

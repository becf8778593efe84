import type { ScreenTable } from '../routes';
import { NeedsAttentionScreen } from './NeedsAttentionScreen';
import type { SyncRoutes } from './routes';
import { SignInAgainScreen } from './SignInAgainScreen';

export const syncScreens: ScreenTable<SyncRoutes> = {
  NeedsAttention: { component: NeedsAttentionScreen, access: 'staff' },
  SignInAgain: { component: SignInAgainScreen, access: 'staff' },
};

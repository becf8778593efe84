import type { ScreenTable } from '../routes';
import { MemberProfileScreen } from './MemberProfileScreen';
import { MemberEditorScreen } from './MemberEditorScreen';
import type { MembersRoutes } from './routes';

export const membersScreens: ScreenTable<MembersRoutes> = {
  MemberProfile: { component: MemberProfileScreen, access: 'staff' },
  MemberEditor: { component: MemberEditorScreen, access: 'owner' },
};

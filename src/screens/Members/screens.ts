import type { ScreenTable } from '../routes';
import { MemberEditorScreen } from './MemberEditorScreen';
import { MemberProfileScreen } from './MemberProfileScreen';
import { MergeMembersScreen } from './MergeMembersScreen';
import type { MembersRoutes } from './routes';

export const membersScreens: ScreenTable<MembersRoutes> = {
  MemberProfile: { component: MemberProfileScreen, access: 'staff' },
  MemberEditor: { component: MemberEditorScreen, access: 'owner' },
  MergeMembers: { component: MergeMembersScreen, access: 'owner' },
};

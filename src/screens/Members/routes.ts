export type MembersRoutes = {
  MemberProfile: { memberId: string };
  MemberEditor: { memberId?: string };
  MergeMembers: { memberId: string };
};

export type MemberRoutes = {
  Directory: undefined;
  MemberProfile: { memberId: string };
  OwnProfile: undefined;
  EditProfile: undefined;
};

export type SyncRoutes = {
  NeedsAttention: undefined;
  SignInAgain: undefined;
};

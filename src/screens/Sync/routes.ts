export type SyncRoutes = {
  NeedsAttention: undefined;
};

export type SettingsRoutes = {
  Team: undefined;
};

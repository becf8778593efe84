export type SettingsRoutes = {
  DeleteStudio: undefined;
  Plan: undefined;
  StoredData: undefined;
  StudioDetails: undefined;
  Team: undefined;
};

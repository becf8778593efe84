export type TransferRoutes = {
  ImportMembers: undefined;
  ExportData: undefined;
};

import type { ScreenTable } from '../routes';
import { ImportMembersScreen } from './ImportMembersScreen';
import { ExportDataScreen } from './ExportDataScreen';
import type { TransferRoutes } from './routes';

export const transferScreens: ScreenTable<TransferRoutes> = {
  ImportMembers: { component: ImportMembersScreen, access: 'owner' },
  ExportData: { component: ExportDataScreen, access: 'owner' },
};

import type { ScreenTable } from '../routes';
import { SessionEditorScreen } from './SessionEditorScreen';
import type { DiaryRoutes } from './routes';

export const diaryScreens: ScreenTable<DiaryRoutes> = {
  SessionEditor: { component: SessionEditorScreen, access: 'owner' },
};

import type { ScreenTable } from '../routes';
import { SessionEditorScreen } from './SessionEditorScreen';
import { TimeOffScreen } from './TimeOffScreen';
import type { DiaryRoutes } from './routes';

export const diaryScreens: ScreenTable<DiaryRoutes> = {
  SessionEditor: { component: SessionEditorScreen, access: 'owner' },
  TimeOff: { component: TimeOffScreen, access: 'owner' },
};

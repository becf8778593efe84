import type { ScreenTable } from '../routes';
import { ClassTemplateEditorScreen } from './ClassTemplateEditorScreen';
import { ScheduleTemplateScreen } from './ScheduleTemplateScreen';
import type { TemplatesRoutes } from './routes';

export const templatesScreens: ScreenTable<TemplatesRoutes> = {
  ClassTemplateEditor: { component: ClassTemplateEditorScreen, access: 'owner' },
  ScheduleTemplate: { component: ScheduleTemplateScreen, access: 'owner' },
};

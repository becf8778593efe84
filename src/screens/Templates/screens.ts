import type { ScreenTable } from '../routes';
import { ClassTemplateEditorScreen } from './ClassTemplateEditorScreen';
import type { TemplatesRoutes } from './routes';

export const templatesScreens: ScreenTable<TemplatesRoutes> = {
  ClassTemplateEditor: { component: ClassTemplateEditorScreen, access: 'owner' },
};

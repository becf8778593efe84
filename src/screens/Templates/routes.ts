export type TemplatesRoutes = {
  /** `copyFromId` starts a new template with another one's values. */
  ClassTemplateEditor: { templateId?: string; copyFromId?: string };
  ScheduleTemplate: { templateId: string };
};

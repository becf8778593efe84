export type TemplatesRoutes = {
  ClassTemplateEditor: { templateId?: string };
};

export type DiaryRoutes = {
  SessionEditor: { sessionId?: string; templateId?: string; date?: string };
};

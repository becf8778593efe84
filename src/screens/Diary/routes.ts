export type DiaryRoutes = {
  SessionEditor: { sessionId?: string; templateId?: string; date?: string };
  TimeOff: { date: string };
};

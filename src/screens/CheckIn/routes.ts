export type CheckInRoutes = {
  CheckIn: { sessionId: string };
};

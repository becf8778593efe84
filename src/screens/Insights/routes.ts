export type InsightsRoutes = {
  Takings: { date?: string };
};

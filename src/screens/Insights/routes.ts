import type { DateRange } from '../../../domain/time';

export type InsightsRoutes = {
  ClassHistory: { range: DateRange };
  LapsedMembers: undefined;
  Takings: { date?: string };
};

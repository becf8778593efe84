export type BookingRoutes = {
  BookingSettings: undefined;
  SessionBookings: { sessionId: string };
};

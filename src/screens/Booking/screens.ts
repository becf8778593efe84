import type { ScreenTable } from '../routes';
import { BookingSettingsScreen } from './BookingSettingsScreen';
import { SessionBookingsScreen } from './SessionBookingsScreen';
import type { BookingRoutes } from './routes';

export const bookingScreens: ScreenTable<BookingRoutes> = {
  BookingSettings: { component: BookingSettingsScreen, access: 'owner' },
  SessionBookings: { component: SessionBookingsScreen, access: 'owner' },
};

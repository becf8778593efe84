import { Screen } from '../../components/Screen';

export function SessionBookingsScreen() {
  return <Screen title="SessionBookings" />;
}

import { Screen } from '../../components/Screen';

export function BookingSettingsScreen() {
  return <Screen title="BookingSettings" />;
}

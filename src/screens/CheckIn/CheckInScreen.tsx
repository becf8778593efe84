import { Screen } from '../../components/Screen';

export function CheckInScreen() {
  return <Screen title="CheckIn" />;
}

import { Screen } from '../../components/Screen';

export function StampCardScreen() {
  return <Screen title="StampCard" />;
}

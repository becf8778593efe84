import { Screen } from '../../components/Screen';

export function TakingsScreen() {
  return <Screen title="Takings" />;
}

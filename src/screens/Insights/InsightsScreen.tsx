import { Screen } from '../../components/Screen';

export function InsightsScreen() {
  return <Screen title="Insights" />;
}

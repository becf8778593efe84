import { Screen } from '../../components/Screen';

export function ExtendCardsScreen() {
  return <Screen title="ExtendCards" />;
}

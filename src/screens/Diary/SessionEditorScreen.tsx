import { Screen } from '../../components/Screen';

export function SessionEditorScreen() {
  return <Screen title="SessionEditor" />;
}

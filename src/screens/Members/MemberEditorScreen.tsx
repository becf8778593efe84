import { Screen } from '../../components/Screen';

export function MemberEditorScreen() {
  return <Screen title="MemberEditor" />;
}

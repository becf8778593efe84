import { Screen } from '../../components/Screen';

export function ImportMembersScreen() {
  return <Screen title="ImportMembers" />;
}

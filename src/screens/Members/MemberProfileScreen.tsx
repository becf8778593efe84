import { Screen } from '../../components/Screen';

export function MemberProfileScreen() {
  return <Screen title="MemberProfile" />;
}

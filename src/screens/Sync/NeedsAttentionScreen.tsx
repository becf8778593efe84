import { Screen } from '../../components/Screen';

export function NeedsAttentionScreen() {
  return <Screen title="NeedsAttention" />;
}

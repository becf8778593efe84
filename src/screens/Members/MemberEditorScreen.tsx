import { useRecords } from '../../store/hooks';
import type { ScreenProps } from '../routes';
import { MemberForm } from './editor/MemberForm';
import { MissingMemberScreen } from './MissingMemberScreen';

export function MemberEditorScreen({ route }: ScreenProps<'MemberEditor'>) {
  const { memberId = null } = route.params;
  const member = useRecords((records) => records.get('members', memberId));
  if (memberId !== null && !member) return <MissingMemberScreen />;
  return <MemberForm member={member} />;
}

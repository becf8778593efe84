import { getFullName } from '../../../domain/members';
import { useRecords } from '../../store/hooks';

/** Returns the member's full name, or an empty string if there is no such member. */
export function useMemberName(memberId: string | null): string {
  return useRecords((records) => {
    const member = records.get('members', memberId);
    return member ? getFullName(member) : '';
  });
}

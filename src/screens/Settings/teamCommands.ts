import type { InvitationRequest } from '../../../domain/api/team';
import { runCommand } from '../../sync/onlineActions';

export function inviteAssistant(invitation: InvitationRequest) {
  return runCommand({ method: 'POST', path: '/team/invite', body: invitation });
}

export function renameStaff(staffId: string, name: string | null) {
  return runCommand({ method: 'POST', path: `/team/${staffId}/name`, body: { name } });
}

export function removeStaff(staffId: string) {
  return runCommand({ method: 'DELETE', path: `/team/${staffId}` });
}

import { HOUR_MS } from '../domain/time';
import { deleteExpiredCodes } from './auth/codeRepository';
import { deleteExpiredTokens } from './auth/tokenRepository';
import type { ServerContext } from './context';
import type { Server } from './http/server';
import { purgeDeletedStudios } from './studios/deletionRepository';
import { deleteOldRevisions } from './sync/revisionRepository';
import { deleteOldInvitationMails } from './team/invitationMailRepository';

export async function pruneExpiredRows({
  db,
  getNow,
}: Pick<ServerContext, 'db' | 'getNow'>): Promise<void> {
  await deleteExpiredCodes(db, getNow());
  await deleteExpiredTokens(db, getNow());
  await deleteOldInvitationMails(db, getNow());
  await deleteOldRevisions(db, getNow());
  await purgeDeletedStudios(db);
}

export function registerPruning(server: Server, context: ServerContext): void {
  const timer = setInterval(() => {
    pruneExpiredRows(context).catch((error: unknown) =>
      server.log.error({ err: error }, 'Pruning failed'),
    );
  }, HOUR_MS);
  server.addHook('onClose', async () => clearInterval(timer));
}

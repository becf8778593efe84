import type { ServerContext } from '../context';
import { pingDatabase } from '../db/database';
import type { Server } from './server';

export function registerHealthRoute(server: Server, { db }: ServerContext): void {
  server.get(
    '/health',
    {
      config: { access: 'public' },
      schema: { summary: 'Answer 200 while the database is reachable.' },
    },
    async () => {
      await pingDatabase(db);
      return { status: 'ok' };
    },
  );
}

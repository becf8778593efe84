import type { AddressInfo } from 'node:net';
import cors from '@fastify/cors';
import { buildServer } from '../server/buildServer';
import type { Clock } from '../server/context';
import { connectDatabase, type Database } from '../server/db/database';
import type { LogOptions } from '../server/http/logging';
import type { Server } from '../server/http/server';
import type { Settings } from '../server/settings';

export interface LocalServerOptions {
  databaseUrl: string;
  smtpUrl: string;
  host?: string;
  /** Defaults to any free port. */
  port?: number;
  getNow?: Clock;
  log?: LogOptions;
  configure?: (server: Server) => unknown;
}

export interface LocalServer {
  url: string;
  db: Database;
  stop: () => Promise<void>;
}

/** Starts the real server with CORS, which only the browser build of the app needs. */
export async function startLocalServer(options: LocalServerOptions): Promise<LocalServer> {
  const { databaseUrl, smtpUrl, host = '127.0.0.1', port = 0 } = options;
  const settings: Settings = {
    databaseUrl,
    smtpUrl,
    host,
    port,
    mailFrom: 'Stamproll <hello@stamproll.example>',
    publicUrl: `http://${host}:${port}`,
  };
  const db = await connectDatabase(databaseUrl);
  const server = await buildServer({
    settings,
    db,
    getNow: options.getNow ?? (() => new Date().toISOString()),
    log: options.log ?? { level: 'error' },
    async configure(instance) {
      await instance.register(cors, { methods: ['GET', 'POST', 'DELETE'], maxAge: 600 });
      await options.configure?.(instance);
    },
  });
  await server.listen({ host, port });
  // With port 0, the address is known only after listening.
  settings.publicUrl = `http://${host}:${(server.server.address() as AddressInfo).port}`;

  async function stop(): Promise<void> {
    const closed = server.close();
    server.server.closeAllConnections();
    await closed;
    await db.destroy();
  }
  return { url: settings.publicUrl, db, stop };
}

import { buildServer } from './buildServer';
import { connectDatabase } from './db/database';
import { readSettings } from './settings';

async function startServer(): Promise<void> {
  const settings = readSettings(process.env);
  const db = await connectDatabase(settings.databaseUrl);
  const server = await buildServer({
    settings,
    db,
    getNow: () => new Date().toISOString(),
    log: { level: 'info' },
  });
  await server.listen({ host: settings.host, port: settings.port });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.close().then(() => db.destroy()));
  }
}

startServer().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});

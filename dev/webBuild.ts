import path from 'node:path';
import serveStatic from '@fastify/static';
import fastify from 'fastify';
import { REPOSITORY_ROOT, runExpo } from './expoCli';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev', 'dist');

/** Makes a production web build of the dev entry and serves it. SKIP_WEB_BUILD=1 reuses the last. */
export async function serveWebBuild(): Promise<{ url: string; stop: () => Promise<void> }> {
  if (!process.env.SKIP_WEB_BUILD)
    await runExpo(['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY, 'dev']);
  const server = fastify({ forceCloseConnections: true });
  await server.register(serveStatic, { root: OUTPUT_DIRECTORY });
  return { url: await server.listen({ host: '127.0.0.1', port: 0 }), stop: () => server.close() };
}

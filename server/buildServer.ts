import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import fastify from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { registerAccessControl } from './auth/access';
import type { ServerContext } from './context';
import { registerErrorHandlers } from './http/errors';
import { createLoggerOptions, type LogOptions } from './http/logging';
import type { Server } from './http/server';
import { createMailer } from './mail/mailer';
import { registerOutboxWorker } from './mail/outboxWorker';
import { registerPruning } from './pruning';
import { registerRoutes } from './routes';

const BODY_LIMIT_BYTES = 4 * 1024 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;

interface ServerOptions extends Omit<ServerContext, 'mailer'> {
  log: LogOptions;
  /** Registers further plugins ahead of the routes. */
  configure?: (server: Server) => Promise<void>;
}

export async function buildServer({
  log,
  configure,
  ...dependencies
}: ServerOptions): Promise<Server> {
  const { settings } = dependencies;
  const context: ServerContext = { ...dependencies, mailer: createMailer(settings) };
  const server: Server = fastify({
    logger: createLoggerOptions(log),
    trustProxy: settings.trustProxy,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
  }).withTypeProvider<ZodTypeProvider>();

  server.setValidatorCompiler(validatorCompiler);
  registerErrorHandlers(server);
  await configure?.(server);
  await server.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        fontSrc: ["'self'"],
        scriptSrc: ["'none'"],
        styleSrc: ["'unsafe-inline'"],
        upgradeInsecureRequests: settings.publicUrl.startsWith('https:') ? [] : null,
      },
    },
    // The URL of a cancel page holds its token.
    referrerPolicy: { policy: 'no-referrer' },
  });
  await server.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await server.register(rateLimit, { global: false });
  registerAccessControl(server, context);
  await registerRoutes(server, context);
  registerOutboxWorker(server, context);
  registerPruning(server, context);
  return server;
}

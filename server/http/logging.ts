import type { FastifyServerOptions, LogLevel } from 'fastify';

export interface LogOptions {
  level: LogLevel;
  /** Defaults to standard output. */
  stream?: { write(line: string): void };
}

export function createLoggerOptions(options: LogOptions): FastifyServerOptions['logger'] {
  return {
    ...options,
    serializers: {
      // The route pattern replaces the URL, which can hold a cancel token.
      req: (request) => ({ method: request.method, route: request.routeOptions.url }),
      // Database and SMTP messages quote values such as e-mail addresses, so only the code is kept.
      err: (error) => ({
        type: error.constructor.name,
        message: error.code ?? '',
        stack: error.stack?.match(/^ {4}at .*$/gm)?.join('\n') ?? '',
      }),
    },
  };
}

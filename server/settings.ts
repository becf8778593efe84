import { z } from 'zod';

function createUrlSchema(protocol: RegExp, example: string) {
  return z.url({ protocol, error: `must be a URL such as ${example}` });
}

const environmentSchema = z.object({
  DATABASE_URL: createUrlSchema(/^postgres(ql)?$/, 'postgres://user:password@host/stamproll'),
  SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@host'),
  MAIL_FROM: z.string().includes('@', 'must contain an e-mail address'),
  PUBLIC_URL: createUrlSchema(/^https?$/, 'https://stamproll.example.com'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(3000),
  TRUST_PROXY: z.string().optional(),
});

export interface Settings {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  /** The origin at which clients reach the server, without a trailing slash. */
  publicUrl: string;
  host: string;
  port: number;
  /** Comma-separated addresses or ranges of proxies whose X-Forwarded-For is trusted. */
  trustProxy?: string;
}

/** Throws one error that names every missing or invalid variable. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const parsed = environmentSchema.safeParse(environment);
  if (!parsed.success) {
    const problems = parsed.error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return environment[name] ? `${name} ${message}` : `${name} is not set`;
    });
    throw new Error(`Invalid settings: ${problems.join('; ')}.`);
  }
  const { data } = parsed;
  return {
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    publicUrl: data.PUBLIC_URL.replace(/\/+$/, ''),
    host: data.HOST,
    port: data.PORT,
    trustProxy: data.TRUST_PROXY || undefined,
  };
}

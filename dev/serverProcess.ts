import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_DIRECTORY = path.join(__dirname, '..', 'server');

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  /** Resolves with the exit code, or null if the signal ended the process. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

export function buildReleaseServer(): void {
  execFileSync('npm', ['run', 'build'], { cwd: SERVER_DIRECTORY, stdio: 'pipe' });
}

/** Starts the built release server as its own process on loopback. */
export async function startServerProcess(
  databaseUrl: string,
  smtpUrl: string,
  port = 0,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['dist/main.js'], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtpUrl,
      MAIL_FROM: 'hello@stamproll.example',
      PUBLIC_URL: 'http://127.0.0.1',
      HOST: '127.0.0.1',
      PORT: String(port),
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit') as Promise<[number | null]>;
  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    return (await exited)[0];
  }

  let url: string | undefined;
  const lines = createInterface(child.stdout);
  for await (const line of lines) {
    url = /listening at (http:[^"]+)/.exec(line)?.[1];
    if (url) break;
  }
  lines.close();
  if (!url) throw new Error('The server process exited before it listened');
  // Unread log output would fill the pipe and block the server.
  child.stdout.resume();
  return { url, pid: child.pid, stop };
}

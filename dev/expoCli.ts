import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const REPOSITORY_ROOT = path.join(__dirname, '..');

// Keeps Expo from contacting its services, opening a browser or advertising itself on the network.
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

export function spawnExpo(args: string[], environment: Record<string, string> = {}): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

export async function runExpo(args: string[], environment?: Record<string, string>): Promise<void> {
  const [exitCode] = (await once(spawnExpo(args, environment), 'exit')) as [number | null];
  if (exitCode !== 0) throw new Error(`"expo ${args.join(' ')}" exited with code ${exitCode}`);
}

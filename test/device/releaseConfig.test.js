import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { beforeAll, expect, test } from 'vitest';

let config;

function runNode(args, environment) {
  return spawnSync(process.execPath, args, {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    encoding: 'utf8',
  });
}

beforeAll(() => {
  const { stdout } = runNode([
    'node_modules/.bin/expo',
    'config',
    '--type',
    'introspect',
    '--json',
  ]);
  config = JSON.parse(stdout);
});

test('every image that the app config names exists', () => {
  const imagePaths = JSON.stringify(config).match(/\.\/assets\/[^"]+/g);
  expect(imagePaths.filter((imagePath) => !existsSync(imagePath))).toEqual([]);
});

test('the iOS app has no entitlement', () => {
  expect(config.ios.entitlements).toEqual({});
});

test('the iOS app declares no access to private data', () => {
  const keys = Object.keys(config.ios.infoPlist);
  expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});

test('the config and its plugins add only two Android permissions', () => {
  const { permissions, blockedPermissions } = config.android;
  expect(permissions.filter((name) => !blockedPermissions.includes(name)).sort()).toEqual([
    'android.permission.INTERNET',
    'android.permission.SCHEDULE_EXACT_ALARM',
  ]);
});

test.each(['', 'http://stamproll.example'])('a release build refuses the API URL "%s"', (url) => {
  const environment = { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: url };
  expect(runNode(['metro.config.js'], environment)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(`https:// address for a release build, got "${url}"`),
  });
});

import range from 'lodash/range';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { dropDatabase, ensureDatabase } from '../../dev/postgres';
import { runSeed } from '../simulation/simulation';
import { SimulationServer } from '../simulation/simulationServer';

const QUICK_SEEDS = range(1, 61);
const TIMEOUT_MS = 300_000;
const EXPECTED_EVENTS = [
  ...['kill', 'lostRequest', 'lostResponse', 'lateRequest', 'repeatedRequest', 'expiredToken'],
  ...['retry', 'discard', 'member_deleted', 'session_deleted', 'session_closed'],
  ...['paymentReplaced', 'paymentRefused', 'stampUnavailable', 'sessionRestored'],
];

const databaseName = `stamproll_test_${randomUUID().replaceAll('-', '')}`;
const server = new SimulationServer();

beforeAll(async () => server.start(await ensureDatabase(databaseName)));
afterAll(async () => {
  await server.stop();
  await dropDatabase(databaseName);
});

test(
  'three phones meet every fault and conflict without a violation',
  { timeout: TIMEOUT_MS },
  async () => {
    const seenEvents = [];
    for (const seed of QUICK_SEEDS) seenEvents.push(...Object.keys(await runSeed(server, seed)));
    expect(seenEvents).toEqual(expect.arrayContaining(EXPECTED_EVENTS));
  },
);

import cloneDeep from 'lodash/cloneDeep';
import isPlainObject from 'lodash/isPlainObject';
import pick from 'lodash/pick';
import set from 'lodash/set';
import { afterAll, afterEach, expect, test } from 'vitest';
import { dumpDatabase, restoreDatabase } from '../../support/databaseDump';
import { createPopulatedStudio } from '../../support/populatedStudio';
import { TestServer } from '../../support/testServer';
import { getOwnerRouteCases } from './ownerRouteCases';
import { getPublicRouteCases, getStaffRouteCases, getUserRouteCases } from './routeCases';
import { getOwnerWriteCases, getStaffWriteCases } from './writeCases';

const MALFORMED_VALUES = [
  null,
  '',
  -1,
  1.5,
  1e30,
  'nul\u0000byte',
  'x'.repeat(5000),
  '0000-01-01',
  '2027-02-31',
  '9999-12-31T23:59:59.000Z',
  [[]],
];

let fastify;
const server = new TestServer({ configure: (instance) => (fastify = instance) });
server.fixedNow = '2027-03-10T12:00:00.000Z';
await server.start();
const studio = await createPopulatedStudio(server, 'Home');
const initialDump = (await dumpDatabase(server.db)).filter(
  (row) => row.tableName !== 'mail_outbox',
);

afterEach(() => restoreDatabase(server.db, initialDump));
afterAll(() => server.stop());

function listCases(...tables) {
  return tables.flatMap((getCases) => Object.entries(getCases(studio)));
}

const routeCases = listCases(
  getPublicRouteCases,
  getUserRouteCases,
  getStaffRouteCases,
  getOwnerRouteCases,
);
const bodyCases = routeCases.filter(([, routeCase]) => routeCase.body);

function listPaths(value, path) {
  if (!isPlainObject(value) && !Array.isArray(value)) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [...path, key],
    ...listPaths(child, [...path, key]),
  ]);
}

async function getStatus(route, { params, query, body }) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_match, name) => encodeURIComponent(params[name]));
  const contentType = Buffer.isBuffer(body) ? 'application/octet-stream' : 'application/json';
  const headers = {
    authorization: `Bearer ${studio.owner.token}`,
    ...(body && { 'content-type': contentType }),
  };
  const response = await fastify.inject({
    method,
    url: `${path}?${new URLSearchParams(query)}`,
    headers,
    body,
  });
  return response.statusCode;
}

/** Sends `request` once for each malformed value at each of `paths`, and lists the 5xx answers. */
async function listServerErrors(route, request, paths) {
  const errors = [];
  for (const path of paths) {
    for (const value of MALFORMED_VALUES) {
      const status = await getStatus(route, set(cloneDeep(request), path, value));
      if (status >= 500) errors.push(`${path.join('.')} = ${JSON.stringify(value).slice(0, 30)}`);
    }
  }
  return errors;
}

test.each(
  routeCases.filter(([, { params, query, body }]) => params ?? query ?? isPlainObject(body)),
)('%s never fails on a malformed value', async (route, routeCase) => {
  const request = pick(routeCase, ['params', 'query', 'body']);
  const paths = listPaths(request, []).filter((path) => path.length > 1);
  expect(await listServerErrors(route, request, paths)).toEqual([]);
});

test.each(listCases(getStaffWriteCases, getOwnerWriteCases))(
  'the write "%s" never fails its batch on a malformed value',
  async (_name, { write }) => {
    const paths = listPaths(studio.owner.createWrite(write), []).filter(([key]) => key !== 'id');
    const writes = paths.flatMap((path) =>
      MALFORMED_VALUES.map((value) => set(studio.owner.createWrite(write), path, value)),
    );
    // One request per write, so that a later write cannot overwrite a value before it is stored.
    const statuses = new Set();
    for (const malformedWrite of writes) {
      statuses.add(
        await getStatus('POST /sync/writes', {
          body: { sentAt: studio.now, writes: [malformedWrite] },
        }),
      );
    }
    expect([...statuses]).toEqual([200]);
  },
);

test.each(bodyCases)('%s answers 400 to malformed JSON', async (route, routeCase) => {
  expect(await getStatus(route, { ...routeCase, body: '{"name":' })).toBe(400);
});

test.each(bodyCases)('%s answers 413 to an oversized body', async (route, routeCase) => {
  expect(await getStatus(route, { ...routeCase, body: `"${'x'.repeat(6 * 2 ** 20)}"` })).toBe(413);
});

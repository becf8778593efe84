import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { PAYLOAD_SCHEMAS } from '../../../domain/writes/write';
import { dumpDatabase, restoreDatabase } from '../../support/databaseDump';
import { createPopulatedStudio } from '../../support/populatedStudio';
import { TestServer } from '../../support/testServer';
import { getOwnerRouteCases } from './ownerRouteCases';
import { getPublicRouteCases, getStaffRouteCases, getUserRouteCases } from './routeCases';
import {
  findValues,
  listOwnerOnlyValues,
  listPersonalValues,
  listStudioValues,
  selectRecords,
} from './studioSecrets';
import { getOwnerWriteCases, getStaffWriteCases } from './writeCases';

const UNAUTHORIZED = { status: 401, code: 'unauthorized' };
const NO_STUDIO = { status: 403, code: 'no_studio' };
const FORBIDDEN = { status: 403, code: 'forbidden' };

const DENIALS = {
  public: {},
  user: { anonymous: UNAUTHORIZED },
  staff: { anonymous: UNAUTHORIZED, removedAssistant: NO_STUDIO },
  owner: { anonymous: UNAUTHORIZED, removedAssistant: NO_STUDIO, assistant: FORBIDDEN },
};
const ROUTE_TABLES = {
  public: getPublicRouteCases,
  user: getUserRouteCases,
  staff: getStaffRouteCases,
  owner: getOwnerRouteCases,
};
const WRITE_TABLES = { staff: getStaffWriteCases, owner: getOwnerWriteCases };

const registeredRoutes = [];
const server = new TestServer({
  configure: (instance) =>
    instance.addHook('onRoute', ({ method, url }) => {
      // Fastify adds HEAD to each GET route, and the dev server's CORS plugin adds OPTIONS.
      if (method !== 'HEAD' && method !== 'OPTIONS') registeredRoutes.push(`${method} ${url}`);
    }),
});
// The studios are created before the tests are collected, because the tables hold their ids.
server.fixedNow = '2027-03-10T12:00:00.000Z';
await server.start();
const [home, other] = await Promise.all(
  ['Home', 'Other'].map((label) => createPopulatedStudio(server, label)),
).catch(async (error) => {
  // afterAll does not run when collection fails.
  await server.stop();
  throw error;
});
// Restoring a mail that was still in the outbox would send it again after every test.
const initialDump = (await dumpDatabase(server.db)).filter(
  (row) => row.tableName !== 'mail_outbox',
);

const CALLERS = {
  owner: home.owner,
  assistant: home.assistant,
  removedAssistant: home.removedAssistant,
  otherOwner: other.owner,
  anonymous: {},
};

afterEach(() => restoreDatabase(server.db, initialDump));
afterAll(() => server.stop());

/** Also checks the log lines of the request, so that every route is covered. */
async function sendRequest(caller, route, { params, query, body, headers: extraHeaders }) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_match, name) => params[name]);
  const isFile = Buffer.isBuffer(body);
  const headers = { ...extraHeaders };
  if (CALLERS[caller].token) headers.authorization = `Bearer ${CALLERS[caller].token}`;
  if (body) headers['content-type'] = isFile ? 'application/octet-stream' : 'application/json';
  const response = await fetch(`${server.url}${path}?${new URLSearchParams(query)}`, {
    method,
    headers,
    body: isFile ? body : JSON.stringify(body),
    redirect: 'manual',
  });
  const text = await response.text();
  const logText = server.logLines.splice(0).join('');
  expect(findValues(logText, [...listPersonalValues(home), home.cancelToken])).toEqual([]);
  return { status: response.status, text, dump: await dumpDatabase(server.db) };
}

/** Returns the result of the write, or the error of the whole request. */
async function sendWrite(caller, write) {
  const body = { sentAt: home.now, writes: [home.owner.createWrite(write)] };
  const { status, text, dump } = await sendRequest(caller, 'POST /sync/writes', { body });
  const { results, code } = JSON.parse(text);
  return { result: results?.[0] ?? { status, code }, dump };
}

function isHomeStaff(caller) {
  return caller === 'owner' || caller === 'assistant';
}

function listUnreadableValues(access, caller, routeCase) {
  if (access === 'public') return [...listPersonalValues(home), home.memberId];
  const otherValues = listStudioValues(initialDump, other);
  if (caller === 'owner') return otherValues;
  if (caller === 'assistant') return [...otherValues, ...listOwnerOnlyValues(home, routeCase)];
  const { userId, email } = CALLERS[caller].account;
  return listStudioValues(initialDump, home).filter((value) => value !== userId && value !== email);
}

function expectUnchanged(dump, studio, excludedTable) {
  expect(selectRecords(dump, studio, excludedTable)).toEqual(
    selectRecords(initialDump, studio, excludedTable),
  );
}

/** `target` is unchanged, and `callerStudio` stores none of its values except `reusedId`. */
function expectIsolated(dump, callerStudio, target, reusedId) {
  expectUnchanged(dump, target);
  const targetValues = listStudioValues(initialDump, target).filter((value) => value !== reusedId);
  expect(findValues(selectRecords(dump, callerStudio).join(), targetValues)).toEqual([]);
}

test('the table has an entry for every route', () => {
  const routes = Object.values(ROUTE_TABLES).flatMap((getCases) => Object.keys(getCases(home)));
  expect(routes.sort()).toEqual(registeredRoutes.sort());
});

test('the table has an entry for every type of write', () => {
  const cases = Object.values(WRITE_TABLES).flatMap((getCases) => Object.values(getCases(home)));
  expect(new Set(cases.map(({ write }) => write.type))).toEqual(
    new Set(Object.keys(PAYLOAD_SCHEMAS)),
  );
});

describe.each(Object.entries(ROUTE_TABLES))('%s route', (access, getCases) => {
  const permittedCallers = Object.keys(CALLERS).filter((caller) => !DENIALS[access][caller]);

  describe.each(Object.entries(getCases(home)))('%s', (route, routeCase) => {
    test.each(Object.entries(DENIALS[access]))('denies %s', async (caller, denial) => {
      const { status, text, dump } = await sendRequest(caller, route, routeCase);

      expect({ status, ...JSON.parse(text) }).toEqual({ ...denial, message: expect.any(String) });
      expectUnchanged(dump, home);
    });

    test.each(permittedCallers)('gives %s only what they may read or change', async (caller) => {
      const { status, text, dump } = await sendRequest(caller, route, routeCase);

      expect(status, text).toBe(routeCase.statusByCaller?.[caller] ?? routeCase.status ?? 200);
      expect(findValues(text, listUnreadableValues(access, caller, routeCase))).toEqual([]);
      if (access === 'public' || isHomeStaff(caller)) {
        expect(text).toContain(routeCase.expectedText ?? '');
        expectIsolated(dump, home, other);
      } else if (!routeCase.erasesOwnAddress) {
        expectIsolated(dump, other, home);
      }
    });

    test.each(Object.entries(routeCase.foreignIds ?? {}))(
      "does not follow another studio's %s",
      async (key, expectedStatus) => {
        const request = getCases({ ...home, [key]: other[key] })[route];
        const { status, text, dump } = await sendRequest('owner', route, request);

        expect(status, text).toBe(expectedStatus);
        expect(findValues(text, listStudioValues(initialDump, other))).toEqual([]);
        expectIsolated(dump, home, other);
      },
    );
  });
});

describe.each(Object.entries(WRITE_TABLES))('%s write', (access, getCases) => {
  const permittedStaff = ['owner', 'assistant'].filter((caller) => !DENIALS[access][caller]);

  describe.each(Object.entries(getCases(home)))('%s', (name, writeCase) => {
    test.each(Object.entries(DENIALS[access]))('denies %s', async (caller, denial) => {
      const { result, dump } = await sendWrite(caller, writeCase.write);

      expect(result).toMatchObject(denial);
      // Cash that an assistant took for a refused write is reported to the owner as a review.
      expectUnchanged(dump, home, caller === 'assistant' ? 'reviews' : undefined);
    });

    test.each(permittedStaff)('is applied for the %s', async (caller) => {
      const { result, dump } = await sendWrite(caller, writeCase.write);

      expect(result).toEqual({ id: expect.any(String), status: 200 });
      expect(selectRecords(dump, home)).not.toEqual(selectRecords(initialDump, home));
      expectIsolated(dump, home, other);
    });

    test("has no effect on the studio when another studio's owner sends it", async () => {
      const { result, dump } = await sendWrite('otherOwner', writeCase.write);

      expect(result.status).toBe(writeCase.otherOwnerStatus ?? 409);
      expectIsolated(dump, other, home, writeCase.write.docId);
    });

    test.each(Object.entries(writeCase.foreignIds ?? {}))(
      "does not follow another studio's %s",
      async (key, expectedStatus) => {
        const { write } = getCases({ ...home, [key]: other[key] })[name];
        const { result, dump } = await sendWrite('owner', write);

        expect(result.status).toBe(expectedStatus);
        expectIsolated(dump, home, other);
      },
    );
  });
});

describe('a pull with a cursor from the first revision', () => {
  const { revision, tag } = initialDump
    .filter(({ tableName }) => tableName === 'revisions')
    .map(({ json }) => JSON.parse(json))
    .find((row) => row.studio_id === home.studioId && row.revision === 1);
  const request = { query: { since: `${revision}.${tag}` } };

  test("omits the owner's records for an assistant", async () => {
    const { text } = await sendRequest('assistant', 'GET /sync', request);

    expect(JSON.parse(text).snapshot).toBe(false);
    expect(findValues(text, listOwnerOnlyValues(home))).toEqual([]);
  });

  test("gives another studio's owner their own snapshot", async () => {
    const { text } = await sendRequest('otherOwner', 'GET /sync', request);

    expect(JSON.parse(text).snapshot).toBe(true);
    expect(findValues(text, listStudioValues(initialDump, home))).toEqual([]);
  });
});

test('the studio header cannot select another studio', async () => {
  const headers = { 'x-studio-id': home.studioId };
  const { status, text } = await sendRequest('otherOwner', 'GET /sync', { headers });

  expect({ status, ...JSON.parse(text) }).toMatchObject(NO_STUDIO);
});

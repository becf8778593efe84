import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { createHttpClient } from '../../src/api/httpClient';

async function sendTo(handleRequest, timeoutMs) {
  const server = createServer((_request, response) => handleRequest(response)).listen(
    0,
    '127.0.0.1',
  );
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  const api = createHttpClient(`http://127.0.0.1:${server.address().port}`);
  return api.send({ method: 'GET', path: '/sync', timeoutMs });
}

test.each([
  ['never responds', () => {}],
  ['stops in the middle of its body', (response) => response.write('{"cursor":')],
])('a server that %s causes a timeout', async (_name, handleRequest) => {
  await expect(sendTo(handleRequest, 100)).rejects.toMatchObject({ status: 0, code: 'timeout' });
});

test.each([
  [200, { status: 0, code: 'unreachable' }],
  [401, { status: 401, code: 'unauthorized' }],
  [413, { status: 413, code: 'too_large' }],
  [502, { status: 0, code: 'unreachable' }],
])("a proxy's HTML page with status %i becomes %o", async (status, expected) => {
  const sendPage = (response) => response.writeHead(status).end('<html></html>');
  await expect(sendTo(sendPage)).rejects.toMatchObject(expected);
});

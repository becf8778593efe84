import { afterAll, beforeAll, beforeEach } from 'vitest';
import { TestServer } from './testServer';

/** Runs one TestServer for the calling test file. Tests stay apart by creating their own studios. */
export function setUpServer(serverOptions) {
  const server = new TestServer(serverOptions);
  beforeAll(() => server.start());
  beforeEach(({ onTestFailed }) => {
    server.fixedNow = null;
    onTestFailed(() =>
      console.error(server.logLines.filter((line) => line.includes('"err"')).join('')),
    );
  });
  afterAll(() => server.stop());
  return server;
}

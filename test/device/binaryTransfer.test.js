import { afterEach, expect, test, vi } from 'vitest';
import { createHttpClient } from '../../src/api/httpClient';

afterEach(() => vi.unstubAllGlobals());

/** Like Expo's fetch on Android, `arrayBuffer` returns what has arrived even after a failure. */
function downloadChunks(chunks, streamError) {
  function* generateChunks() {
    yield* chunks.map((chunk) => Uint8Array.from(chunk));
    if (streamError) throw streamError;
  }
  vi.stubGlobal('fetch', async () => ({
    ok: true,
    status: 200,
    body: ReadableStream.from(generateChunks()),
    arrayBuffer: async () => Uint8Array.from(chunks.flat()).buffer,
  }));
  const api = createHttpClient('https://stamproll.example');
  return api.send({ method: 'GET', path: '/exports/members', responseType: 'bytes' });
}

test('a download joins its chunks in order', async () => {
  expect(await downloadChunks([[1, 2], [3], [4, 5]])).toEqual(Uint8Array.of(1, 2, 3, 4, 5));
});

test('an interrupted download fails instead of returning a partial file', async () => {
  await expect(downloadChunks([[1, 2]], new Error('Connection reset'))).rejects.toMatchObject({
    code: 'unreachable',
  });
});

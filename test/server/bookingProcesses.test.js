import countBy from 'lodash/countBy';
import times from 'lodash/times';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startServerProcess } from '../../dev/serverProcess';
import { BookingStudio } from '../support/bookingStudio';
import { receiveMail } from '../support/outbox';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();
let processes = [];

beforeAll(async () => {
  processes = await Promise.all(
    times(2, () => startServerProcess(server.databaseUrl, server.inbox.smtpUrl)),
  );
});

afterAll(() => Promise.all(processes.map((serverProcess) => serverProcess.stop())));

test('200 simultaneous bookings over two processes fill exactly 10 places', async () => {
  const studio = await BookingStudio.create(server);
  const sessionId = await studio.publishSession({ capacity: 10 });

  const responses = await Promise.all(
    times(200, (index) =>
      studio.book(sessionId, `Client ${index}`, `c${index}@example.org`, processes[index % 2].url),
    ),
  );

  const outcomeCounts = countBy(responses, ({ body }) => body.status ?? body.code);
  expect(outcomeCounts).toEqual({ confirmed: 10, class_full: 190 });
  expect(await studio.listRecords('bookings')).toHaveLength(10);
  expect(await studio.listRecords('members')).toHaveLength(10);
});

test('several processes send each queued mail once', async () => {
  const studio = await BookingStudio.create(server);
  const sessionId = await studio.publishSession({ capacity: 30 });
  await Promise.all(
    times(30, (index) => studio.book(sessionId, `Guest ${index}`, 'club@example.org')),
  );
  await studio.updateSession(sessionId, { status: 'cancelled' });
  expect(await receiveMail(server, 'club@example.org')).toHaveLength(60);
});

test('the release bundle serves the page and each of its fonts', async () => {
  const { slug } = await BookingStudio.create(server);
  const { url } = processes[0];
  const html = await (await fetch(`${url}/book/${slug}`)).text();

  const fontPaths = html.match(/\/fonts\/[\w.-]+/g);
  expect(fontPaths).toHaveLength(3);
  for (const fontPath of fontPaths) {
    const font = await (await fetch(url + fontPath)).arrayBuffer();
    expect(font.byteLength).toBeGreaterThan(10_000);
  }
});

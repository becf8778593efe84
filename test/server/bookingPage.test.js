import { gzipSync } from 'node:zlib';
import { randomBytes } from 'node:crypto';
import times from 'lodash/times';
import { beforeEach, expect, test } from 'vitest';
import { buildSession } from '../../dev/writeBuilders';
import { addMilliseconds, HOUR_MS } from '../../domain/time';
import { PUBLIC_WRITE_OPTIONS } from '../../server/booking/requests';
import { BookingStudio } from '../support/bookingStudio';
import { setUpServer } from '../support/setUpServer';

const MARKUP = `<b>"A" & 'B'</b>`;
const ESCAPED_MARKUP = '&lt;b&gt;&quot;A&quot; &amp; &#39;B&#39;&lt;/b&gt;';

const server = setUpServer();
let studio;

beforeEach(async () => {
  server.fixedNow = '2027-07-01T09:00:00.000Z';
  studio = await BookingStudio.create(server);
});

async function fetchText(url) {
  return (await fetch(url)).text();
}

test('shows a session in the studio’s time zone with its place, price and free places', async () => {
  await studio.publishSession({ startsAt: '2027-07-01T23:30:00.000Z', location: 'Main hall' });
  const html = await fetchText(studio.pageUrl);
  expect(html).toContain('Friday 2 July');
  expect(html).toContain('00:30 · 60 min · Main hall · £8.00');
  expect(html).toContain('12 places left');
});

test('says when no session is published', async () => {
  expect(await fetchText(studio.pageUrl)).toContain('No classes to book yet');
});

test('offers no form for a session past the cut-off', async () => {
  await studio.publishSession();
  await studio.updateSettings({ bookingCutoffHours: 24 });
  const html = await fetchText(studio.pageUrl);
  expect(html).toContain('Booking closed');
  expect(html).not.toContain('<form');
});

test('does not reveal an unpublished session by its id', async () => {
  const sessionId = await studio.publishSession({ title: 'Private lesson', published: false });
  expect(await fetchText(`${studio.pageUrl}/sessions/${sessionId}`)).not.toContain('Private');
});

test.each(['no-such-studio', 'x', '%00', 'flow-room/unknown', ''])(
  'answers /book/%s with a page and status 404',
  async (path) => {
    const response = await fetch(`${server.url}/book/${path}`);
    expect(response.status).toBe(404);
    expect(await response.text()).toContain('Page not found');
  },
);

test('escapes markup in the studio’s texts and in submitted values', async () => {
  await studio.updateSettings({ name: MARKUP });
  const sessionId = await studio.publishSession({ title: MARKUP, location: MARKUP });
  const html = await (await studio.submitForm(sessionId, MARKUP, MARKUP)).text();
  expect(html).toContain(`<h3>${ESCAPED_MARKUP}</h3>`);
  expect(html).toContain(`value="${ESCAPED_MARKUP}"`);
  expect(html).not.toContain('<b>');
});

test('keeps the submitted values for another class when the class is full', async () => {
  const sessionId = await studio.publishSession({ capacity: 1 });
  await studio.publishSession({ title: 'Yin' });
  await studio.book(sessionId, 'Ben', 'ben@example.org');

  const html = await (await studio.submitForm(sessionId, 'Elif Kaya', 'elif@example.org')).text();
  expect(html).toContain('<h2>Class full</h2>');
  expect(html).toContain('value="elif@example.org"');
});

test('names nobody on the page that confirms a booking', async () => {
  const sessionId = await studio.publishSession();
  const html = await (await studio.submitForm(sessionId, 'Elif Kaya', 'elif@example.org')).text();
  expect(html).toContain('<h2>Booked</h2>');
  expect(html).not.toMatch(/elif/i);
});

test('is at most 30 KB compressed with 400 sessions of incompressible text', async () => {
  await studio.owner.applyWrites(
    times(400, (index) =>
      buildSession(addMilliseconds(server.getNow(), (index + 1) * 7 * HOUR_MS), {
        published: true,
        title: randomBytes(45).toString('base64'),
        location: randomBytes(75).toString('base64'),
      }),
    ),
  );
  const response = await fetch(studio.pageUrl);
  expect(response.headers.get('content-encoding')).toBe('gzip');
  expect(gzipSync(await response.text()).length).toBeLessThanOrEqual(30_000);
});

test('keeps the submitted values when the IP address is over its limit', async ({
  onTestFinished,
}) => {
  onTestFinished(() => server.restartApi());
  const sessionId = await studio.publishSession();
  const { max } = PUBLIC_WRITE_OPTIONS.config.rateLimit;
  for (let index = 0; index < max; index++) await studio.submitForm('invalid-id', '', '');

  const response = await studio.submitForm(sessionId, 'Elif Kaya', 'elif@example.org');
  expect(response.status).toBe(429);
  expect(await response.text()).toContain('value="Elif Kaya"');
});

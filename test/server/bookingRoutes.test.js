import { randomUUID } from 'node:crypto';
import times from 'lodash/times';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildMember, buildSession } from '../../dev/writeBuilders';
import { MAX_DAILY_BOOKINGS_PER_EMAIL } from '../../domain/booking/onlineBooking';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../domain/time';
import { BookingStudio } from '../support/bookingStudio';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();
let studio;
let sessionId;

beforeEach(async () => {
  studio = await BookingStudio.create(server);
  sessionId = await studio.publishSession({ capacity: 60 });
});

describe('GET /public/:slug/sessions', () => {
  test('lists only published future sessions that are not cancelled', async () => {
    await studio.publishSession({ published: false });
    await studio.publishSession({ startsAt: addMilliseconds(server.getNow(), -HOUR_MS) });
    await studio.updateSession(await studio.publishSession(), { status: 'cancelled' });

    const { sessions } = await studio.fetchPublicSessions();
    expect(sessions).toMatchObject([{ id: sessionId, title: 'Vinyasa 60', freePlaces: 60 }]);
  });

  test.each([{ bookingEnabled: false }, { bookingCutoffHours: 25 }])(
    'lists nothing with the settings %o',
    async (settings) => {
      await studio.updateSettings(settings);
      expect((await studio.fetchPublicSessions()).sessions).toEqual([]);
    },
  );

  test('gives every session exactly once over its pages', async () => {
    const startsAt = addMilliseconds(server.getNow(), 2 * DAY_MS);
    await studio.owner.applyWrites(times(120, () => buildSession(startsAt, { published: true })));

    const first = await studio.fetchPublicSessions();
    const second = await studio.fetchPublicSessions(first.nextPage);
    const ids = [...first.sessions, ...second.sessions].map(({ id }) => id);
    expect([ids.length, new Set(ids).size, second.nextPage]).toEqual([121, 121, null]);
  });

  test('answers 404 for an unknown slug', async () => {
    expect((await fetch(`${server.url}/public/no-such-studio/sessions`)).status).toBe(404);
  });
});

describe('POST /public/:slug/bookings', () => {
  test('links a member whose email differs in case and outer spaces', async () => {
    const memberId = await studio.owner.applyWrite(buildMember({ email: 'aisha@example.org' }));
    await studio.book(sessionId, 'A. Rahman', '  Aisha@Example.ORG ');
    expect(await studio.listRecords('bookings')).toMatchObject([{ memberId, source: 'online' }]);
  });

  test('answers a member and a stranger alike, with no personal data', async () => {
    await studio.owner.applyWrite(buildMember({ email: 'aisha@example.org' }));
    const expected = {
      status: 201,
      body: { id: expect.any(String), sessionId, status: 'confirmed' },
    };
    expect(await studio.book(sessionId, 'Aisha', 'aisha@example.org')).toEqual(expected);
    expect(await studio.book(sessionId, 'Elif', 'elif@example.org')).toEqual(expected);
  });

  test('makes one booking from simultaneous identical requests', async () => {
    await Promise.all(times(5, () => studio.book(sessionId, 'Elif Kaya', 'elif@example.org')));
    expect(await studio.listRecords('bookings')).toHaveLength(1);
  });

  test('refuses the session of another studio', async () => {
    const otherStudio = await BookingStudio.create(server);
    expect((await otherStudio.book(sessionId, 'Elif', 'elif@example.org')).status).toBe(404);
  });

  test.each([
    ['a blank name', ' \n ', 'elif@example.org', 400],
    ['a name of 61 characters', 'x'.repeat(61), 'elif@example.org', 400],
    ['a name with an unpaired surrogate', 'Elif \ud800', 'elif@example.org', 400],
    ['a name that is not text', 7, 'elif@example.org', 400],
    ['two emails', 'Elif', 'elif@example.org, ada@example.org', 400],
    ['an email with a line break', 'Elif', 'elif@example.org\nBcc: ada@example.org', 400],
    ['an oversized body', 'x'.repeat(10_000), 'elif@example.org', 413],
  ])('refuses %s', async (_description, name, email, expectedStatus) => {
    expect((await studio.book(sessionId, name, email)).status).toBe(expectedStatus);
  });

  test('accepts a class of 60 at once from one IP address', async () => {
    const responses = await Promise.all(
      times(60, (index) => studio.book(sessionId, `Client ${index}`, `c${index}@example.org`)),
    );
    expect(responses.filter(({ status }) => status === 201)).toHaveLength(60);
  });

  test('limits the bookings of one email across sessions', async () => {
    for (let index = 0; index < MAX_DAILY_BOOKINGS_PER_EMAIL; index++) {
      await studio.book(sessionId, `Guest ${index}`, 'elif@example.org');
    }
    const response = await studio.book(await studio.publishSession(), 'Elif', 'elif@example.org');
    expect(response).toMatchObject({ status: 429, body: { code: 'too_many_bookings' } });
  });
});

describe('the owner’s routes', () => {
  test('the overview has the public URL and counts sessions past the cached window', async () => {
    await studio.publishSession({ startsAt: addMilliseconds(server.getNow(), 90 * DAY_MS) });
    await studio.publishSession({ published: false });
    expect(await studio.owner.get('/booking/overview')).toEqual({
      linkPrefix: `${server.url}/book/`,
      publishedCount: 2,
    });
  });

  test('a slug is available unless another studio has it', async () => {
    const otherStudio = await BookingStudio.create(server);
    const results = await Promise.all(
      [studio.slug, randomUUID(), otherStudio.slug].map((slug) =>
        studio.owner.get(`/booking/slugs/${slug}`),
      ),
    );
    expect(results.map(({ isAvailable }) => isAvailable)).toEqual([true, true, false]);
  });
});

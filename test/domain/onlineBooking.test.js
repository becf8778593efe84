import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildAttendance, buildMember, buildSession, buildWrite } from '../../dev/writeBuilders';
import { decideBooking } from '../../domain/booking/onlineBooking';
import { countPlacesAfterBooking, listBookingEntries } from '../../domain/booking/sessionBookings';
import { getFullName } from '../../domain/members';
import { countPlacesTaken, listConfirmedBookings } from '../../domain/sessions';
import { MemoryStudio } from '../support/memoryStudio';

const EMAIL = 'kaya@example.org';

let studio;
let sessionId;

function setUpStudio() {
  studio = new MemoryStudio({ bookingEnabled: true, bookingCutoffHours: 2 });
  studio.fixedNow = '2027-01-14T09:00:00.000Z';
  sessionId = studio.applyWrite(
    buildSession('2027-01-14T18:00:00.000Z', { published: true, capacity: 3 }),
  );
}

beforeEach(setUpStudio);

function bookPlace(name, email = EMAIL) {
  const { records } = studio;
  const outcome = decideBooking(
    {
      records,
      studio: records.list('studios')[0],
      newBookingId: randomUUID(),
      now: studio.getNow(),
    },
    { sessionId, name, email },
  );
  studio.records = records.applyChanges({ changes: outcome.changes ?? {}, deleted: {} });
  return outcome;
}

function addMember(firstName, fields) {
  return studio.applyWrite(buildMember({ firstName, lastName: 'Kaya', email: EMAIL, ...fields }));
}

function updateSession(fields) {
  studio.applyWrite(buildWrite('sessions.update', sessionId, fields));
}

function cancelBooking({ id }) {
  studio.applyWrite(buildWrite('bookings.update', id, { status: 'cancelled' }));
}

function listBookedNames() {
  return listConfirmedBookings(studio.records, sessionId)
    .map(({ memberId }) => getFullName(studio.records.get('members', memberId)))
    .sort();
}

describe('conditions', () => {
  test('refuses while booking is disabled', () => {
    studio.applyWrite(
      buildWrite('studios.update', studio.owner.studioId, { bookingEnabled: false }),
    );
    expect(bookPlace('Elif').code).toBe('booking_disabled');
  });

  test.each([
    [{ published: false }, 'not_published'],
    [{ status: 'cancelled' }, 'session_cancelled'],
    [{ status: 'closed' }, 'booking_closed'],
  ])('refuses a session with %o', (fields, expectedCode) => {
    updateSession(fields);
    expect(bookPlace('Elif').code).toBe(expectedCode);
  });

  test('refuses a session that an early check-in made live', () => {
    studio.applyWrite(buildAttendance(sessionId, addMember('Ada')));
    expect(bookPlace('Ben', 'ben@example.org').code).toBe('booking_closed');
  });

  test.each([
    ['2027-01-14T15:59:59.999Z', 'created'],
    ['2027-01-14T16:00:00.000Z', 'refused'],
  ])('with a cut-off at 16:00, a booking at %s is %s', (now, expectedStatus) => {
    studio.fixedNow = now;
    expect(bookPlace('Elif').status).toBe(expectedStatus);
  });
});

describe('capacity', () => {
  beforeEach(() => updateSession({ capacity: 1 }));

  test('a member whom the studio booked in takes a place', () => {
    updateSession({ bookMemberIds: [addMember('Elif')] });
    expect(bookPlace('Ben', 'ben@example.org')).toEqual({ status: 'refused', code: 'class_full' });
  });

  test('a cancelled booking frees its place', () => {
    cancelBooking(bookPlace('Elif').booking);
    expect(bookPlace('Ben', 'ben@example.org').status).toBe('created');
  });

  test('the same name and email again is the same booking, even in a full class', () => {
    const { booking } = bookPlace('Chloé Martin');
    expect(bookPlace('chloe  MARTIN')).toEqual({ status: 'repeated', booking });
  });

  test('booking in a member who is attended takes no second place', () => {
    const memberIds = [addMember('Elif'), addMember('Ada')];
    studio.applyWrite(buildAttendance(sessionId, memberIds[0]));
    expect(countPlacesAfterBooking(studio.records, sessionId, memberIds)).toBe(2);
  });
});

describe('member matching', () => {
  test('an unknown email creates a member', () => {
    bookPlace('Elif van Kaya');
    expect(studio.records.list('members')).toMatchObject([
      { firstName: 'Elif', lastName: 'van Kaya', email: EMAIL },
    ]);
  });

  test('the only member with the email is linked and left unchanged', () => {
    const memberId = addMember('Elif', { archived: true });
    const { booking, changes } = bookPlace('Mrs Kaya');
    expect([booking.memberId, changes.members]).toEqual([memberId, []]);
  });

  test.each(['ada kaya', 'Ada'])('of members who share the email, "%s" links Ada Kaya', (name) => {
    addMember('Elif');
    const memberId = addMember('Ada');
    expect(bookPlace(name).booking.memberId).toBe(memberId);
  });

  test('a name that fits none of the members who share the email creates a member', () => {
    addMember('Elif');
    addMember('Ada');
    expect(bookPlace('Ada Demir').changes.members).toMatchObject([{ lastName: 'Demir' }]);
  });

  test.each([
    ['Elif Kaya', 'Ada Kaya'],
    ['Ada Kaya', 'Elif Kaya'],
  ])('booking %s and then %s on Elif’s email gives each a place', (earlierName, laterName) => {
    addMember('Elif');
    bookPlace(earlierName);
    bookPlace(laterName);
    expect(listBookedNames()).toEqual(['Ada Kaya', 'Elif Kaya']);
    expect(studio.records.list('members')).toHaveLength(2);
  });

  test('a member whom the studio booked in gets no second place online', () => {
    updateSession({ bookMemberIds: [addMember('Elif')] });
    expect(bookPlace('Elif').status).toBe('repeated');
  });
});

test('the owner’s list has each member once, with cancelled bookings last', () => {
  cancelBooking(bookPlace('Ada', 'ada@example.org').booking);
  cancelBooking(bookPlace('Elif').booking);
  bookPlace('Elif');
  expect(listBookingEntries(studio.records, sessionId).map(({ booking }) => booking)).toMatchObject(
    [
      { name: 'Elif', status: 'confirmed' },
      { name: 'Ada', status: 'cancelled' },
    ],
  );
});

/** Runs `check` after each request of random sequences with overlapping names and emails. */
function checkAfterEachRequest(check) {
  const requestArbitrary = fc.tuple(
    fc.constantFrom('Elif', 'Elif Kaya', 'Elif Demir', 'Ada', 'Ada Kaya', 'E. Kaya'),
    fc.constantFrom(EMAIL, 'ben@example.org'),
  );
  fc.assert(
    fc.property(
      fc.subarray(['Elif', 'Ada']),
      fc.array(requestArbitrary),
      (firstNames, requests) => {
        setUpStudio();
        for (const firstName of firstNames) addMember(firstName);
        for (const [name, email] of requests) {
          bookPlace(name, email);
          check(name, email);
        }
      },
    ),
  );
}

test('no member ever holds two places in a session', () => {
  checkAfterEachRequest(() =>
    expect(listBookedNames()).toHaveLength(countPlacesTaken(studio.records, sessionId)),
  );
});

test('repeating any request creates no booking', () => {
  checkAfterEachRequest((name, email) => expect(bookPlace(name, email).status).not.toBe('created'));
});

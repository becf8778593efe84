import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { buildAttendance, buildMember, buildSession, buildWrite } from '../../dev/writeBuilders';
import { countRoster } from '../../domain/diary';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

test('the server and the phone count a roster alike', async () => {
  server.fixedNow = '2027-03-09T19:00:00.000Z';
  const owner = await server.createOwner();
  const sessionId = await owner.applyWrite(buildSession(server.fixedNow));
  const members = Array.from({ length: 5 }, () => buildMember());
  const [bookedId, arrivedId, walkInId, otherWalkInId, withdrawnId] = members.map(
    ({ docId }) => docId,
  );
  const buildBooking = (memberId) =>
    buildWrite('bookings.set', randomUUID(), { sessionId, memberId });
  const withdrawnBooking = buildBooking(withdrawnId);
  await owner.applyWrites([
    ...members,
    ...[bookedId, arrivedId].map(buildBooking),
    ...[arrivedId, walkInId, otherWalkInId].map((id) => buildAttendance(sessionId, id)),
    withdrawnBooking,
    buildWrite('bookings.update', withdrawnBooking.docId, { status: 'cancelled' }),
    buildAttendance(sessionId, withdrawnId, { attended: false }),
  ]);
  const expectedCounts = { placesTaken: 4, bookedCount: 2, attendedCount: 3 };

  const response = await owner.get('/schedule/counts', { from: '2027-03-09', to: '2027-03-09' });

  expect(response.countsBySessionId).toEqual({ [sessionId]: expectedCounts });
  expect(countRoster(await owner.fetchSnapshot(), sessionId)).toEqual(expectedCounts);
});

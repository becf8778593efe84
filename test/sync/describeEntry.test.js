import { beforeEach, expect, test } from 'vitest';
import * as writes from '../../dev/writeBuilders';
import { describeEntry } from '../../src/screens/Sync/describeEntry';
import { FakeApi } from '../support/fakeApi';
import { TestPhone } from '../support/testPhone';

const NOW = '2027-07-06T17:00:00.000Z';
let phone, memberId, sessionId, cardId;

beforeEach(async () => {
  const api = new FakeApi();
  memberId = api.studio.applyWrite(writes.buildMember({ lastName: null }));
  sessionId = api.studio.applyWrite(writes.buildSession(NOW));
  cardId = api.studio.applyWrite(writes.buildCardSale(memberId));
  phone = await TestPhone.open({
    api,
    credentials: api.getCredentials('owner'),
    getNow: () => NOW,
  });
});

test.each([
  [
    { summary: 'Check in Aisha', paymentLabel: 'Stamp', subject: 'Vinyasa 60 · Tue 6 Jul 18:00' },
    () => writes.buildPaidCheckIn(sessionId, memberId, 'stamp'),
  ],
  [
    { summary: 'Undo Aisha’s check-in' },
    () => writes.buildAttendance(sessionId, memberId, { attended: false }),
  ],
  [
    { summary: 'Change Aisha’s notes', notes: '“Left knee”' },
    () => writes.buildWrite('members.update', memberId, { notes: 'Left knee' }),
  ],
  [
    { summary: 'Close a session' },
    () => writes.buildWrite('sessions.update', sessionId, { status: 'closed' }),
  ],
  [
    { summary: 'Delete a session', subject: 'Vinyasa 60 · Tue 6 Jul 18:00' },
    () => writes.buildWrite('sessions.delete', sessionId, {}),
  ],
  [
    { summary: 'Sell a stamp card to Aisha', paymentLabel: 'Cash £70' },
    () => writes.buildCardSale(memberId),
  ],
  [
    { summary: 'Enter Aisha’s existing card', subject: 'Paper card' },
    () => writes.buildLegacyCard(memberId),
  ],
  [
    { summary: 'Void Aisha’s card sale' },
    () => writes.buildWrite('stampCards.update', cardId, { voided: true }),
  ],
  [
    { summary: 'Settle Aisha’s dues', paymentLabel: 'Card £8.50' },
    () => writes.buildSettlement(memberId, 850, 'card'),
  ],
])('a queued write is described as %j', async (expected, buildRequest) => {
  await phone.submitWrite(buildRequest());
  expect(describeEntry(phone.queue[0])).toMatchObject(expected);
});

import { vi } from 'vitest';
import * as writes from '../../dev/writeBuilders';
import { addDays, addMilliseconds, DAY_MS, toLocalDate } from '../../domain/time';
import { BookingStudio, getCancelUrl } from './bookingStudio';
import { createEmail, STUDIO_DETAILS } from './testServer';

async function addTeam(server, owner) {
  const assistant = await server.createAssistant(owner);
  const removedAssistant = await server.createAssistant(owner);
  const invitation = await owner.post('/team/invite', { email: createEmail('invited') });
  const team = (await owner.fetchSnapshot()).list('staff');
  const getStaffId = ({ account }) => team.find((staff) => staff.userId === account.userId).id;
  await owner.send({ method: 'DELETE', path: `/team/${getStaffId(removedAssistant)}` });
  return {
    assistant,
    removedAssistant,
    staffId: getStaffId(assistant),
    invitedEmail: invitation.email,
  };
}

async function addClassRecords(owner, now, { title, lastName }) {
  const addMember = (firstName) => owner.applyWrite(writes.buildMember({ firstName, lastName }));
  const templateId = await owner.applyWrite(writes.buildClassTemplate({ title }));
  const addSession = (dayOffset) =>
    owner.applyWrite(
      writes.buildSession(addMilliseconds(now, dayOffset * DAY_MS), { title, templateId }),
    );

  const memberId = await addMember('Paying');
  const sessionId = await addSession(0);
  // The second payment replaces one that its phone had not seen, which creates a review.
  await owner.applyWrite(writes.buildPaidCheckIn(sessionId, memberId, 'cash'));
  await owner.applyWrite(writes.buildPaidCheckIn(sessionId, memberId, 'due'));

  const lapsedMemberId = await addMember('Lapsed');
  for (const dayOffset of [-35, -42, -49, -56]) {
    await owner.applyWrite(writes.buildAttendance(await addSession(dayOffset), lapsedMemberId));
  }
  // A deletion leaves a tombstone.
  await owner.applyWrite(writes.buildWrite('members.delete', await addMember('Deleted'), {}));
  return { templateId, sessionId, memberId, lapsedMemberId, newMemberId: await addMember('New') };
}

async function addCardRecords(owner, memberId) {
  const cardTemplateId = await owner.applyWrite(writes.buildCardTemplate({ validDays: 90 }));
  return {
    cardTemplateId,
    cardId: await owner.applyWrite(writes.buildCardSale(memberId, { templateId: cardTemplateId })),
    usedCardId: await owner.applyWrite(writes.buildLegacyCard(memberId, { remaining: 0 })),
    settlementId: await owner.applyWrite(writes.buildSettlement(memberId, 300)),
  };
}

async function addOnlineBooking(studio, { title, lastName }) {
  const clientEmail = createEmail('client');
  const publishedSessionId = await studio.publishSession({ title });
  const { body } = await studio.book(publishedSessionId, `Client ${lastName}`, clientEmail);
  const mail = await vi.waitUntil(() => studio.server.inbox.listMessages(clientEmail)[0], 20_000);
  const cancelToken = getCancelUrl(mail).split('/').at(-1);
  return { clientEmail, publishedSessionId, bookingId: body.id, cancelToken };
}

/**
 * Creates a studio with a record in every collection, and returns its clients and ids.
 * `label` is part of its name, its class titles and its members' last name.
 */
export async function createPopulatedStudio(server, label) {
  const names = { name: `${label} Studio`, title: `${label} Class`, lastName: `${label}son` };
  const owner = await server.createOwner({ name: names.name });
  const studio = await BookingStudio.create(server, owner);
  const now = server.getNow();
  const classRecords = await addClassRecords(owner, now, names);
  const cardRecords = await addCardRecords(owner, classRecords.memberId);
  const payments = await studio.listRecords('payments');
  const today = toLocalDate(now, STUDIO_DETAILS.timeZone);
  return {
    ...names,
    ...classRecords,
    ...cardRecords,
    ...(await addTeam(server, owner)),
    ...(await addOnlineBooking(studio, names)),
    owner,
    slug: studio.slug,
    now,
    today,
    tomorrow: addDays(today, 1),
    studioId: owner.studioId,
    dueId: payments.find((payment) => payment.method === 'due').id,
    saleId: payments.find((payment) => payment.kind === 'cardSale').id,
    reviewId: (await studio.listRecords('reviews'))[0].id,
  };
}

import { beforeEach, describe, expect, test } from 'vitest';
import { buildMember, buildWrite } from '../../dev/writeBuilders';
import { BookingStudio, getCancelUrl } from '../support/bookingStudio';
import { getCalendarLines, receiveMail } from '../support/outbox';
import { setUpServer } from '../support/setUpServer';
import { createEmail } from '../support/testServer';

const STARTS_AT = '2027-07-01T17:00:00.000Z';

const server = setUpServer();
let studio;
let sessionId;
let bookingId;
let email;

beforeEach(async () => {
  server.fixedNow = '2027-06-30T09:00:00.000Z';
  email = createEmail('elif');
  studio = await BookingStudio.create(server);
  sessionId = await studio.publishSession({ startsAt: STARTS_AT, location: 'Main hall' });
  bookingId = (await studio.book(sessionId, 'Elif Kaya', email)).body.id;
});

async function receiveHeadings(recipient = email) {
  return (await receiveMail(server, recipient)).map(({ subject }) => subject.split(':')[0]);
}

async function countFreePlaces() {
  return (await studio.fetchPublicSessions()).sessions[0].freePlaces;
}

describe('confirmation', () => {
  test('gives the local time in the subject and the instants in the calendar file', async () => {
    const [mail] = await receiveMail(server, email);
    expect(mail.subject).toBe('Booked: Vinyasa 60, Thu 1 Jul 18:00 · Flow Room');
    expect(getCalendarLines(mail)).toEqual(
      expect.arrayContaining(['DTSTART:20270701T170000Z', 'DTEND:20270701T180000Z']),
    );
  });

  test('is sent once for a repeated booking', async () => {
    await studio.book(sessionId, 'Elif Kaya', email);
    expect(await receiveHeadings()).toEqual(['Booked']);
  });

  test('keeps markup, quotes and line breaks as text', async () => {
    const text = '<b>"A";B</b>\r\nBcc: x@example.org\rEND:VEVENT';
    const singleLine = '<b>"A";B</b> Bcc: x@example.org END:VEVENT';
    const recipient = createEmail();
    await studio.updateSettings({ name: text });
    await studio.book(
      await studio.publishSession({ title: text, location: text }),
      text,
      recipient,
    );

    const [mail] = await receiveMail(server, recipient);
    expect(mail.subject).toContain(singleLine);
    expect(mail.text).toContain(`Hello ${singleLine},`);
    expect(mail.html).toContain('Hello &lt;b&gt;&quot;A&quot;;B&lt;/b&gt;');
    expect(mail.html).not.toContain('<b>');
    const lines = getCalendarLines(mail);
    expect(lines).toContain(`SUMMARY:${singleLine.replace(';', '\\;')}`);
    expect(lines.filter((line) => /^(END:VEVENT|Bcc)/.test(line))).toEqual(['END:VEVENT']);
  });
});

describe('cancel link', () => {
  let cancelUrl;

  beforeEach(async () => {
    cancelUrl = getCancelUrl((await receiveMail(server, email))[0]);
  });

  test('only asks when it is opened', async () => {
    expect(await (await fetch(cancelUrl)).text()).toContain('Cancel your booking?');
    expect(await countFreePlaces()).toBe(11);
  });

  test('frees one place and sends one notice when it is submitted twice', async () => {
    await studio.book(sessionId, 'Ben', createEmail());
    await Promise.all([fetch(cancelUrl, { method: 'POST' }), fetch(cancelUrl, { method: 'POST' })]);
    expect(await countFreePlaces()).toBe(11);
    expect(await receiveHeadings()).toEqual(['Booked', 'Booking cancelled']);
  });

  test('stops working when the class starts', async () => {
    server.fixedNow = STARTS_AT;
    const response = await fetch(cancelUrl, { method: 'POST' });
    expect(await response.text()).toContain('This class has started');
    expect(await studio.listRecords('bookings')).toMatchObject([{ status: 'confirmed' }]);
  });

  test('works after the slug is changed and booking is disabled', async () => {
    await studio.updateSettings({ slug: `new-${studio.slug}`, bookingEnabled: false });
    await fetch(cancelUrl, { method: 'POST' });
    expect(await studio.listRecords('bookings')).toMatchObject([{ status: 'cancelled' }]);
  });

  test('does not accept the booking’s id as its token', async () => {
    const response = await fetch(`${server.url}/cancel/${bookingId}`, { method: 'POST' });
    expect([response.status, await countFreePlaces()]).toEqual([404, 11]);
  });

  test('keeps its token out of logs, referrers and synced records', async () => {
    const token = cancelUrl.split('/').at(-1);
    const response = await fetch(cancelUrl, { method: 'POST' });
    expect(response.headers.get('referrer-policy')).toBe('no-referrer');
    expect(server.logLines.join()).not.toContain(token);
    expect(JSON.stringify(await studio.owner.get('/sync'))).not.toContain(token);
  });

  test('of a merged duplicate cancels the booking that stayed', async () => {
    const secondEmail = createEmail();
    server.fixedNow = '2027-06-30T10:00:00.000Z';
    await studio.book(sessionId, 'E. Kaya', secondEmail);
    const [mail] = await receiveMail(server, secondEmail);
    const [kept, merged] = await studio.listRecords('members');
    await studio.owner.post('/members/merge', { keptId: kept.id, mergedId: merged.id });

    await fetch(getCancelUrl(mail), { method: 'POST' });
    expect(await countFreePlaces()).toBe(12);
    const headings = [await receiveHeadings(), await receiveHeadings(secondEmail)];
    expect(headings).toEqual([['Booked', 'Booking cancelled'], ['Booked']]);
  });
});

describe('notices', () => {
  test('cancelling and restoring a session each send one', async () => {
    await studio.updateSession(sessionId, { status: 'cancelled' });
    await studio.updateSession(sessionId, { status: 'scheduled' });
    expect(await receiveHeadings()).toEqual(['Booked', 'Class cancelled', 'Class back on']);
  });

  test('deleting a session cancels the calendar event of the confirmation', async () => {
    await studio.owner.applyWrite(buildWrite('sessions.delete', sessionId, {}));
    const [confirmation, notice] = (await receiveMail(server, email)).map(getCalendarLines);
    expect(notice).toContain('STATUS:CANCELLED');
    expect(notice).toContain(confirmation.find((line) => line.startsWith('UID:')));
  });

  test('deleting a cancelled session sends no second notice', async () => {
    await studio.updateSession(sessionId, { status: 'cancelled' });
    await studio.owner.applyWrite(buildWrite('sessions.delete', sessionId, {}));
    expect(await receiveHeadings()).toEqual(['Booked', 'Class cancelled']);
  });

  test('moving a session gives the new and the old time', async () => {
    await studio.updateSession(sessionId, { startsAt: '2027-07-02T18:30:00.000Z' });
    const [, notice] = await receiveMail(server, email);
    expect(notice.subject).toBe('Class moved: Vinyasa 60, Fri 2 Jul 19:30 · Flow Room');
    expect(notice.text).toContain('Was: Thursday 1 July · 18:00');
  });

  test('moving several sessions at once sends one mail', async () => {
    const laterId = await studio.publishSession({ startsAt: '2027-07-08T17:00:00.000Z' });
    await studio.book(laterId, 'Elif Kaya', email);
    await studio.owner.applyWrites(
      [laterId, sessionId].map((id) => buildWrite('sessions.update', id, { location: 'Garden' })),
    );
    expect((await receiveMail(server, email)).slice(2)).toMatchObject([
      { subject: 'Class moved: Vinyasa 60, Thu 1 Jul 18:00 and 1 more · Flow Room' },
    ]);
  });

  test('an edit that keeps the time and location sends none', async () => {
    await studio.updateSession(sessionId, { title: 'Flow', capacity: 20, published: false });
    expect(await receiveHeadings()).toEqual(['Booked']);
  });

  test('cancelling a class that has started sends none', async () => {
    server.fixedNow = STARTS_AT;
    await studio.updateSession(sessionId, { status: 'cancelled' });
    expect(await receiveHeadings()).toEqual(['Booked']);
  });

  test('a member whom the studio booked in is told at their current address', async () => {
    const newEmail = createEmail();
    const memberId = await studio.owner.applyWrite(buildMember({ email: createEmail() }));
    await studio.updateSession(sessionId, { bookMemberIds: [memberId] });
    await studio.owner.applyWrite(buildWrite('members.update', memberId, { email: newEmail }));
    await studio.updateSession(sessionId, { status: 'cancelled' });
    expect(await receiveHeadings(newEmail)).toEqual(['Class cancelled']);
  });
});

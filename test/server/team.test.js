import range from 'lodash/range';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { buildMember, buildPaidCheckIn, buildSession } from '../../dev/writeBuilders';
import { addMilliseconds, DAY_MS } from '../../domain/time';
import { listTablesContaining } from '../support/databaseDump';
import { setUpServer } from '../support/setUpServer';
import { createEmail, STUDIO_DETAILS } from '../support/testServer';

const server = setUpServer();
const NO_STUDIO = { status: 403, code: 'no_studio' };
const TOO_MANY_INVITATIONS = { status: 429, code: 'too_many_invitations' };

let owner;
beforeEach(async () => {
  owner = await server.createOwner();
});

function inviteAssistant(email = createEmail(), name = undefined) {
  return owner.post('/team/invite', { email, name });
}

async function listStaff() {
  return (await owner.fetchSnapshot()).list('staff');
}

async function getStaff({ account }) {
  return (await listStaff()).find((staff) => staff.userId === account.userId);
}

function removeStaff({ id }) {
  return owner.send({ method: 'DELETE', path: `/team/${id}` });
}

describe('an invitation', () => {
  test('sends a mail that says who invited and how to sign in', async () => {
    await owner.post(`/team/${(await getStaff(owner)).id}/name`, { name: 'Maya Lin' });
    const { email } = await inviteAssistant();

    const [mail] = server.inbox.listMessages(email);
    expect(mail.subject).toBe('Join Flow Room on Stamproll');
    expect(mail.text).toContain(`Maya Lin (${owner.account.email}) has invited you`);
    expect(mail.text).toContain(`Enter ${email} and tap "Send code"`);
  });

  test('keeps the studio name out of the mail headers and markup', async () => {
    owner = await server.createOwner({ name: '<b>Flow</b>\r\nBcc: other@example.org' });
    const { email } = await inviteAssistant();

    const [mail] = server.inbox.listMessages(email);
    expect(mail.headers.has('bcc')).toBe(false);
    expect(mail.html).toBe(false);
  });

  test('is accepted by signing in', async () => {
    const { email } = await inviteAssistant(createEmail(), 'Sam');
    const assistant = await server.signIn(email);

    expect(assistant.account.membership).toEqual({ studioId: owner.studioId, role: 'assistant' });
    expect(await getStaff(assistant)).toMatchObject({ status: 'active', name: 'Sam' });
  });

  test('keeps its record and name when it is sent again', async () => {
    const { id, email } = await inviteAssistant(createEmail(), 'Sam');

    expect(await inviteAssistant(email.toUpperCase())).toMatchObject({ id, name: 'Sam' });
    expect(server.inbox.listMessages(email)).toHaveLength(2);
  });

  test('is refused for active staff', async () => {
    await expect(inviteAssistant(owner.account.email)).rejects.toMatchObject({
      code: 'already_staff',
    });
  });

  test('leaves no copy of the address once it is withdrawn', async () => {
    const invitation = await inviteAssistant();
    await removeStaff(invitation);

    expect(await listTablesContaining(server.db, invitation.email)).toEqual([]);
  });

  test('is not stored if its mail cannot be sent', async () => {
    await server.inbox.stop();
    onTestFinished(() => server.inbox.start());

    await expect(inviteAssistant()).rejects.toMatchObject({ code: 'mail_unavailable' });
    expect(await listStaff()).toHaveLength(1);
  });

  test('is sent to one address at most five times a day', async () => {
    const email = createEmail();
    await Promise.allSettled(range(8).map(() => inviteAssistant(email)));
    expect(server.inbox.listMessages(email)).toHaveLength(5);

    server.fixedNow = addMilliseconds(server.getNow(), DAY_MS);
    await inviteAssistant(email);
    expect(server.inbox.listMessages(email)).toHaveLength(6);
  });

  test('counts against 30 a day, even across a new studio', async () => {
    await Promise.all(range(30).map(() => inviteAssistant()));
    await owner.post('/studios/delete', { name: STUDIO_DETAILS.name });
    await owner.createStudio(STUDIO_DETAILS);

    await expect(inviteAssistant()).rejects.toMatchObject(TOO_MANY_INVITATIONS);
  });
});

describe('a user who is signed in without a studio', () => {
  test('sees and accepts an invitation', async () => {
    const { studioId } = owner;
    const user = await server.signIn();
    await inviteAssistant(user.account.email);

    expect((await user.get('/team/invitations')).invitations).toEqual([
      { studioId, studioName: 'Flow Room', ownerEmail: owner.account.email },
    ]);
    await user.post('/team/join', { studioId });
    expect((await user.get('/me')).membership).toEqual({ studioId, role: 'assistant' });
  });

  test('cannot accept a withdrawn invitation', async () => {
    const user = await server.signIn();
    await removeStaff(await inviteAssistant(user.account.email));

    await expect(user.post('/team/join', { studioId: owner.studioId })).rejects.toMatchObject({
      code: 'invitation_withdrawn',
    });
  });
});

describe.each(['owner', 'assistant'])('an invited %s of another studio', (role) => {
  let invitee;
  beforeEach(async () => {
    const otherOwner = await server.createOwner();
    invitee = role === 'owner' ? otherOwner : await server.createAssistant(otherOwner);
    await inviteAssistant(invitee.account.email);
  });

  test('stays there after signing in', async () => {
    expect((await server.signIn(invitee.account.email)).account).toEqual(invitee.account);
  });

  test('cannot join', async () => {
    await expect(invitee.post('/team/join', { studioId: owner.studioId })).rejects.toMatchObject({
      code: 'has_studio',
    });
  });
});

describe('an assistant', () => {
  let assistant;
  beforeEach(async () => {
    assistant = await server.createAssistant(owner);
  });

  test('loses access as soon as they are removed', async () => {
    await removeStaff(await getStaff(assistant));

    await expect(assistant.get('/sync')).rejects.toMatchObject(NO_STUDIO);
    expect((await server.signIn(assistant.account.email)).account.membership).toBeNull();
  });

  test('stays the taker of their payments after removal', async () => {
    const sessionId = await owner.applyWrite(buildSession(server.getNow()));
    const memberId = await owner.applyWrite(buildMember());
    await assistant.applyWrite(buildPaidCheckIn(sessionId, memberId, 'cash'));
    await removeStaff(await getStaff(assistant));

    const [payment] = (await owner.fetchSnapshot()).list('payments');
    expect(await getStaff(assistant)).toMatchObject({
      userId: payment.createdBy,
      status: 'removed',
    });
  });

  test('can be invited back after removal', async () => {
    await removeStaff(await getStaff(assistant));
    await inviteAssistant(assistant.account.email);

    expect((await server.signIn(assistant.account.email)).account).toEqual(assistant.account);
  });

  test('can leave and create their own studio', async () => {
    await assistant.post('/team/leave');
    await assistant.createStudio(STUDIO_DETAILS);

    expect(assistant.account.membership.role).toBe('owner');
    expect((await getStaff(assistant)).status).toBe('removed');
  });
});

test('the owner cannot be removed', async () => {
  await expect(removeStaff(await getStaff(owner))).rejects.toMatchObject({ code: 'owns_studio' });
});

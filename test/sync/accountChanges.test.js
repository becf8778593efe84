import { beforeEach, describe, expect, test } from 'vitest';
import * as writes from '../../dev/writeBuilders';
import { formatEntryList } from '../../src/screens/Sync/describeEntry';
import { forgetStudio, requestSignInCode, signIn, signOut } from '../../src/store/accountActions';
import { selectSyncStatus } from '../../src/store/selectors';
import { setUpServer } from '../support/setUpServer';
import { createLiveClass, syncInOrder } from './liveClass';

const server = setUpServer();
let owner, assistant, phone, memberId, sessionId;

beforeEach(async () => {
  server.fixedNow = '2027-01-12T18:00:00.000Z';
  ({
    owner,
    assistant,
    assistantPhone: phone,
    memberId,
    sessionId,
  } = await createLiveClass(server));
  await phone.submitWrite(writes.buildPaidCheckIn(sessionId, memberId, 'cash'));
});

async function signInAs({ account: { email } }) {
  await phone.dispatch(requestSignInCode(email));
  await phone.dispatch(signIn(email, server.inbox.getLatestCode(email)));
}

async function expireToken() {
  await assistant.post('/auth/sign-out');
  await phone.sync();
}

async function removeAssistant() {
  const { id } = (await owner.fetchSnapshot())
    .list('staff')
    .find(({ role }) => role === 'assistant');
  await owner.send({ method: 'DELETE', path: `/team/${id}` });
}

async function listServerPayments() {
  return (await owner.fetchSnapshot()).list('payments');
}

describe('after a 401', () => {
  beforeEach(expireToken);

  test('the class goes on from the cache', async () => {
    await phone.submitWrite(writes.buildMember());
    expect(selectSyncStatus(phone.state)).toBe('expired');
    expect(phone.view.list('members')).toHaveLength(2);
    expect(phone.queue).toHaveLength(2);
  });

  test('a new sign-in sends the queue', async () => {
    await signInAs(assistant);
    await syncInOrder(phone);
    expect(await listServerPayments()).toHaveLength(1);
    expect(selectSyncStatus(phone.state)).toBeNull();
  });
});

describe.each([
  ['a sign-out', () => phone.dispatch(signOut())],
  ['a 401', expireToken],
])('someone else signs in after %s', (_name, endSignIn) => {
  beforeEach(async () => {
    await endSignIn();
    await signInAs(owner);
  });

  test("they see neither the first user's cache nor their queue", () => {
    expect(phone.view.list('members')).toEqual([]);
    expect(phone.queue).toEqual([]);
  });

  test('the queue is sent only when its own user returns', async () => {
    await syncInOrder(phone);
    expect(await listServerPayments()).toEqual([]);

    await signInAs(assistant);
    await syncInOrder(phone);
    expect(await listServerPayments()).toMatchObject([{ createdBy: assistant.account.userId }]);
  });
});

describe.each([
  ['while signed in', [removeAssistant, () => phone.sync()]],
  [
    'while signed out',
    [() => phone.dispatch(signOut()), removeAssistant, () => signInAs(assistant)],
  ],
  ['with an expired token', [expireToken, removeAssistant, () => signInAs(assistant)]],
])('an assistant is removed %s', (_name, steps) => {
  beforeEach(async () => {
    for (const runStep of steps) await runStep();
  });

  test('the phone lists the unsent entries, also after a restart', async () => {
    await phone.start();
    expect(phone.state.auth.credentials.hasAccessEnded).toBe(true);
    expect(formatEntryList(phone.queue, 'sam@example.org').split('\n')).toEqual([
      'These Stamproll entries from sam@example.org may not have reached the studio:',
      '• Check in Aisha Rahman · Cash £8 · Vinyasa 60 · Tue 12 Jan 18:00 · Entered Tue 12 Jan 18:00',
    ]);
  });

  test("the studio's records leave memory and storage at once", () => {
    expect(phone.view.list('members')).toEqual([]);
    expect([...phone.storage.values.keys()]).toEqual([expect.stringMatching(/^queue\//)]);
  });

  test('nothing of the studio remains once the user continues', async () => {
    await phone.dispatch(forgetStudio());
    await phone.start();
    expect(phone.storage.values.size).toBe(0);
    expect(phone.state.auth.credentials.account.membership).toBeNull();
  });

  test('the entries are sent if the assistant is invited back', async () => {
    await phone.dispatch(signOut());
    await owner.post('/team/invite', { email: assistant.account.email });
    await signInAs(assistant);
    await syncInOrder(phone);
    expect(await listServerPayments()).toHaveLength(1);
  });
});

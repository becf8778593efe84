import { readFile } from 'node:fs/promises';
import * as writes from '../../dev/writeBuilders';
import { expect, expectAccessible, getButton, getField, openTab, test as base } from './fixtures';
import { confirmDialog, openStudioRow } from './settingsPage';
import { signInWithCode } from './signIn';

const NAMES = ['Aisha', 'Ben', 'Chloé'];

const test = base.extend({
  /** A session that is on now, with three booked members. */
  liveClass: async ({ server, owner }, provide) => {
    const members = NAMES.map((firstName) => writes.buildMember({ firstName, lastName: null }));
    const memberIds = members.map(({ docId }) => docId);
    const session = writes.buildSession(server.getNow(), { bookMemberIds: memberIds });
    await owner.applyWrites([...members, session]);
    await provide({ sessionId: session.docId, memberIds });
  },

  openRoster: async ({ openApp, liveClass: _liveClass }, provide) => {
    await provide(async (client) => {
      const page = await openApp(client);
      await getButton(page, 'Check in').click();
      await page.getByText('0 of 12 in').waitFor();
      return page;
    });
  },
});

function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true }).last();
}

async function checkInEveryone(page) {
  for (const name of NAMES) await page.getByRole('checkbox', { name }).click();
}

function takeCash(page, name) {
  return page.getByRole('button', { name: new RegExp(`^Take cash.*${name}$`) }).click();
}

test('acceptance: three check-ins in flight mode are pending, then reach a second phone', async ({
  server,
  owner,
  openRoster,
}) => {
  const page = await openRoster(owner);
  const secondPage = await openRoster(await server.createAssistant(owner));

  await page.context().setOffline(true);
  await checkInEveryone(page);
  await expect(getVisibleText(page, 'Offline · 3 pending')).toBeVisible();
  await expectAccessible(page);

  await page.context().setOffline(false);
  await expect(getVisibleText(page, /pending|Offline/).filter({ visible: true })).toHaveCount(0);
  await expect(secondPage.getByText('3 of 12 in')).toBeVisible();
});

test('pending check-ins survive a reload while the API is unreachable', async ({
  server,
  owner,
  openRoster,
}) => {
  const page = await openRoster(owner);
  const secondPage = await openRoster(owner);

  await page.route(`${server.url}/**`, (route) => route.abort());
  await checkInEveryone(page);
  await expect(getVisibleText(page, 'Offline · 3 pending')).toBeVisible();
  await page.reload();
  await getButton(page, 'Check in').click();
  await expect(page.getByText('3 of 12 in')).toBeVisible();
  await expect(getVisibleText(page, 'Offline · 3 pending')).toBeVisible();

  await page.unrouteAll();
  await expect(getVisibleText(page, /pending|Offline/).filter({ visible: true })).toHaveCount(0, {
    timeout: 40_000,
  });
  await expect(secondPage.getByText('3 of 12 in')).toBeVisible();

  // The Diary gets no store updates while it is hidden.
  await getButton(page, 'Back').click();
  await expect(page.getByText(/pending|Offline/)).toHaveCount(0);
});

test('the class goes on after a 401, and a new sign-in sends it', async ({
  server,
  owner,
  openRoster,
}) => {
  const page = await openRoster(owner);
  await owner.post('/auth/sign-out');
  await checkInEveryone(page);

  await page.getByRole('button', { name: /3 pending.*Sign in again/ }).click();
  await getButton(page, 'Send code').click();
  await getField(page, 'Code').waitFor();
  await expectAccessible(page);
  await getField(page, 'Code').fill(server.inbox.getLatestCode(owner.account.email));

  await expect(page.getByText('3 of 12 in')).toBeVisible();
  const client = await server.signIn(owner.account.email);
  await expect.poll(async () => (await client.fetchSnapshot()).list('attendances')).toHaveLength(3);
});

test('after a 401, an action that needs the server offers a sign-in', async ({
  owner,
  openApp,
}) => {
  const page = await openApp(owner);
  await openStudioRow(page, 'Team');
  await owner.post('/auth/sign-out');
  await getVisibleText(page, 'Sync paused').waitFor();

  await getButton(page, 'Invite an assistant').click();
  await confirmDialog(page, 'Sign in again');

  await expect(getField(page, 'E-mail')).toHaveValue(owner.account.email);
});

test('after a 401, a screen that needs the server loads after the sign-in it offers', async ({
  server,
  owner,
  openApp,
}) => {
  const page = await openApp(owner);
  await openTab(page, 'Studio');
  await owner.post('/auth/sign-out');
  await openTab(page, 'Insights');

  await getButton(page, 'Sign in again').click();
  await signInWithCode(page, server, owner.account.email);

  await expect(page.getByRole('heading', { name: 'Nothing in this period' })).toBeVisible();
});

test('the retry snackbar is dismissed when the write is sent', async ({
  server,
  owner,
  openRoster,
}) => {
  const page = await openRoster(owner);
  await page.route(`${server.url}/**`, (route) => route.abort());
  await takeCash(page, 'Ben');
  await page.getByText('Sending failed').waitFor();

  await page.unrouteAll();
  await expect(getVisibleText(page, /pending|Offline/).filter({ visible: true })).toHaveCount(0);

  // The timeout is shorter than the snackbar's own duration.
  await expect(page.getByText('Sending failed')).toBeHidden({ timeout: 1000 });
});

test('an assistant retries refused cash once the session is reopened', async ({
  server,
  owner,
  liveClass,
  openRoster,
}) => {
  const setStatus = (status) =>
    owner.applyWrite(writes.buildWrite('sessions.update', liveClass.sessionId, { status }));
  const page = await openRoster(await server.createAssistant(owner));
  await page.context().setOffline(true);
  await setStatus('closed');
  await takeCash(page, 'Ben');
  await page.context().setOffline(false);

  await page.getByRole('button', { name: '1 thing needs attention' }).click();
  await expect(page.getByTestId('attention-item')).toContainText(
    /Check in Ben.*Cash £8.*already closed/,
  );
  await expectAccessible(page);
  await setStatus('scheduled');
  await getButton(page.getByTestId('attention-item'), 'Retry').click();

  await expect(page.getByText('Saved.', { exact: true })).toBeVisible();
  expect((await owner.fetchSnapshot()).list('payments')).toMatchObject([{ method: 'cash' }]);
});

test('the owner restores replaced cash in a session outside the cached window', async ({
  owner,
  liveClass,
  openApp,
}) => {
  const [memberId] = liveClass.memberIds;
  const sessionId = await owner.applyWrite(writes.buildSession('2020-01-07T18:00:00.000Z'));
  await owner.applyWrites(
    ['cash', 'due'].map((method) => writes.buildPaidCheckIn(sessionId, memberId, method)),
  );
  const page = await openApp(owner);

  await page.getByRole('button', { name: '1 thing needs attention' }).click();
  await expect(page.getByText('Aisha’s payment was replaced')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Restore').click();

  await expect(page.getByRole('heading', { name: 'All clear' })).toBeVisible();
  await expect
    .poll(async () => (await owner.fetchSnapshot()).list('payments'))
    .toMatchObject([{ method: 'cash' }]);
});

test('a double tap on Keep closes one review', async ({ owner, liveClass, openApp }) => {
  const { sessionId, memberIds } = liveClass;
  await owner.applyWrites(
    memberIds.flatMap((memberId) =>
      ['cash', 'due'].map((method) => writes.buildPaidCheckIn(sessionId, memberId, method)),
    ),
  );
  const page = await openApp(owner);
  await page.getByRole('button', { name: '3 things need attention' }).click();

  await getButton(page, 'Keep').first().dblclick({ delay: 50 });

  await expect(page.getByTestId('attention-item')).toHaveCount(2);
});

test('a removed assistant shares the unsent entries and then leaves the studio', async ({
  server,
  owner,
  openRoster,
}) => {
  const page = await openRoster(await server.createAssistant(owner));
  await page.context().setOffline(true);
  await takeCash(page, 'Ben');
  const { id } = (await owner.fetchSnapshot())
    .list('staff')
    .find(({ role }) => role === 'assistant');
  await owner.send({ method: 'DELETE', path: `/team/${id}` });
  await page.context().setOffline(false);

  const downloaded = page.waitForEvent('download');
  await getButton(page, 'Share the list').click();
  expect(await readFile(await (await downloaded).path(), 'utf8')).toContain(
    'Check in Ben · Cash £8',
  );
  await expectAccessible(page);

  await getButton(page, 'Continue').click();
  await getButton(page, 'Remove and continue').click();
  await expect(getButton(page, 'Create studio')).toBeVisible();
});

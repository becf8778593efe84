import { COLLECTIONS } from '../../domain/records';
import { buildClassTemplate, buildMember } from '../../dev/writeBuilders';
import { createEmail } from '../support/testServer';
import { expect, expectAccessible, getButton, getField, test } from './fixtures';
import { requestCode, signInWithCode } from './signIn';

test('acceptance: a new studio has an empty Diary and no sample records', async ({
  openApp,
  server,
}) => {
  const email = createEmail();
  const page = await openApp();
  await getField(page, 'E-mail').waitFor();
  await expectAccessible(page);
  await signInWithCode(page, server, email);

  await getField(page, 'Studio name').fill('Flow Room');
  await expectAccessible(page);
  await getButton(page, 'Time zone: Europe/London').click();
  await page.getByRole('searchbox').fill('paris');
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Europe/Paris' }).click();
  await getButton(page, 'Create studio').click();

  await expect(page.getByText('No sessions yet – create a template')).toBeVisible();
  await expect(page.getByText('0 of 3 done')).toBeVisible();
  await expectAccessible(page);
  const records = await (await server.signIn(email)).fetchSnapshot();
  expect(COLLECTIONS.filter((name) => records.list(name).length > 0)).toEqual(['studios', 'staff']);
  expect(records.list('studios')).toMatchObject([
    { name: 'Flow Room', currency: 'GBP', timeZone: 'Europe/Paris', bookingEnabled: false },
  ]);
});

test('after a wrong code, a new one is sent and pasted', async ({ openApp, server }) => {
  const email = createEmail();
  const page = await openApp();
  await page.clock.install();
  await requestCode(page, email);
  const wrongCode = server.inbox.getLatestCode(email) === '000000' ? '000001' : '000000';

  await page.keyboard.type(wrongCode);
  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();
  await expect(page.getByText(/^Send again in \d+ s$/)).toBeVisible();
  await expectAccessible(page);

  await page.clock.fastForward(31_000);
  await getButton(page, 'Send again').click();
  await page.getByText('A new code is on its way.').waitFor();
  await getField(page, 'Code').fill(server.inbox.listMessages(email)[1].subject);
  await expect(page.getByRole('heading', { name: 'Create your studio' })).toBeVisible();
});

test('the checklist counts completed steps and then goes away', async ({ openApp, owner }) => {
  await owner.applyWrites([buildClassTemplate(), buildMember()]);
  const page = await openApp(owner);
  await expect(page.getByText('2 of 3 done')).toBeVisible();

  await getButton(page, 'Put a session in the diary').click();
  await expect(getField(page, 'Title')).toHaveValue('Vinyasa 60');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Diary' })).toBeVisible();
  await expect(page.getByText('Get set up')).toBeHidden();
});

test('a signed-in user without a studio joins when invited', async ({ openApp, owner, server }) => {
  const user = await server.signIn();
  const page = await openApp(user);
  await getField(page, 'Studio name').waitFor();

  await owner.post('/team/invite', { email: user.account.email });
  await getButton(page, 'Join studio Flow Room').click();

  await expect(page.getByRole('heading', { name: 'Diary' })).toBeVisible();
  expect((await user.get('/me')).membership.studioId).toBe(owner.studioId);
});

test('a user without a studio whose token is revoked signs in again', async ({
  openApp,
  server,
}) => {
  const user = await server.signIn();
  await user.post('/auth/sign-out');
  const page = await openApp(user);

  await signInWithCode(page, server, user.account.email);

  await expect(page.getByRole('heading', { name: 'Create your studio' })).toBeVisible();
});

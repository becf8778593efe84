import { createEmail } from '../support/testServer';
import { chooseMethod, getChip, getToggle, openSession } from './checkInFixtures';
import { getDate, getSessionCards } from './diaryPage';
import { expect, getButton, getField, openTab, pickDateTime, test } from './fixtures';
import { openProfile } from './memberPages';
import { signInWithCode } from './signIn';

const MEMBER_NAME = 'Aisha Rahman';

test('a new owner runs a class and finds it in a second browser after a server restart', async ({
  openApp,
  server,
}) => {
  const email = createEmail();
  const page = await openApp();

  await test.step('sign in and create the studio', async () => {
    await signInWithCode(page, server, email);
    await getField(page, 'Studio name').fill('Flow Room');
    await getButton(page, 'Create studio').click();
  });

  await test.step('create a class template', async () => {
    await getButton(page, 'Create a template').click();
    await getField(page, 'Title').fill('Vinyasa 60');
    await pickDateTime(page, 'Start time', '19:00');
    await getField(page, 'Price').fill('8');
    await getButton(page, 'Save').click();
  });

  await test.step('schedule it from tomorrow', async () => {
    await openTab(page, 'Templates');
    await getButton(page, 'Schedule Vinyasa 60').click();
    await pickDateTime(page, 'First date', getDate(1));
    await getButton(page, 'Add 12 sessions').click();
  });

  await test.step('add a member as a regular', async () => {
    await openTab(page, 'Members');
    await getButton(page, 'Add member').click();
    await getField(page, 'First name').fill('Aisha');
    await getField(page, 'Last name').fill('Rahman');
    await page.getByRole('checkbox', { name: 'Vinyasa 60' }).click();
    await getButton(page, 'Save').click();
    await page.getByText('Member since').waitFor();
    await getButton(page, 'Back').click();
  });

  await test.step('check the member in as due', async () => {
    await openTab(page, 'Diary');
    await getButton(page, 'Next day').click();
    await openSession(page);
    await getToggle(page, MEMBER_NAME).click();
    await chooseMethod(page, MEMBER_NAME, 'Due');
    await expect
      .poll(() => server.db.selectFrom('payments').select('method').execute())
      .toEqual([{ method: 'due' }]);
  });

  await server.restartApi();

  await test.step('find everything in a second browser', async () => {
    const secondPage = await openApp();
    await signInWithCode(secondPage, server, email);
    await getButton(secondPage, 'Next day').click();
    await expect(getSessionCards(secondPage)).toHaveText(/Vinyasa 60.*1\/12/);

    await openSession(secondPage);
    await expect(getToggle(secondPage, MEMBER_NAME)).toBeChecked();
    await expect(getChip(secondPage, MEMBER_NAME)).toHaveText('Due £8');
    await getButton(secondPage, 'Back').click();

    await openTab(secondPage, 'Templates');
    await expect(getButton(secondPage, 'Extend Vinyasa 60')).toBeVisible();
    await openTab(secondPage, 'Studio');
    await expect(secondPage.getByText('Flow Room')).toBeVisible();
    await expect(await openProfile(secondPage, MEMBER_NAME)).toContainText('£8.00 due');
  });
});

import { listTablesContaining } from '../support/databaseDump';
import { expect, expectAccessible, getButton, getField, openTab, test } from './fixtures';
import { confirmDialog, getRow, listStudioStorageKeys, openStudioRow } from './settingsPage';
import { signInWithCode } from './signIn';

async function renameStudio(page, name) {
  await openTab(page, 'Studio');
  await page.getByRole('button', { name: 'Studio details' }).click();
  await getField(page, 'Studio name').fill(name);
  await expectAccessible(page);
  await getButton(page, 'Save').click();
}

test('the appearance, reminders and plan survive a restart', async ({ openApp, owner }) => {
  const page = await openApp(owner);
  await openTab(page, 'Studio');
  await page.getByRole('switch', { name: 'Class reminders' }).click();
  await openTab(page, '1 hour');
  await openTab(page, 'Dark');
  await page.getByRole('radio', { name: 'Orchid' }).click();
  await expectAccessible(page);
  await getRow(page, 'Plan').click();
  await getButton(page, 'Choose Yearly supporter').click();
  await expectAccessible(page);

  await page.reload();
  await openTab(page, 'Studio');
  await expect(page.getByRole('tab', { selected: true })).toHaveText(['1 hour', 'Dark', 'Studio']);
  await expect(page.getByRole('radio', { name: 'Orchid' })).toBeChecked();
  await getRow(page, 'Plan').click();
  await expect(page.getByTestId('current-plan')).toContainText('Yearly supporter');
});

test('the Studio tab gives the version and says what is stored', async ({ openApp, owner }) => {
  const page = await openApp(owner);
  await openTab(page, 'Studio');
  await expect(page.getByText(/^Stamproll \d+\.\d+\.\d+$/)).toBeVisible();

  await getRow(page, 'What is stored and where').click();
  await expect(page.getByRole('heading', { name: 'On this phone' })).toBeVisible();
  await expectAccessible(page);
});

test('signing out warns of an unsent change, which the next sign-in sends', async ({
  openApp,
  owner,
  server,
}) => {
  const page = await openApp(owner);
  await openTab(page, 'Studio');
  await server.stopApi();
  await renameStudio(page, 'Flow Loft');

  await getRow(page, 'Sign out').click();
  await expect(page.getByText('1 change hasn’t been sent')).toBeVisible();
  await confirmDialog(page, 'Sign out anyway');
  await getField(page, 'E-mail').waitFor();
  await server.startApi();
  await signInWithCode(page, server, owner.account.email);

  await expect
    .poll(async () => (await owner.fetchSnapshot()).list('studios'))
    .toMatchObject([{ name: 'Flow Loft' }]);
});

test('signing out on all devices revokes the other tokens', async ({ openApp, owner, server }) => {
  const page = await openApp(await server.signIn(owner.account.email));
  await openStudioRow(page, 'Sign out on all devices');
  await confirmDialog(page, 'Sign out on all devices');

  await expect(getField(page, 'E-mail')).toBeVisible();
  await expect(owner.get('/me')).rejects.toMatchObject({ status: 401 });
});

test('the owner exports, deletes the studio and closes the account', async ({
  openApp,
  owner,
  server,
}) => {
  const page = await openApp(owner);
  await openStudioRow(page, 'Close my account');
  await confirmDialog(page, 'Continue to delete');
  const downloadStarted = page.waitForEvent('download');
  await getButton(page, 'Export everything').click();
  expect((await downloadStarted).suggestedFilename()).toMatch(/^flow-room-studio-.*\.json$/);
  await expectAccessible(page);

  await getButton(page, 'Continue to delete').click();
  const deleteButton = getButton(page, 'Delete studio and all its data');
  await expect(deleteButton).toBeDisabled();
  await getField(page, 'Name').fill('flow room');
  await deleteButton.click();
  await page.getByRole('heading', { name: 'Create your studio' }).waitFor();
  await expect.poll(() => listStudioStorageKeys(page)).toEqual([]);

  await getButton(page, 'Close my account').click();
  await confirmDialog(page, 'Close my account');
  await expect(page.getByText('Your account is closed.')).toBeVisible();
  const { userId, email } = owner.account;
  await expect
    .poll(() => listTablesContaining(server.db, owner.studioId, userId, email))
    .toEqual([]);
});

import { buildClassTemplate, buildMember, buildSession } from '../../dev/writeBuilders';
import { createEmail } from '../support/testServer';
import { expect, expectAccessible, getButton, getField, openTab, test } from './fixtures';
import { confirmDialog, getRow, listStudioStorageKeys, openStudioRow } from './settingsPage';
import { signInWithCode } from './signIn';

const OWNER_ACTION =
  /\b(insights|delete|templates?|archive|merge|sell|settle|import|export|team|online booking|(add|edit) session)\b/i;

async function expectNoOwnerAction(page) {
  for (const role of ['button', 'tab']) {
    await expect(page.getByRole(role, { name: OWNER_ACTION })).toHaveCount(0);
  }
}

test('acceptance: an invited assistant sees no Insights or Delete until they are removed', async ({
  openApp,
  owner,
  server,
}) => {
  const templateId = await owner.applyWrite(buildClassTemplate());
  await owner.applyWrites([
    buildSession(server.getNow(), { templateId }),
    buildMember({ assignedTemplateIds: [templateId] }),
  ]);
  const ownerPage = await openApp(owner);
  const page = await openApp();

  await test.step('the owner sends the invitation', async () => {
    await openStudioRow(ownerPage, 'Team');
    await getButton(ownerPage, 'Invite an assistant').click();
    await getField(ownerPage, 'E-mail').fill(createEmail('sam'));
    await getField(ownerPage, 'Name (optional)').fill('Sam Reed');
    await expectAccessible(ownerPage);
    await getButton(ownerPage, 'Send invitation').click();
    await expect(getRow(ownerPage, 'Sam Reed')).toContainText('Invited');
  });

  await test.step('the assistant follows the mail', async () => {
    const mail = server.inbox.messages.at(-1);
    expect(mail.text).toContain(`${owner.account.email} has invited you`);
    await signInWithCode(page, server, /Enter (\S+) and tap/.exec(mail.text)[1]);
    await expect(getRow(ownerPage, 'Sam Reed')).toContainText('Assistant');
    await expectAccessible(ownerPage);
  });

  await test.step('the assistant checks a member in', async () => {
    await getButton(page, 'Check in').waitFor();
    await expectNoOwnerAction(page);
    await getButton(page, 'Check in').click();
    await page.getByRole('checkbox', { name: 'Aisha Rahman' }).click();
    await expect
      .poll(async () => (await owner.fetchSnapshot()).list('attendances'))
      .toMatchObject([{ attended: true }]);
    await expect(getButton(page, 'More actions')).toHaveCount(0);
    await page.getByRole('button', { name: 'Payment for Aisha Rahman' }).click();
    await page.getByRole('dialog').waitFor();
    await expectNoOwnerAction(page);
    await confirmDialog(page, 'Close');
    await getButton(page, 'Back').click();
  });

  await test.step('the other screens have no owner action', async () => {
    await openTab(page, 'Members');
    await page.getByRole('button', { name: 'Aisha Rahman' }).click();
    await page.getByText('Member since').waitFor();
    await expectNoOwnerAction(page);
    await expect(getButton(page, 'More actions')).toHaveCount(0);
    await getButton(page, 'Back').click();
    await openTab(page, 'Studio');
    await getRow(page, 'Leave this studio').waitFor();
    await expectNoOwnerAction(page);
  });

  await test.step('removal drops the copy on the phone', async () => {
    expect(await listStudioStorageKeys(page)).not.toEqual([]);
    await getRow(ownerPage, 'Sam Reed').click();
    await getRow(ownerPage, 'Remove from team').click();
    await getButton(
      ownerPage.getByRole('dialog', { name: 'Remove Sam Reed?' }),
      'Remove from team',
    ).click();
    await expect(ownerPage.getByText('Sam Reed is no longer on the team.')).toBeVisible();

    await page.reload();
    await getButton(page, 'Continue').click();
    await expect(page.getByRole('heading', { name: 'Create your studio' })).toBeVisible();
    await expect.poll(() => listStudioStorageKeys(page)).toEqual([]);
  });
});

test('the owner sends an invitation again and withdraws it', async ({ openApp, owner, server }) => {
  const { email } = await owner.post('/team/invite', { email: createEmail() });
  const page = await openApp(owner);
  await openStudioRow(page, 'Team');

  await getRow(page, email).click();
  await getRow(page, 'Send again').click();
  await expect.poll(() => server.inbox.listMessages(email)).toHaveLength(2);

  await getRow(page, email).click();
  await getRow(page, 'Withdraw invitation').click();
  await getButton(
    page.getByRole('dialog', { name: 'Withdraw the' }),
    'Withdraw invitation',
  ).click();
  await expect(page.getByText('Someone covering a class?')).toBeVisible();
  expect((await server.signIn(email)).account.membership).toBeNull();
});

test('the user hides a snackbar before it times out', async ({ openApp, owner }) => {
  const { email } = await owner.post('/team/invite', { email: createEmail() });
  const page = await openApp(owner);
  await openStudioRow(page, 'Team');
  await getRow(page, email).click();
  await getRow(page, 'Send again').click();

  await getButton(page, 'Hide notice').click();

  await expect(page.getByText('Invitation sent')).toBeHidden({ timeout: 1000 });
});

test('the owner names an assistant', async ({ openApp, owner, server }) => {
  const { account } = await server.createAssistant(owner);
  const page = await openApp(owner);
  await openStudioRow(page, 'Team');

  await getRow(page, account.email).click();
  await getRow(page, 'Change name').click();
  await getField(page, 'Name (optional)').fill('Sam Reed');
  await getButton(page, 'Save').click();

  await expect(getRow(page, 'Sam Reed')).toContainText(account.email);
});

test('an assistant leaves and starts their own studio', async ({ openApp, owner, server }) => {
  const page = await openApp(await server.createAssistant(owner));
  await openStudioRow(page, 'Leave this studio');
  await confirmDialog(page, 'Leave this studio');

  await getField(page, 'Studio name').fill('Barre None');
  await getButton(page, 'Create studio').click();

  await expect(page.getByRole('tab', { name: 'Insights' })).toBeVisible();
});

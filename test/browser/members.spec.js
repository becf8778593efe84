import * as writes from '../../dev/writeBuilders';
import { buildPastClass } from '../support/classHistory';
import { expect, expectAccessible, getButton, getField, openTab, test } from './fixtures';
import { fetchMembers, getMemberRows, openProfile, selectMenuItem } from './memberPages';

test('the owner adds the first member from the empty list', async ({ openApp, owner }) => {
  const templateId = await owner.applyWrite(writes.buildClassTemplate());
  const page = await openApp(owner);
  await openTab(page, 'Members');
  await expect(getButton(page, 'Import members')).toBeVisible();
  await getButton(page, 'Add member').click();

  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Enter a first name');
  await expectAccessible(page);
  await getField(page, 'First name').fill('Chloé');
  await page.getByRole('checkbox', { name: 'Vinyasa 60' }).click();
  await getButton(page, 'Save').dblclick();

  await expect(page.getByText('No payments yet')).toBeVisible();
  await expect
    .poll(() => fetchMembers(owner))
    .toMatchObject([{ firstName: 'Chloé', lastName: null, assignedTemplateIds: [templateId] }]);
});

test('search and filters narrow the list', async ({ openApp, owner }) => {
  const aishaId = await owner.applyWrite(writes.buildMember());
  const chloeId = await owner.applyWrite(
    writes.buildMember({ firstName: 'Chloé', lastName: 'Martin' }),
  );
  await owner.applyWrites([
    ...buildPastClass(aishaId, { daysAgo: 30, method: 'due' }),
    writes.buildLegacyCard(chloeId, { remaining: 2 }),
  ]);
  const page = await openApp(owner);
  await openTab(page, 'Members');

  await page.getByRole('radio', { name: 'Low on stamps' }).click();
  await expect(getMemberRows(page)).toHaveText([/Chloé Martin.*2 stamps left/]);
  await page.getByRole('radio', { name: 'Owing' }).click();
  await expect(getMemberRows(page)).toHaveText([/Aisha Rahman.*£8\.00 due/]);
  await expect(page.getByText('£8.00 owed in total')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('searchbox').fill('CHLOE');
  await getButton(page, 'Search all members').click();
  await expect(getMemberRows(page)).toHaveText([/Chloé Martin/]);
});

test('adding a member points out a likely duplicate', async ({ openApp, owner }) => {
  await owner.applyWrite(writes.buildMember({ phone: '07700 900123' }));
  const page = await openApp(owner);
  await openTab(page, 'Members');
  await getButton(page, 'Add member').click();

  await getField(page, 'Phone').fill('+44 7700 900123');
  await getButton(page, 'View Aisha Rahman').click();

  await expect(page.getByRole('heading', { name: 'Aisha Rahman' })).toBeVisible();
});

test("an edit keeps another phone's change to a different field", async ({ openApp, owner }) => {
  const templateId = await owner.applyWrite(writes.buildClassTemplate());
  const memberId = await owner.applyWrite(
    writes.buildMember({ assignedTemplateIds: [templateId] }),
  );
  const page = await openApp(owner);
  await openProfile(page);
  await getButton(page, 'Edit member').click();
  await getField(page, 'Phone').fill('07700 900123');

  const otherChanges = { notes: 'Left knee', assignedTemplateIds: [] };
  await owner.applyWrite(writes.buildWrite('members.update', memberId, otherChanges));
  await getButton(page, 'Save').click();

  await expect
    .poll(() => fetchMembers(owner))
    .toMatchObject([{ phone: '07700 900123', ...otherChanges }]);
});

test("an assistant reads a profile's history and sees no owner's action", async ({
  openApp,
  owner,
  server,
}) => {
  const memberId = await owner.applyWrite(writes.buildMember());
  await owner.applyWrites([
    ...buildPastClass(memberId, { daysAgo: 3, method: 'due' }),
    writes.buildSettlement(memberId, 300),
  ]);
  const page = await openApp(await server.createAssistant(owner));

  const profile = await openProfile(page);

  await expect(profile.getByText('Dues settled')).toBeVisible();
  await expect(profile.getByText('£5.00 due')).toBeVisible();
  await expect(
    page.getByRole('button', { name: /Edit member|More actions|Sell|settle/i }),
  ).toHaveCount(0);
});

test('an assistant writes a note offline', async ({ openApp, owner, server }) => {
  await owner.applyWrite(writes.buildMember());
  const page = await openApp(await server.createAssistant(owner));
  const profile = await openProfile(page);
  await page.context().setOffline(true);

  await openTab(page, 'Notes');
  await getButton(page, 'Add a note').click();
  await getField(page, 'Notes').fill('Left knee');
  await getButton(page, 'Save').click();

  await expect(profile.getByText('Left knee')).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(() => fetchMembers(owner)).toMatchObject([{ notes: 'Left knee' }]);
});

test('deleting a member with payments suggests archiving, which can be reversed', async ({
  openApp,
  owner,
}) => {
  await owner.applyWrite(writes.buildCardSale(await owner.applyWrite(writes.buildMember())));
  const page = await openApp(owner);
  await openProfile(page);

  await selectMenuItem(page, 'Delete member');
  await expect(page.getByText('£70.00 of past revenue')).toBeVisible();
  await getButton(page, 'Archive instead').click();
  await expect.poll(() => fetchMembers(owner)).toMatchObject([{ archived: true }]);

  await getButton(page, 'Restore').click();
  await expect.poll(() => fetchMembers(owner)).toMatchObject([{ archived: false }]);
});

test('a member is deleted after their name is typed', async ({ openApp, owner }) => {
  await owner.applyWrite(writes.buildCardSale(await owner.applyWrite(writes.buildMember())));
  const page = await openApp(owner);
  await openProfile(page);
  await selectMenuItem(page, 'Delete member');
  await getButton(page, 'Delete anyway').click();
  await expect(getButton(page, 'Delete permanently')).toBeDisabled();

  await getField(page, 'Name').fill('aisha rahman');
  await expectAccessible(page);
  await getButton(page, 'Delete permanently').click();

  await expect(page.getByText('No members yet')).toBeVisible();
  expect(await fetchMembers(owner)).toEqual([]);
});

test('a merge shows the shared class first and ends on the kept profile', async ({
  openApp,
  owner,
}) => {
  const keptId = await owner.applyWrite(writes.buildMember());
  const walkInId = await owner.applyWrite(writes.buildMember({ lastName: null }));
  const [session, cashCheckIn] = buildPastClass(walkInId, { daysAgo: 2, method: 'cash' });
  await owner.applyWrites([
    session,
    cashCheckIn,
    writes.buildCardSale(keptId, { stampSessionId: session.docId }),
  ]);
  const page = await openApp(owner);
  const profile = await openProfile(page, 'No stamps');

  await selectMenuItem(page, 'Merge with another member');
  await page.getByRole('button', { name: 'Likely match' }).click();
  await page.getByRole('radio', { name: 'Aisha Rahman' }).click();
  await expect(page.getByText('The extra stamp goes back on its card.')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Merge').click();

  await expect(page.getByRole('heading', { name: 'Aisha Rahman' })).toBeVisible();
  await expect(profile.getByRole('button', { name: /Vinyasa 60.*Cash £8/ })).toBeVisible();
  expect(await fetchMembers(owner)).toMatchObject([{ id: keptId }]);
});

import { readFile } from 'node:fs/promises';
import * as writes from '../../dev/writeBuilders';
import { buildPastClass, getDaysAgo } from '../support/classHistory';
import { expect, expectAccessible, getButton, getField, openTab, test } from './fixtures';
import { fetchMembers, getMemberRows, openProfile } from './memberPages';

let memberId;

test.beforeEach(async ({ owner }) => {
  memberId = await owner.applyWrite(writes.buildMember());
  await owner.applyWrites([
    ...buildPastClass(memberId, { daysAgo: 90, method: 'due', title: 'Mat Pilates' }),
    ...buildPastClass(memberId, { daysAgo: 2, method: 'due' }),
  ]);
});

test('a part payment taken offline covers the oldest class first', async ({ openApp, owner }) => {
  const page = await openApp(owner);
  const profile = await openProfile(page);
  await expectAccessible(page);
  await page.context().setOffline(true);

  await getButton(page, 'Settle £16.00 due').click();
  await getField(page, 'Amount received').fill('10');
  await expect(page.getByRole('dialog')).toHaveText(
    /Mat Pilates.*Covered.*Vinyasa 60.*£6\.00 left/,
  );
  await expectAccessible(page);
  await getButton(page, 'Paid in cash').click();

  await expect(profile.getByRole('button', { name: /Dues settled.*Cash £10/ })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getMemberRows(page)).toHaveText([/£6\.00 due/]);
  await page.context().setOffline(false);
  await expect.poll(() => fetchMembers(owner)).toMatchObject([{ dueBalance: 600 }]);
});

test('a double tap records one settlement', async ({ openApp, owner }) => {
  const page = await openApp(owner);
  await openProfile(page);
  await getButton(page, 'Settle £16.00 due').click();
  await getField(page, 'Amount received').fill('5');

  // Both clicks arrive before the sheet can close.
  await getButton(page, 'Paid by card').evaluate((button) => [button.click(), button.click()]);

  await expect(getButton(page, 'Settle £11.00 due')).toBeVisible();
  await expect.poll(() => fetchMembers(owner)).toMatchObject([{ dueBalance: 1100 }]);
});

test('the form refuses more than is owed', async ({ openApp, owner }) => {
  const page = await openApp(owner);
  await openProfile(page);
  await getButton(page, 'Settle £16.00 due').click();

  await getField(page, 'Amount received').fill('16,01');
  await getButton(page, 'Paid by card').click();

  await expect(page.getByRole('alert')).toHaveText('That is more than is owed.');
});

test('the reminder lists what is owed', async ({ openApp, owner }) => {
  const page = await openApp(owner);
  await openProfile(page);
  await getButton(page, 'Settle £16.00 due').click();

  const download = page.waitForEvent('download');
  await getButton(page, 'Send a reminder').click();

  expect(await readFile(await (await download).path(), 'utf8')).toMatch(
    /^Hi Aisha, .*£16\.00.*• Mat Pilates, .*£8\.00\n• Vinyasa 60, .*£8\.00.*Flow Room$/s,
  );
});

test('the owner voids a settlement that is older than the cache', async ({ openApp, owner }) => {
  await owner.applyWrite({ ...writes.buildSettlement(memberId, 800), at: getDaysAgo(60) });
  const page = await openApp(owner);
  const profile = await openProfile(page);

  await profile.getByRole('button', { name: 'Dues settled' }).click();
  await getButton(page, 'Void settlement').click();
  await page.context().setOffline(true);
  await getButton(page, 'Void').click();

  await expect(profile.getByRole('button', { name: /Mat Pilates.*Due £8/ })).toBeVisible();
  await expect(profile.getByText('Dues settled')).toBeHidden();
  await page.context().setOffline(false);
  await expect.poll(() => fetchMembers(owner)).toMatchObject([{ dueBalance: 1600 }]);
});

test('a debt settled twice shows as credit', async ({ openApp, owner }) => {
  await owner.applyWrites([
    writes.buildSettlement(memberId, 1600),
    writes.buildSettlement(memberId, 1600),
  ]);
  const profile = await openProfile(await openApp(owner));
  await expect(profile.getByText('£16.00 credit')).toBeVisible();
});

test('older attendance loads a page at a time', async ({ openApp, owner }) => {
  const pastClasses = Array.from({ length: 23 }, (_, index) =>
    buildPastClass(memberId, { daysAgo: 20 + index, method: 'cash' }),
  );
  await owner.applyWrites(pastClasses.flat());
  const page = await openApp(owner);
  const rows = (await openProfile(page)).getByRole('button', { name: /Vinyasa 60|Mat Pilates/ });

  await openTab(page, 'Attendance');
  await expect(rows).toHaveCount(20);
  await getButton(page, 'Show more').click();

  await expect(rows).toHaveCount(25);
  await expect(getButton(page, 'Show more')).toBeHidden();
});

test('a failed history request keeps the cached entries and offers Retry', async ({
  openApp,
  owner,
}) => {
  await owner.applyWrites(
    buildPastClass(memberId, { daysAgo: 40, method: 'cash', title: 'Barre' }),
  );
  const page = await openApp(owner);
  await page.route('**/members/*/payments*', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal' } }),
  );
  const profile = await openProfile(page);
  await expect(getButton(profile, 'Retry')).toBeVisible();
  await expect(profile.getByText('Vinyasa 60')).toBeVisible();

  await page.unrouteAll();
  await getButton(profile, 'Retry').click();

  await expect(profile.getByText('Barre')).toBeVisible();
});

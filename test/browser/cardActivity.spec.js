import range from 'lodash/range';
import * as writes from '../../dev/writeBuilders';
import { buildAdjustment } from '../support/cardStudio';
import {
  addLiveSession,
  expectBalance,
  expectEvents,
  expectSynced,
  getInstantInDays,
  goBack,
  openCard,
  openProfile,
  openRoster,
} from './cardPages';
import { expect, expectAccessible, getButton, getField, openTab, test } from './fixtures';

let memberId;
test.beforeEach(async ({ owner }) => {
  memberId = await owner.applyWrite(writes.buildMember());
});

test('acceptance: checking in with a stamp leaves 9 and lists one use', async ({
  openApp,
  owner,
}) => {
  await owner.applyWrite(writes.buildCardSale(memberId));
  await addLiveSession(owner, memberId);
  const page = await openApp(owner);
  await openRoster(page);

  await getButton(page, 'Use stamp: Aisha Rahman').click();

  await expect(page.getByRole('checkbox', { name: 'Aisha Rahman, 9 stamps' })).toBeChecked();
  await goBack(page);
  await openCard(page);
  await expectEvents(page, [/^UsedVinyasa 60.*You−19 left$/, /^PurchasedCash £70.*\+1010 left$/]);
  await expectBalance(page, 9);
  await expectAccessible(page);
  await expectSynced(owner, 'stampCards').toMatchObject([{ remaining: 9, eventCount: 2 }]);
});

test('acceptance: un-attending returns the balance to 10 and lists a refund', async ({
  openApp,
  owner,
}) => {
  await owner.applyWrite(writes.buildCardSale(memberId));
  await owner.applyWrite(
    writes.buildPaidCheckIn(await addLiveSession(owner, memberId), memberId, 'stamp'),
  );
  const page = await openApp(owner);
  await openRoster(page);

  await page.getByRole('checkbox', { name: 'Aisha Rahman' }).click();

  await goBack(page);
  await openCard(page);
  await expectEvents(page, [/^RefundedVinyasa 60.*\+110 left$/, /^Used/, /^Purchased/]);
  await expectBalance(page, 10);
  await expectSynced(owner, 'stampCards').toMatchObject([{ remaining: 10, eventCount: 3 }]);
});

test('acceptance: a legacy card keeps its balance of 7 and its old events', async ({
  openApp,
  owner,
  server,
}) => {
  test.slow(true, 'Loads the app four times.');
  // These events add up to 9, not 7.
  const events = [
    { type: 'purchase', delta: 10, at: getInstantInDays(-400) },
    { type: 'use', delta: -1, at: getInstantInDays(-390) },
  ];
  async function expectLegacyCard(page) {
    await openCard(page, 'Paper card');
    await expectEvents(page, [
      /^Opening balance.*7 left$/,
      /^Used.*Not counted$/,
      /^Purchased.*Not counted$/,
    ]);
    await expectBalance(page, 7);
  }
  const page = await openApp(owner);
  await openTab(page, 'Members');

  await test.step('after a sync', async () => {
    await owner.applyWrite(writes.buildLegacyCard(memberId, { total: 10, remaining: 7, events }));
    await page.reload();
    await expectLegacyCard(page);
  });
  await test.step('after a fresh snapshot', async () => expectLegacyCard(await openApp(owner)));
  await test.step('after a server restart', async () => {
    await server.restartApi();
    await expectLegacyCard(await openApp(owner));
  });
});

test('an adjustment needs a reason and is listed before it is sent', async ({ openApp, owner }) => {
  await owner.applyWrite({ ...writes.buildCardSale(memberId), at: getInstantInDays(-30) });
  const page = await openApp(owner);
  await openTab(page, 'Members');
  await page.context().setOffline(true);
  await openCard(page);

  await getButton(page, 'Adjust stamps').click();
  await page.getByRole('radio', { name: 'Take off' }).click();
  await getField(page, 'Stamps').fill('11');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText([
    /that many stamps/,
    /Give a reason/,
  ]);
  await expectAccessible(page);
  await getField(page, 'Stamps').fill('3');
  await getField(page, 'Reason').fill('Used on paper');
  await getButton(page, 'Save').dblclick();

  await expectEvents(page, [/^Adjusted“Used on paper”.*−37 left$/s]);
  await expect(page.getByText('Older entries will load').last()).toBeVisible();
  await page.context().setOffline(false);
  await expectEvents(page, [/^Adjusted/, /^Purchased/]);
  await expectSynced(owner, 'stampCards').toMatchObject([{ remaining: 7 }]);
});

test('the member list says that a card has expired', async ({ openApp, owner }) => {
  await owner.applyWrite(writes.buildLegacyCard(memberId, { expiresAt: getInstantInDays(-3) }));
  const page = await openApp(owner);

  await openTab(page, 'Members');

  await expect(page.getByTestId('member-row')).toContainText('Card expired');
});

test('a used-up card opens from the profile in one tap', async ({ openApp, owner }) => {
  const cardId = await owner.applyWrite(writes.buildCardSale(memberId));
  await owner.applyWrite(buildAdjustment(cardId, -10));
  const page = await openApp(owner);
  await openProfile(page);

  await page.getByRole('button', { name: '10-class card is used up' }).click();

  await expectEvents(page, [/^Adjusted/, /^Purchased/]);
});

test('extending an expired card makes it usable again', async ({ openApp, owner }) => {
  await owner.applyWrite({
    ...writes.buildCardSale(memberId, { validDays: 30 }),
    at: getInstantInDays(-100),
  });
  const page = await openApp(owner);
  await openProfile(page);
  await page.getByRole('button', { name: '10-class card expired with 10 stamps left' }).click();

  await getButton(page, 'Extend').click();
  await page.getByRole('radio', { name: '+4 weeks' }).click();
  await expectAccessible(page);
  await getButton(page, 'Save').click();

  await expectEvents(page, [/^Expiry changedValid through/, /^Purchased/]);
  await expect(page.getByTestId('card-face').last()).toContainText('In use');
});

test('an assistant pages through an uncached card and has no corrections', async ({
  openApp,
  owner,
  server,
}) => {
  const oldSale = writes.buildCardSale(memberId, { validDays: 30 });
  const oldWrites = [oldSale, ...range(24).map(() => buildAdjustment(oldSale.docId, 1))];
  await owner.applyWrites(oldWrites.map((write) => ({ ...write, at: getInstantInDays(-100) })));
  await owner.applyWrite(writes.buildCardSale(memberId));
  const page = await openApp(await server.createAssistant(owner));
  await openProfile(page);
  await getButton(page, 'Finished cards').click();
  await expect(getButton(page, 'Add an existing card')).toHaveCount(0);

  await page.getByRole('button', { name: 'Expired' }).click();
  await expect(page.getByTestId('card-event')).toHaveCount(20);
  await getButton(page, 'Show more').click();

  await expect(page.getByTestId('card-event')).toHaveCount(25);
  await expect(page.getByRole('button', { name: /Adjust|Extend|Void/ })).toHaveCount(0);
});

import * as writes from '../../dev/writeBuilders';
import { buildAdjustment } from '../support/cardStudio';
import {
  addLiveSession,
  expectBalance,
  expectEvents,
  expectSynced,
  getInstantInDays,
  openCard,
  openProfile,
  openRoster,
} from './cardPages';
import { createClass, getChip, getToggle } from './checkInFixtures';
import { expect, expectAccessible, getButton, getField, test } from './fixtures';

let memberId;
test.beforeEach(async ({ owner }) => {
  memberId = await owner.applyWrite(writes.buildMember());
});

test('a double tap sells one card of the chosen template at a changed price', async ({
  openApp,
  owner,
}) => {
  await owner.applyWrite(writes.buildCardTemplate());
  await owner.applyWrite(
    writes.buildCardTemplate({ name: 'Short course', stamps: 5, price: 4000 }),
  );
  const page = await openApp(owner);
  await openProfile(page);

  await getButton(page, 'Sell stamp card').click();
  await getButton(page, 'Stamp card: 10-class card').click();
  await page.getByRole('radio', { name: 'Short course' }).click();
  await expect(getField(page, 'Price')).toHaveValue('40.00');
  await getField(page, 'Price').fill('37,50');
  await getButton(page, 'Card').dblclick();

  await expectBalance(page, 5);
  await expectSynced(owner, 'payments').toMatchObject([
    { kind: 'cardSale', method: 'card', amount: 3750, title: 'Short course' },
  ]);
});

test('three taps offline sell the same card again and stamp this class and an unpaid one', async ({
  openApp,
  owner,
}) => {
  const oldSale = writes.buildCardSale(memberId, { payment: { method: 'card', amount: 6000 } });
  const oldSession = writes.buildSession(getInstantInDays(-40));
  const oldWrites = [
    oldSale,
    buildAdjustment(oldSale.docId, -10),
    oldSession,
    writes.buildPaidCheckIn(oldSession.docId, memberId, 'due'),
  ];
  await owner.applyWrites(oldWrites.map((write) => ({ ...write, at: getInstantInDays(-40) })));
  await addLiveSession(owner, memberId);
  const page = await openApp(owner);
  await openRoster(page);
  await page.context().setOffline(true);

  await getButton(page, 'Sell card: Aisha Rahman').click();
  await page.getByRole('checkbox', { name: 'Put 1 unpaid class on this card' }).click();
  await expectAccessible(page);
  await getButton(page, 'Cash').click();

  await expect(page.getByRole('checkbox', { name: 'Aisha Rahman, 8 stamps' })).toBeChecked();
  await page.context().setOffline(false);
  await expectSynced(owner, 'stampCards').toMatchObject([{ price: 6000, remaining: 8 }]);
  await expectSynced(owner, 'members').toMatchObject([{ dueBalance: 0 }]);
});

test('a sale at the door keeps cash already taken for the class', async ({ openApp, owner }) => {
  await owner.applyWrite(writes.buildCardTemplate());
  await owner.applyWrite(
    writes.buildPaidCheckIn(await addLiveSession(owner, memberId), memberId, 'cash'),
  );
  const page = await openApp(owner);
  await openRoster(page);

  await page.getByRole('button', { name: 'Payment for Aisha Rahman' }).click();
  await getButton(page, 'Sell a card').click();
  await expect(page.getByRole('checkbox', { name: 'In place of Cash £8' })).not.toBeChecked();
  await getButton(page, 'Card').click();

  await expectSynced(owner, 'stampCards').toMatchObject([{ remaining: 10 }]);
  await expect(getButton(page, 'Payment for Aisha Rahman: Cash £8')).toBeVisible();
});

test('Undo after a sale at the door voids the card and restores the due', async ({
  openApp,
  owner,
}) => {
  await owner.applyWrite(writes.buildCardTemplate());
  await owner.applyWrite(
    writes.buildPaidCheckIn(await addLiveSession(owner, memberId), memberId, 'due'),
  );
  const page = await openApp(owner);
  await openRoster(page);
  await page.getByRole('button', { name: 'Payment for Aisha Rahman' }).click();
  await getButton(page, 'Sell a card').click();
  await page.getByRole('checkbox', { name: 'Stamp this class', checked: true }).waitFor();
  await getButton(page, 'Cash').click();

  await getButton(page, 'Undo').click();

  await expect(getButton(page, 'Payment for Aisha Rahman: Due £8')).toBeVisible();
  await expectSynced(owner, 'stampCards').toMatchObject([{ voidedAt: expect.any(String) }]);
  await expectSynced(owner, 'payments').toMatchObject([
    { kind: 'class', method: 'due', amount: 800 },
  ]);
});

test('Undo after the next check-in leaves a sale at the door alone', async ({ openApp, owner }) => {
  await owner.applyWrite(writes.buildCardTemplate());
  await createClass(owner, ['Ben Okafor', 'Elif Kaya']);
  const page = await openApp(owner);
  await openRoster(page);
  await getChip(page, 'Ben Okafor').click();
  await getButton(page, 'Sell a card').click();
  await getButton(page, 'Cash').click();
  await getToggle(page, 'Elif Kaya').click();

  await getButton(page, 'Undo').last().click();

  await expect(getToggle(page, 'Elif Kaya')).not.toBeChecked();
  await expectSynced(owner, 'stampCards').toMatchObject([{ remaining: 9, voidedAt: null }]);
});

test('voiding an unused sale removes its payment and is listed', async ({ openApp, owner }) => {
  await owner.applyWrite(writes.buildCardSale(memberId));
  const page = await openApp(owner);
  await openCard(page);

  await getButton(page, 'Void sale').click();
  await expect(page.getByRole('dialog')).toContainText('Give back £70.00');
  await expectAccessible(page);
  await getButton(page.getByRole('dialog'), 'Void sale').click();

  await expectEvents(page, [/^Voided.*−100 left$/, /^Purchased/]);
  await expectSynced(owner, 'payments').toEqual([]);
});

test('adding an existing card keeps its balance and records no payment', async ({
  openApp,
  owner,
}) => {
  const page = await openApp(owner);
  await openProfile(page);

  await getButton(page, 'Add an existing card').click();
  await getField(page, 'Stamps left').fill('11');
  await getButton(page, 'Add card').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a number from 0 up to the card’s total.');
  await getField(page, 'Stamps left').fill('7');
  await expectAccessible(page);
  await getButton(page, 'Add card').click();

  await expect(page.getByRole('button', { name: 'Paper card, 7 stamps left' })).toContainText(
    'Legacy',
  );
  await expectSynced(owner, 'stampCards').toMatchObject([{ legacy: true, remaining: 7 }]);
  await expectSynced(owner, 'payments').toEqual([]);
});

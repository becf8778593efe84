import * as writes from '../../dev/writeBuilders';
import { buildAdjustment } from '../support/cardStudio';
import { expectBalance, expectSynced, getInstantInDays } from './cardPages';
import { expect, expectAccessible, getButton, getField, openTab, test } from './fixtures';

async function openCardTemplates(openApp, owner) {
  const page = await openApp(owner);
  await openTab(page, 'Templates');
  await openTab(page, 'Stamp cards');
  return page;
}

/** Sells Aisha a card that has 2 stamps left, and Ben one that expired long ago. */
async function sellTwoCards(owner) {
  const templateId = await owner.applyWrite(writes.buildCardTemplate({ validDays: 90 }));
  const aishaId = await owner.applyWrite(writes.buildMember());
  const benId = await owner.applyWrite(
    writes.buildMember({ firstName: 'Ben', lastName: 'Okafor' }),
  );
  await owner.applyWrite({
    ...writes.buildCardSale(benId, { templateId }),
    at: getInstantInDays(-200),
  });
  const cardId = await owner.applyWrite(writes.buildCardSale(aishaId, { templateId }));
  await owner.applyWrite(buildAdjustment(cardId, -8));
}

test('a new template is previewed with its price per class and saved', async ({
  openApp,
  owner,
}) => {
  const page = await openCardTemplates(openApp, owner);

  await getButton(page, 'Create a stamp card').click();
  await getField(page, 'Stamps').fill('101');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    /Enter a name/,
    /1 to 100 stamps/,
    /an amount/,
  ]);
  await getField(page, 'Name').fill('Term card');
  await getField(page, 'Stamps').fill('12');
  await getField(page, 'Price').fill('90');
  await getField(page, 'Valid for (days)').fill('100');
  await expect(page.getByTestId('card-face')).toContainText('£90.00 · £7.50 a class');
  await expectAccessible(page);
  await getButton(page, 'Save').click();

  await expect(page.getByTestId('card-template')).toContainText(
    '12 stamps · £7.50 a class · 100 days',
  );
  await expectSynced(owner, 'stampCardTemplates').toMatchObject([
    { name: 'Term card', stamps: 12, price: 9000, validDays: 100 },
  ]);
});

test('editing and deleting a template changes no sold card', async ({ openApp, owner }) => {
  await sellTwoCards(owner);
  const soldCards = (await owner.fetchSnapshot()).list('stampCards');
  const page = await openCardTemplates(openApp, owner);

  await page.getByRole('button', { name: /^10-class card/ }).click();
  await getField(page, 'Price').fill('80');
  await getField(page, 'Valid for (days)').fill('');
  await getButton(page, 'Save').click();
  await expectSynced(owner, 'stampCardTemplates').toMatchObject([{ price: 8000, validDays: null }]);
  await page.getByRole('button', { name: /^10-class card/ }).click();
  await getButton(page, 'Delete stamp card').click();
  await getButton(page, 'Delete').click();

  await expectSynced(owner, 'stampCardTemplates').toEqual([]);
  await expectSynced(owner, 'stampCards').toEqual(soldCards);
});

test('a template shows its figures and opens its holders', async ({ openApp, owner }) => {
  await sellTwoCards(owner);
  const page = await openCardTemplates(openApp, owner);
  await expect(page.getByTestId('card-template')).toContainText(
    '1 in use2 sold2 stamps outstanding',
  );
  await expectAccessible(page);

  await getButton(page, 'Holders of 10-class card').click();

  await expect(page.getByTestId('card-summary')).toHaveText([/Aisha Rahman2 left/]);
  await openTab(page, 'Finished');
  await expect(page.getByTestId('card-summary')).toHaveText([/Ben Okafor.*Expired/]);
  await expectAccessible(page);
});

test('the running-low list opens a card', async ({ openApp, owner }) => {
  await sellTwoCards(owner);
  const page = await openCardTemplates(openApp, owner);

  await page.getByRole('button', { name: 'Running low or expiring' }).click();

  await expect(page.getByTestId('card-summary')).toHaveText([/Aisha Rahman.*Running low/]);
  await expectAccessible(page);
  await page.getByTestId('card-summary').click();
  await expectBalance(page, 2);
});

test('the feed lists cached events followed by older ones', async ({ openApp, owner }) => {
  await sellTwoCards(owner);
  const page = await openCardTemplates(openApp, owner);

  await page.getByRole('button', { name: 'Card activity' }).click();

  await expect(page.getByTestId('feed-event')).toHaveText([
    /^Aisha RahmanAdjusted/,
    /^Aisha RahmanPurchased/,
    /^Ben OkaforPurchased/,
  ]);
  await expectAccessible(page);
});

test('extending all cards again after a lost response extends them once', async ({
  openApp,
  owner,
}) => {
  await sellTwoCards(owner);
  const page = await openCardTemplates(openApp, owner);
  await page.getByRole('button', { name: 'Extend all cards' }).click();
  await expect(page.getByRole('heading', { name: '1 card will be extended' })).toBeVisible();
  await expectAccessible(page);
  const dropResponse = (route) => route.fetch().then(() => route.abort());
  await page.route('**/cards/extension', dropResponse, { times: 1 });

  await getButton(page, 'Extend cards').click();
  await getButton(page, 'Retry').click();

  await expect(page.getByText('the cards were extended once')).toBeVisible();
  const events = (await owner.fetchSnapshot()).list('stampEvents');
  expect(events.filter((event) => event.correction === 'expiry')).toMatchObject([
    { note: 'Time off' },
  ]);
});

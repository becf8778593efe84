import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { addMilliseconds, DAY_MS } from '../../domain/time';
import {
  buildCardSale,
  buildMember,
  buildPaidCheckIn,
  buildSession,
} from '../../dev/writeBuilders';
import {
  chooseMethod,
  createClass,
  fetchRecords,
  getChip,
  getRow,
  getShortcut,
  getToggle,
  openSession,
  test,
} from './checkInFixtures';
import { expect, expectAccessible, getButton, getField } from './fixtures';

const BEN = 'Ben Okafor';
const DUE_TEXT_COLOR = 'rgb(168, 23, 43)';

async function fetchEventTypes(owner) {
  return sortBy(await fetchRecords(owner, 'stampEvents'), 'sequence').map(({ type }) => type);
}

function listRowBoxes(page) {
  return page
    .getByTestId('roster-row')
    .evaluateAll((rows) => rows.map((row) => row.getBoundingClientRect().toJSON()));
}

async function openProfile(page, name) {
  await getChip(page, name).click();
  await getButton(page, 'Open profile').click();
}

test('20 regulars with mixed usual methods are checked in and paid in 20 taps', async ({
  owner,
  openApp,
}) => {
  const names = range(20).map((index) => `Regular ${index + 10}`);
  const { sessionId, startsAt, memberIds } = await createClass(owner, names, { capacity: 20 });
  const lastWeekId = await owner.applyWrite(buildSession(addMilliseconds(startsAt, -7 * DAY_MS)));
  const usualMethods = memberIds.map((memberId, index) => [
    memberId,
    ['stamp', 'cash', 'card'][index % 3],
  ]);
  await owner.applyWrites(
    usualMethods.map(([memberId, method]) =>
      method === 'stamp' ? buildCardSale(memberId) : buildPaidCheckIn(lastWeekId, memberId, method),
    ),
  );
  const page = await openApp(owner);
  await getButton(page, 'Check in').click();

  for (const name of names) await getShortcut(page, name).click();

  await expect(page.getByText('20 of 20 in')).toBeVisible();
  await expect(page.getByText('£104 taken · £0 due')).toBeVisible();
  await expect
    .poll(async () => {
      const payments = (await owner.fetchSnapshot()).listBy('paymentsBySession', sessionId);
      return new Map(payments.map(({ memberId, method }) => [memberId, method]));
    })
    .toEqual(new Map(usualMethods));
});

test('acceptance: a due of £8 turns the chip red and shows on the profile', async ({
  owner,
  openApp,
}) => {
  await createClass(owner, [BEN]);
  const page = await openSession(await openApp(owner));
  await getToggle(page, BEN).click();
  await expect(getChip(page, BEN)).toHaveAccessibleName(/none$/);
  await expectAccessible(page);

  await chooseMethod(page, BEN, 'Due');

  await expect(getChip(page, BEN).getByText('Due £8')).toHaveCSS('color', DUE_TEXT_COLOR);
  await openProfile(page, BEN);
  await expect(page.getByText('£8.00 due')).toBeVisible();
});

test('a stamp check-in leaves 9 of 10 and one use event', async ({ owner, openApp }) => {
  const { memberIds } = await createClass(owner, [BEN]);
  await owner.applyWrite(buildCardSale(memberIds[0]));
  const page = await openSession(await openApp(owner));

  await getShortcut(page, BEN).click();

  await expect(getToggle(page, BEN)).toContainText('9 stamps left');
  await expect.poll(() => fetchEventTypes(owner)).toEqual(['purchase', 'use']);
});

test('un-attending returns the stamp and adds a refund event', async ({ owner, openApp }) => {
  const { sessionId, memberIds } = await createClass(owner, [BEN]);
  await owner.applyWrite(buildCardSale(memberIds[0], { stampSessionId: sessionId }));
  const page = await openSession(await openApp(owner));

  await getToggle(page, BEN).click();

  await expect(getToggle(page, BEN)).toContainText('10 stamps left');
  await expect.poll(() => fetchEventTypes(owner)).toEqual(['purchase', 'use', 'refund']);
});

test('a double tap on a name or a shortcut acts once', async ({ owner, openApp }) => {
  await createClass(owner, ['Aisha Rahman', BEN]);
  const page = await openSession(await openApp(owner));

  await getToggle(page, 'Aisha Rahman').dblclick({ delay: 40 });
  await getShortcut(page, BEN).dblclick({ delay: 40, position: { x: 8, y: 24 } });

  await expect(page.getByText('2 of 12 in')).toBeVisible();
  await expect(page.getByText('£8 taken')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('swiping a row runs its shortcut', async ({ owner, openApp }) => {
  await createClass(owner, [BEN]);
  const page = await openSession(await openApp(owner));
  const { x, y } = await getRow(page, BEN).boundingBox();

  await page.mouse.move(x + 70, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + 220, y + 30, { steps: 10 });
  await page.mouse.up();

  await expect(getChip(page, BEN)).toHaveText('Cash £8');
  await expect(getToggle(page, BEN)).toBeChecked();
});

test('no row moves on a tap at 360 points with long names', async ({ owner, openApp }) => {
  const longName = 'Alexandra Montgomery';
  const { sessionId } = await createClass(owner, [longName, 'Zoe Park']);
  const walkInId = await owner.applyWrite(buildMember());
  await owner.applyWrite(buildPaidCheckIn(sessionId, walkInId, 'free'));
  const page = await openSession(await openApp(owner, { viewport: { width: 360, height: 640 } }));
  await expect(page.getByRole('checkbox')).toHaveCount(3);
  const expectedBoxes = await listRowBoxes(page);

  await getShortcut(page, longName).click();
  await getToggle(page, 'Aisha Rahman').click();

  await expect(getToggle(page, 'Aisha Rahman')).not.toBeChecked();
  expect(await listRowBoxes(page)).toEqual(expectedBoxes);
});

test('Undo brings back cash that was given back, with its date and taker', async ({
  server,
  owner,
  openApp,
}) => {
  const { sessionId, memberIds } = await createClass(owner, [BEN]);
  const assistant = await server.createAssistant(owner);
  await assistant.applyWrite(buildPaidCheckIn(sessionId, memberIds[0], 'cash'));
  const [{ createdAt, createdBy }] = await fetchRecords(owner, 'payments');
  const page = await openSession(await openApp(owner));
  await getToggle(page, BEN).click();
  await getButton(
    page.getByRole('dialog', { name: 'Money given back?' }),
    'Yes, given back',
  ).click();
  await expect.poll(() => fetchRecords(owner, 'payments')).toEqual([]);

  await getButton(page, 'Undo').click();

  await expect(getToggle(page, BEN)).toBeChecked();
  await expect
    .poll(() => fetchRecords(owner, 'payments'))
    .toMatchObject([{ method: 'cash', amount: 800, createdAt, createdBy }]);
});

test('the payment sheet rejects a malformed amount and accepts a corrected one', async ({
  owner,
  openApp,
}) => {
  await createClass(owner, [BEN]);
  const page = await openSession(await openApp(owner));
  await getChip(page, BEN).click();
  await expect(getButton(page, 'Stamp No stamp card')).toBeDisabled();

  await getField(page, 'Amount').fill('eight');
  await getButton(page, 'Card').click();
  await expect(page.getByRole('alert')).toHaveText('Enter an amount such as 8 or 8.50.');
  await expectAccessible(page);

  await getField(page, 'Amount').fill('8,50');
  await getButton(page, 'Card').click();
  await expect(getChip(page, BEN)).toHaveText('Card £8.50');
});

test('a walk-in over capacity is checked in after a warning', async ({ owner, openApp }) => {
  const { sessionId, memberIds } = await createClass(owner, [BEN], { capacity: 1 });
  await owner.applyWrite(buildPaidCheckIn(sessionId, memberIds[0], 'cash'));
  const memberId = await owner.applyWrite(buildMember({ firstName: 'Chloé', lastName: 'Martin' }));
  const page = await openSession(await openApp(owner));

  await page.getByRole('searchbox').fill('CHLOE');
  await getToggle(page, 'Chloé Martin').click();
  await getButton(page, 'Check in anyway').click();

  await expect(page.getByText('2 of 1 in')).toBeVisible();
  await expectAccessible(page);
  await expect
    .poll(() => fetchRecords(owner, 'attendances'))
    .toContainEqual(expect.objectContaining({ memberId, source: 'walkin', attended: true }));
});

test('an unknown name becomes one attended member, whom Undo deletes', async ({
  owner,
  openApp,
}) => {
  await createClass(owner, []);
  const page = await openSession(await openApp(owner));

  await page.getByRole('searchbox').fill('Noor Haddad');
  await page.getByRole('button', { name: 'Add “Noor Haddad”' }).dblclick({ delay: 40 });
  await getButton(page, 'Back to roster').click();
  await expect(getToggle(page, 'Noor Haddad')).toBeChecked();
  await expect
    .poll(() => fetchRecords(owner, 'members'))
    .toMatchObject([{ firstName: 'Noor', lastName: 'Haddad' }]);

  await getButton(page, 'Undo').click();
  await expect(page.getByText('Nobody on the roster yet')).toBeVisible();
  await expect.poll(() => fetchRecords(owner, 'members')).toEqual([]);
});

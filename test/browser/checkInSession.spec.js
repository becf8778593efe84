import { DAY_MS } from '../../domain/time';
import {
  buildAttendance,
  buildCardTemplate,
  buildLegacyCard,
  buildPaidCheckIn,
  buildSettlement,
  buildWrite,
} from '../../dev/writeBuilders';
import {
  createClass,
  fetchRecords,
  getChip,
  getShortcut,
  getToggle,
  openSession,
  test,
} from './checkInFixtures';
import { expect, expectAccessible, getButton } from './fixtures';

const BEN = 'Ben Okafor';

async function openYesterdaysSession(page) {
  await getButton(page, 'Previous day').click();
  return openSession(page);
}

test('closing names the blanks, sets them as due and shows the summary', async ({
  owner,
  openApp,
}) => {
  const { sessionId, memberIds } = await createClass(owner, ['Aisha Rahman', BEN, 'Elif Kaya']);
  const [paidId, blankId, absentId] = memberIds;
  await owner.applyWrites([
    buildPaidCheckIn(sessionId, paidId, 'cash', 750),
    buildAttendance(sessionId, blankId),
    buildWrite('sessions.update', sessionId, { bookMemberIds: [absentId] }),
  ]);
  const page = await openSession(await openApp(owner));

  await getButton(page, 'Close session').click();
  await expect(page.getByRole('dialog', { name: 'Set as due?' })).toContainText(
    'Ben Okafor has no payment. They will owe £8.00.',
  );
  await getButton(page, 'Set as due and close').click();

  const summary = page.getByRole('dialog', { name: 'Session summary' });
  for (const name of [
    'Attended: 2',
    'Cash: £7.50',
    'Due: £8.00',
    'Booked but absent: 1 · Elif Kaya',
  ]) {
    await expect(summary.getByRole('group', { name })).toBeVisible();
  }
  await expectAccessible(page);
});

test('closing a session priced 0 offers free instead of due', async ({ owner, openApp }) => {
  const { sessionId, memberIds } = await createClass(owner, [BEN], { price: 0 });
  await owner.applyWrite(buildAttendance(sessionId, memberIds[0]));
  const page = await openSession(await openApp(owner));

  await getButton(page, 'Close session').click();
  await getButton(page, 'Set as free and close').click();
  await getButton(page, 'Done').click();

  await expect(getChip(page, BEN)).toHaveText('Free');
});

test('a session closed on another phone becomes read-only for an assistant', async ({
  server,
  owner,
  openApp,
}) => {
  const { sessionId, memberIds } = await createClass(owner, [BEN]);
  await owner.applyWrite(buildAttendance(sessionId, memberIds[0]));
  const page = await openSession(await openApp(await server.createAssistant(owner)));
  await expect(getShortcut(page, BEN)).toBeVisible();

  await owner.applyWrite(buildWrite('sessions.update', sessionId, { status: 'closed' }));

  await expect(getToggle(page, BEN)).toBeDisabled();
  await expect(getShortcut(page, BEN)).toHaveCount(0);
  await getChip(page, BEN).click();
  await expect(page.getByRole('dialog').getByRole('button')).toHaveText(['', 'Open profile']);
});

test('a settled due offers no change of method', async ({ owner, openApp }) => {
  const { sessionId, memberIds } = await createClass(owner, [BEN]);
  await owner.applyWrites([
    buildPaidCheckIn(sessionId, memberIds[0], 'due'),
    buildSettlement(memberIds[0], 800),
  ]);
  const page = await openSession(await openApp(owner));
  await expect(getChip(page, BEN)).toHaveText('Settled');

  await getChip(page, BEN).click();

  await expect(page.getByRole('dialog')).toContainText('£8.00 of this has been paid off');
  await expect(page.getByRole('dialog').getByRole('button')).toHaveText(['', 'Open profile']);
});

test('"Sell card" sells a new card and stamps this class', async ({ owner, openApp }) => {
  const { memberIds } = await createClass(owner, [BEN]);
  await owner.applyWrites([buildCardTemplate(), buildLegacyCard(memberIds[0], { remaining: 0 })]);
  const page = await openSession(await openApp(owner));

  await getButton(page, `Sell card: ${BEN}`).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cash' }).click();

  await expect(getChip(page, BEN)).toHaveText('Stamp');
  await expect(getToggle(page, BEN)).toContainText('9 stamps left');
});

test('on an earlier day, the shortcut dates the money at the class', async ({ owner, openApp }) => {
  const { sessionId, startsAt, memberIds } = await createClass(owner, [BEN], { offsetMs: -DAY_MS });
  await owner.applyWrite(buildAttendance(sessionId, memberIds[0]));
  const page = await openYesterdaysSession(await openApp(owner));

  await getShortcut(page, BEN).click();

  await expect
    .poll(() => fetchRecords(owner, 'payments'))
    .toMatchObject([{ method: 'cash', createdAt: startsAt }]);
});

test('on an earlier day, the payment sheet can date the money today', async ({
  owner,
  openApp,
}) => {
  const { sessionId, memberIds } = await createClass(owner, [BEN], { offsetMs: -DAY_MS });
  const testStart = new Date().toISOString();
  await owner.applyWrite(buildAttendance(sessionId, memberIds[0]));
  const page = await openYesterdaysSession(await openApp(owner));

  await getChip(page, BEN).click();
  await page.getByRole('radio', { name: 'Today' }).click();
  await getButton(page, 'Cash').click();

  await expect.poll(() => fetchRecords(owner, 'payments')).toHaveLength(1);
  const [{ createdAt }] = await fetchRecords(owner, 'payments');
  expect(Date.parse(createdAt)).toBeGreaterThan(Date.parse(testStart));
});

test('a session outside the cached window loads with its roster', async ({ owner, openApp }) => {
  const { sessionId, startsAt, memberIds } = await createClass(owner, [BEN], {
    offsetMs: -21 * DAY_MS,
  });
  await owner.applyWrite({ ...buildPaidCheckIn(sessionId, memberIds[0], 'card'), at: startsAt });
  const page = await openApp(owner);
  await page.getByText('Week', { exact: true }).click();
  for (let weekCount = 0; weekCount < 3; weekCount++)
    await getButton(page, 'Previous week').click();

  await openSession(page);

  await expect(getChip(page, BEN)).toHaveText('Card £8');
});

test('a session deleted while open says so and leads back to the Diary', async ({
  owner,
  openApp,
}) => {
  const { sessionId } = await createClass(owner, [BEN]);
  const page = await openSession(await openApp(owner));
  await getChip(page, BEN).click();

  await owner.applyWrite(buildWrite('sessions.delete', sessionId, {}));

  await getButton(page, 'Back to the Diary').click();
  await expect(page.getByRole('heading', { name: 'Diary', exact: true })).toBeVisible();
});

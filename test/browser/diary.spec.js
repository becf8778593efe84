import * as writes from '../../dev/writeBuilders';
import {
  answerDialog,
  chooseMenuItem,
  createClass,
  editListedSession,
  fetchUpcoming,
  getDate,
  getDay,
  getSessionCards,
  getStart,
  goToDate,
} from './diaryPage';
import {
  expect,
  expectAccessible,
  getButton,
  getField,
  openTab,
  pickDateTime,
  test,
} from './fixtures';

test('acceptance: a session added from a template for tomorrow shows 0/12', async ({
  openApp,
  owner,
}) => {
  const page = await openApp(owner);
  await expect(page.getByText('No sessions yet – create a template')).toBeVisible();
  await getButton(page, 'Create a template').click();
  await getField(page, 'Title').fill('Vinyasa 60');
  await getField(page, 'Capacity').fill('12');
  await getButton(page, 'Save').click();

  await getButton(page, 'Add session').click();
  await page.getByRole('button', { name: 'Template:' }).click();
  await page.getByRole('radio', { name: 'Vinyasa 60' }).click();
  await pickDateTime(page, 'Date', getDate(1));
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Tomorrow' })).toBeVisible();
  await expect(getSessionCards(page)).toHaveText(/Vinyasa 60.*0\/12/);
  await expectAccessible(page);
});

test('the week strip shows today after the Diary was left while the strip scrolled', async ({
  openApp,
  owner,
}) => {
  const page = await openApp(owner);
  // The strip scrolls to the current week when it mounts.
  await page.addInitScript(() => {
    const openEditor = () => document.querySelector('[aria-label="Add session"]').click();
    document.addEventListener('scroll', openEditor, { capture: true, once: true });
  });
  await page.reload();
  await getField(page, 'Title').fill('Workshop');
  await pickDateTime(page, 'Date', getDate(0));

  await getButton(page, 'Save').click();

  await expect(page.getByRole('radio', { checked: true })).toBeInViewport();
});

test('a session with no place taken shows how many regulars it has', async ({ openApp, owner }) => {
  const templateId = await createClass(owner, [1]);
  await owner.applyWrite(writes.buildMember({ assignedTemplateIds: [templateId] }));
  const page = await openApp(owner);

  await getButton(page, 'Next day').click();

  await expect(getSessionCards(page)).toHaveText(/0\/12.*1 regular$/);
});

test('a week outside the cache says so offline and loads on reconnect', async ({
  openApp,
  owner,
}) => {
  await owner.applyWrite(writes.buildSession(getStart(400)));
  const page = await openApp(owner);
  await getButton(page, 'Add session').waitFor();
  await page.context().setOffline(true);

  await goToDate(page, getDate(400));
  await expect(page.getByText('Not on this phone yet')).toBeVisible();
  await expect(page.getByText('No sessions')).toBeHidden();
  await expect(getDay(page, getDate(400))).toBeInViewport();

  await page.context().setOffline(false);
  await expect(getSessionCards(page)).toContainText('0/12');
});

test("an assistant's Diary offers check-in and no planning", async ({ openApp, owner, server }) => {
  await owner.applyWrite(writes.buildSession(server.getNow()));
  const page = await openApp(await server.createAssistant(owner));
  await expect(getButton(page, 'Check in')).toBeVisible();
  await expect(getButton(page, 'Add session')).toBeHidden();
  await expect(getButton(page, 'More actions')).toBeHidden();
});

test('two weeks off cancel their sessions and offer to extend the cards', async ({
  openApp,
  owner,
}) => {
  await createClass(owner, [1, 8, 15]);
  const memberId = await owner.applyWrite(writes.buildMember());
  await owner.applyWrite(writes.buildCardSale(memberId, { expiresAt: getStart(60, '00:00') }));
  const page = await openApp(owner);

  await chooseMenuItem(page, 'Time off');
  await pickDateTime(page, 'First day off', getDate(8));
  await pickDateTime(page, 'Last day off', getDate(21));
  await getButton(page, 'Cancel 2 sessions').waitFor();
  await expectAccessible(page);
  await getButton(page, 'Cancel 2 sessions').click();
  await answerDialog(page, 'Extend all cards');

  await expect(page.getByRole('textbox').first()).toHaveValue('14');
  expect(await fetchUpcoming(owner, 'status')).toEqual(['scheduled', 'cancelled', 'cancelled']);
});

test('time off asks first if a booked client would be e-mailed', async ({ openApp, owner }) => {
  const memberId = await owner.applyWrite(writes.buildMember({ email: 'aisha@example.org' }));
  await owner.applyWrite(writes.buildSession(getStart(1), { bookMemberIds: [memberId] }));
  const page = await openApp(owner);

  await chooseMenuItem(page, 'Time off');
  await getButton(page, 'Cancel session').click();

  await expect(page.getByRole('dialog')).toContainText('1 booked client will be e-mailed.');
  expect(await fetchUpcoming(owner, 'status')).toEqual(['scheduled']);
});

test('time off entered late includes a card that expired during it', async ({ openApp, owner }) => {
  await createClass(owner, [1]);
  const memberId = await owner.applyWrite(writes.buildMember());
  await owner.applyWrite(writes.buildLegacyCard(memberId, { expiresAt: getStart(-1, '00:00') }));
  const page = await openApp(owner);

  await chooseMenuItem(page, 'Time off');
  await pickDateTime(page, 'First day off', getDate(-3));
  await getButton(page, 'Cancel session').click();
  await answerDialog(page, 'Extend all cards');

  await expect(page.getByText('1 card will be extended')).toBeVisible();
});

test('"Schedule a class" opens the class templates even after the stamp cards', async ({
  openApp,
  owner,
}) => {
  await owner.applyWrites([
    writes.buildClassTemplate(),
    writes.buildClassTemplate({ title: 'Barre' }),
  ]);
  const page = await openApp(owner);
  await openTab(page, 'Templates');
  await openTab(page, 'Stamp cards');
  await openTab(page, 'Diary');

  await chooseMenuItem(page, 'Schedule a class');

  await expect(getButton(page, 'Schedule Barre')).toBeVisible();
});

test('"Schedule a class" opens the form of the only template', async ({ openApp, owner }) => {
  await createClass(owner);
  const page = await openApp(owner);

  await getButton(page, 'Schedule a class').click();

  await expect(getButton(page, 'Add 12 sessions')).toBeVisible();
});

test('a cancelled session stays in the Diary and can be restored', async ({ openApp, owner }) => {
  await owner.applyWrite(writes.buildSession(getStart(1)));
  const page = await openApp(owner);
  await getButton(page, 'Next day').click();

  await editListedSession(page);
  await page.getByRole('button', { name: 'Cancel session' }).click();
  await answerDialog(page, 'Cancel session');
  await expect(getSessionCards(page)).toContainText('Cancelled');

  await editListedSession(page);
  await getButton(page, 'Restore session').click();
  await expect(getSessionCards(page)).toContainText('0/12');
});

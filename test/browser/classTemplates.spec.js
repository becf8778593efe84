import { buildMember } from '../../dev/writeBuilders';
import { formatLocalDate } from '../../domain/time';
import {
  answerDialog,
  chooseMenuItem,
  createClass,
  fetchUpcoming,
  getDate,
  getStart,
} from './diaryPage';
import { expect, expectAccessible, getButton, openTab, pickDateTime, test } from './fixtures';

const getTemplateCards = (page) => page.getByTestId('class-template-card');

async function openTemplateEditor(page) {
  await openTab(page, 'Templates');
  await getTemplateCards(page)
    .getByRole('button', { name: /^Vinyasa 60/ })
    .click();
}

test('twelve weeks are scheduled in three taps', async ({ openApp, owner }) => {
  await createClass(owner);
  const page = await openApp(owner, { timezoneId: 'America/Los_Angeles' });

  await openTab(page, 'Templates');
  await getButton(page, 'Schedule Vinyasa 60').click();
  await getButton(page, 'Add 12 sessions').click();

  await expect(getButton(page, 'Extend Vinyasa 60')).toBeVisible();
  await expectAccessible(page);
  const expectedStarts = Array.from({ length: 12 }, (_, weekIndex) => getStart(1 + weekIndex * 7));
  expect(await fetchUpcoming(owner, 'startsAt')).toEqual(expectedStarts);
});

test('Extend starts after the last session and skips an unticked date', async ({
  openApp,
  owner,
}) => {
  await createClass(owner, [29]);
  const page = await openApp(owner);
  await openTab(page, 'Templates');
  await getButton(page, 'Extend Vinyasa 60').click();
  await page.getByRole('radio', { name: '4', exact: true }).click();
  await page.getByRole('checkbox').nth(1).click();
  await expectAccessible(page);
  await getButton(page, 'Add 3 sessions').click();

  await expect
    .poll(() => fetchUpcoming(owner, 'startsAt'))
    .toEqual([29, 36, 50, 57].map((dayOffset) => getStart(dayOffset)));
});

test("a template's new time is offered to its future sessions", async ({ openApp, owner }) => {
  await createClass(owner, [1, 29]);
  const page = await openApp(owner);
  await openTemplateEditor(page);
  await pickDateTime(page, 'Start time', '19:30');
  await expectAccessible(page);
  await getButton(page, 'Save').click();
  await answerDialog(page, 'Update 2 sessions');

  await expect(getTemplateCards(page)).toContainText('19:30');
  expect(await fetchUpcoming(owner, 'startsAt')).toEqual([
    getStart(1, '19:30'),
    getStart(29, '19:30'),
  ]);
});

test('regulars are chosen from the template', async ({ openApp, owner }) => {
  await createClass(owner);
  await owner.applyWrite(buildMember());
  const page = await openApp(owner);
  await openTemplateEditor(page);
  await page.getByRole('button', { name: 'Regulars:' }).click();
  await page.getByRole('checkbox', { name: 'Aisha Rahman' }).click();
  await answerDialog(page, 'Done');
  await getButton(page, 'Save').click();

  await expect(getTemplateCards(page)).toContainText('1 regular');
});

test('a duplicate is the same class on the next day', async ({ openApp, owner }) => {
  await createClass(owner);
  const page = await openApp(owner);
  await openTemplateEditor(page);
  await chooseMenuItem(page, 'Duplicate');
  await page.getByRole('heading', { name: 'New class template' }).waitFor();
  await getButton(page, 'Save').click();

  await expect(getTemplateCards(page)).toHaveCount(2);
  await expect(page.getByText(`${formatLocalDate(getDate(2), 'dddd')}s 19:00`)).toBeVisible();
});

test('deleting a template keeps its sessions', async ({ openApp, owner }) => {
  await createClass(owner, [1]);
  const page = await openApp(owner);
  await openTemplateEditor(page);
  await chooseMenuItem(page, 'Delete template');
  await answerDialog(page, 'Delete template');

  await expect(page.getByText('No class templates yet')).toBeVisible();
  await openTab(page, 'Diary');
  await expect(page.getByTestId('next-session')).toContainText('Vinyasa 60');
});

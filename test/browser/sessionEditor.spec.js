import * as writes from '../../dev/writeBuilders';
import {
  answerDialog,
  createClass,
  editTomorrowsSession,
  fetchUpcoming,
  getDate,
  getStart,
} from './diaryPage';
import { expect, expectAccessible, getButton, getField, pickDateTime, test } from './fixtures';

test('acceptance: an empty title shows an inline error and stores nothing', async ({
  openApp,
  owner,
}) => {
  const page = await openApp(owner);
  await getButton(page, 'Add session').click();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText('Enter a title of 1 to 60 characters.');
  await expectAccessible(page);
  await getButton(page, 'Cancel').click();
  await expect(page.getByText('No sessions yet – create a template')).toBeVisible();
  expect(await fetchUpcoming(owner, 'id')).toEqual([]);
});

test('a weekly repeat is saved offline, where publishing is disabled', async ({
  openApp,
  owner,
}) => {
  const page = await openApp(owner, { timezoneId: 'Pacific/Auckland' });
  await getButton(page, 'Add session').click();
  await page.context().setOffline(true);
  await getField(page, 'Title').fill('Barre');
  await pickDateTime(page, 'Date', getDate(1));
  await pickDateTime(page, 'Start time', '19:00');
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await getField(page, 'Weeks').fill('26');
  await expect(page.getByRole('switch', { name: 'Publish to booking page' })).toBeDisabled();
  await getButton(page, 'Save').click();
  await page.context().setOffline(false);

  const expectedStarts = Array.from({ length: 26 }, (_, weekIndex) => getStart(1 + weekIndex * 7));
  await expect.poll(() => fetchUpcoming(owner, 'startsAt')).toEqual(expectedStarts);
});

test('an overlap beyond the cached window is pointed out and allowed', async ({
  openApp,
  owner,
}) => {
  await owner.applyWrite(writes.buildSession(getStart(30)));
  const page = await openApp(owner);
  await getButton(page, 'Add session').click();
  await getField(page, 'Title').fill('Barre');
  await pickDateTime(page, 'Date', getDate(30));
  await pickDateTime(page, 'Start time', '19:30');

  await expect(page.getByText('Overlaps Vinyasa 60')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect.poll(() => fetchUpcoming(owner, 'title')).toEqual(['Vinyasa 60', 'Barre']);
});

test("a date that is not on the template's weekday is pointed out", async ({ openApp, owner }) => {
  await createClass(owner);
  const page = await openApp(owner);
  const notice = page.getByText('This class is usually on');
  await getButton(page, 'Add session').click();

  await page.getByRole('button', { name: 'Template:' }).click();
  await page.getByRole('radio', { name: 'Vinyasa 60' }).click();
  await expect(notice).toBeVisible();

  await pickDateTime(page, 'Date', getDate(1));
  await expect(notice).toBeHidden();
});

test('"This and following" moves a series and its template by half an hour', async ({
  openApp,
  owner,
}) => {
  const templateId = await createClass(owner, [1, 29]);
  const page = await openApp(owner);
  await editTomorrowsSession(page);
  await pickDateTime(page, 'Start time', '19:30');
  await getButton(page, 'Save').click();
  await answerDialog(page, 'This and following');
  await answerDialog(page, 'Move template');

  expect(await fetchUpcoming(owner, 'startsAt')).toEqual([
    getStart(1, '19:30'),
    getStart(29, '19:30'),
  ]);
  await expect
    .poll(async () => (await owner.fetchSnapshot()).get('classTemplates', templateId).startTime)
    .toBe('19:30');
});

test('"This one" deletes one session of a series and says who is e-mailed', async ({
  openApp,
  owner,
}) => {
  await createClass(owner, [1, 8]);
  const [firstId, secondId] = await fetchUpcoming(owner, 'id');
  const memberId = await owner.applyWrite(writes.buildMember({ email: 'aisha@example.org' }));
  await owner.applyWrite(
    writes.buildWrite('sessions.update', firstId, { bookMemberIds: [memberId] }),
  );
  const page = await openApp(owner);
  await editTomorrowsSession(page);
  await getButton(page, 'Delete session').click();
  await answerDialog(page, 'This one');

  await expect(page.getByRole('dialog')).toContainText('1 booked client will be e-mailed.');
  await answerDialog(page, 'Delete session');
  await expect.poll(() => fetchUpcoming(owner, 'id')).toEqual([secondId]);
});

test('cancelling asks about money already taken', async ({ openApp, owner }) => {
  const sessionId = await owner.applyWrite(writes.buildSession(getStart(1)));
  const memberId = await owner.applyWrite(writes.buildMember());
  await owner.applyWrite(writes.buildPaidCheckIn(sessionId, memberId, 'cash'));
  await owner.applyWrite(writes.buildAttendance(sessionId, memberId, { attended: false }));
  const page = await openApp(owner);
  await editTomorrowsSession(page);
  await page.getByRole('button', { name: 'Cancel session' }).click();
  await answerDialog(page, 'Cancel session');

  await expect(page.getByRole('dialog')).toContainText('£8.00 has already been taken.');
  await answerDialog(page, 'Yes, given back');
  await expect.poll(async () => (await owner.fetchSnapshot()).list('payments')).toEqual([]);
});

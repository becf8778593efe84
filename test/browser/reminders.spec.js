import { buildSession, buildWrite } from '../../dev/writeBuilders';
import { addDays, fromWallTime, toLocalDate } from '../../domain/time';
import { STUDIO_DETAILS } from '../support/testServer';
import { expect, openTab, test } from './fixtures';
import { confirmDialog, getRow } from './settingsPage';

function getTomorrowAt(server, time) {
  const { timeZone } = STUDIO_DETAILS;
  return fromWallTime({ date: addDays(toLocalDate(server.getNow(), timeZone), 1), time }, timeZone);
}

function listReminders(page) {
  return page.evaluate(() => JSON.parse(localStorage.getItem('reminders')));
}

let page;
let reminderSwitch;
let sessionId;

test.beforeEach(async ({ openApp, owner, server }) => {
  sessionId = await owner.applyWrite(
    buildSession(getTomorrowAt(server, '18:00'), { location: 'Main hall' }),
  );
  page = await openApp(owner, { timezoneId: 'Asia/Tokyo' });
  reminderSwitch = page.getByRole('switch', { name: 'Class reminders' });
  await openTab(page, 'Studio');
});

test('reminders are off until asked for, then follow the diary', async ({ owner, server }) => {
  expect(await listReminders(page)).toEqual([]);

  await reminderSwitch.click();
  await expect
    .poll(() => listReminders(page))
    .toEqual([
      {
        sessionId,
        title: 'Vinyasa 60',
        body: 'Starts at 18:00 · Main hall',
        remindAt: getTomorrowAt(server, '17:30'),
      },
    ]);

  await owner.applyWrite(buildWrite('sessions.update', sessionId, { status: 'cancelled' }));
  await page.reload();
  await openTab(page, 'Studio');
  await expect(reminderSwitch).toBeChecked();
  await expect.poll(() => listReminders(page)).toEqual([]);
});

test('signing out cancels the reminders', async () => {
  await reminderSwitch.click();
  await expect.poll(() => listReminders(page)).toHaveLength(1);

  await getRow(page, 'Sign out').click();
  await confirmDialog(page, 'Sign out');

  await expect.poll(() => listReminders(page)).toEqual([]);
});

test('a refused permission is explained and leaves reminders off', async () => {
  await page.evaluate(() => localStorage.setItem('notificationPermission', 'denied'));

  await reminderSwitch.click();
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await confirmDialog(page, 'Cancel');

  await expect(reminderSwitch).not.toBeChecked();
  expect(await listReminders(page)).toEqual([]);
});

test("tapping a reminder opens its session's check-in", async () => {
  await page.evaluate(
    (detail) => dispatchEvent(new CustomEvent('reminderTap', { detail })),
    sessionId,
  );

  await expect(page.getByText('0 of 12 in')).toBeVisible();
});

import { HOUR_MS } from '../../domain/time';
import { getCancelUrl } from '../support/bookingStudio';
import { chooseMenuAction, getHeading, submitBooking, test, waitForMail } from './bookingFixtures';
import { createClass, getRow, getToggle, openSession } from './checkInFixtures';
import { expect, expectAccessible, getButton, getField } from './fixtures';

const EMAIL = 'elif@example.org';

test('acceptance: of two clients for the last place, the first is booked and the second is not', async ({
  studio,
  openBookingPage,
}) => {
  await studio.book(await studio.publishSession({ capacity: 2 }), 'Aisha', 'aisha@example.org');
  const firstPage = await openBookingPage();
  const secondPage = await openBookingPage();

  await submitBooking(firstPage, 'Elif Kaya', EMAIL);
  await expect(getHeading(firstPage, 'Booked')).toBeVisible();
  await submitBooking(secondPage, 'Ben Okafor', 'ben@example.org');
  await expect(getHeading(secondPage, 'Class full')).toBeVisible();
});

test('a session is published, booked, confirmed by mail and checked in', async ({
  server,
  studio,
  openApp,
  openBookingPage,
}) => {
  await createClass(studio.owner, ['Aisha Rahman'], { offsetMs: 3 * HOUR_MS });
  const app = await openSession(await openApp(studio.owner));
  await chooseMenuAction(app, 'Edit session');
  await app.getByRole('switch', { name: 'Publish to booking page' }).check();
  await app.getByRole('switch', { name: 'Book in 1 regular' }).check();
  await getButton(app, 'Save').click();
  await expect.poll(() => studio.listRecords('sessions')).toMatchObject([{ published: true }]);

  const page = await openBookingPage();
  await expect(page.getByText('11 places left')).toBeVisible();
  await submitBooking(page, 'Elif Kaya', EMAIL);
  const mail = await waitForMail(server, EMAIL, 'Booked: Vinyasa 60');
  expect(mail.attachments).toMatchObject([{ filename: 'class.ics' }]);

  await expect(getRow(app, 'Elif Kaya')).toContainText('Booked online');
  await getToggle(app, 'Elif Kaya').click();
  await expect
    .poll(() => studio.listRecords('attendances'))
    .toMatchObject([{ attended: true, source: 'online' }]);
  await getButton(app, 'Back').click();
  await expect(app.getByTestId('session-card')).toContainText('2/12');
});

test('a client cancels through the mailed link and books again', async ({
  server,
  studio,
  openBookingPage,
}) => {
  await studio.publishSession({ capacity: 1 });
  const page = await openBookingPage();
  await submitBooking(page, 'Elif Kaya', EMAIL);

  await page.goto(getCancelUrl(await waitForMail(server, EMAIL, 'Booked')));
  await getButton(page, 'Cancel booking').click();
  await expect(getHeading(page, 'Booking cancelled')).toBeVisible();

  await page.getByRole('link', { name: 'See all classes' }).click();
  await submitBooking(page, 'Elif Kaya', EMAIL);
  await expect(getHeading(page, 'Booked')).toBeVisible();
  const statuses = (await studio.listRecords('bookings')).map(({ status }) => status);
  expect(statuses.sort()).toEqual(['cancelled', 'confirmed']);
  expect(await studio.listRecords('members')).toHaveLength(1);
});

test('a corrected form books the chosen session once, even after a reload', async ({
  studio,
  openBookingPage,
}) => {
  await studio.publishSession();
  const sessionId = await studio.publishSession({ title: 'Mat Pilates' });
  const page = await openBookingPage();
  await getHeading(page, 'Mat Pilates').click();
  await submitBooking(page, 'Elif Kaya', 'elif@example');
  await expect(getField(page, 'E-mail')).toHaveAccessibleDescription(/Enter an e-mail address/);

  await getField(page, 'E-mail').fill(EMAIL);
  await getButton(page, 'Confirm booking').click();
  await getHeading(page, 'Booked').waitFor();
  await page.reload();
  await expect(getHeading(page, 'Booked')).toBeVisible();
  expect(await studio.listRecords('bookings')).toMatchObject([{ sessionId, name: 'Elif Kaya' }]);
});

test('the page requests nothing from another origin', async ({ page, server, studio }) => {
  await studio.publishSession();
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await page.goto(studio.pageUrl, { waitUntil: 'networkidle' });
  expect([...origins]).toEqual([server.url]);
});

for (const colorScheme of ['light', 'dark']) {
  test(`each public page is accessible in ${colorScheme}`, async ({ page, server, studio }) => {
    const fullId = await studio.publishSession({ title: 'Yin', capacity: 1 });
    await studio.book(fullId, 'Ben', 'ben@example.org');
    await studio.publishSession({ title: 'Mat Pilates', capacity: 2 });
    await studio.publishSession();
    await page.emulateMedia({ colorScheme });

    await page.goto(studio.pageUrl);
    await getHeading(page, 'Mat Pilates').click();
    await expectAccessible(page);
    await submitBooking(page, ' ', 'elif@example');
    await page.getByText('Enter your name').waitFor();
    await expectAccessible(page);
    await submitBooking(page, 'Elif Kaya', EMAIL);
    await getHeading(page, 'Booked').waitFor();
    await expectAccessible(page);

    const cancelUrl = getCancelUrl(await waitForMail(server, EMAIL, 'Booked'));
    for (const url of [cancelUrl, `${studio.pageUrl}/sessions/${fullId}`, `${studio.pageUrl}-x`]) {
      await page.goto(url);
      await expectAccessible(page);
    }
  });
}

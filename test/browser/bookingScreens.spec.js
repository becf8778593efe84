import { readFile } from 'node:fs/promises';
import { HOUR_MS } from '../../domain/time';
import { BookingStudio } from '../support/bookingStudio';
import { chooseMenuAction, getHeading, test, waitForMail } from './bookingFixtures';
import { createClass, openSession } from './checkInFixtures';
import { expect, expectAccessible, getButton, getField, openTab } from './fixtures';

async function readSharedFile(app, buttonName) {
  const [download] = await Promise.all([
    app.waitForEvent('download'),
    getButton(app, buttonName).click(),
  ]);
  return readFile(await download.path(), 'latin1');
}

test.describe('Booking Settings', () => {
  let app;

  test.beforeEach(async ({ studio, openApp }) => {
    await studio.publishSession();
    app = await openApp(studio.owner);
    await openTab(app, 'Studio');
    await app.getByRole('button', { name: 'Online booking' }).click();
    await app.getByText('1 upcoming session is published').waitFor();
  });

  test('acceptance: with booking switched off, the page lists no sessions', async ({
    openBookingPage,
  }) => {
    await expect(getHeading(await openBookingPage(), 'Vinyasa 60')).toBeVisible();
    await app.getByRole('switch', { name: 'Take bookings online' }).uncheck();

    const [preview] = await Promise.all([
      app.context().waitForEvent('page'),
      getButton(app, 'Preview').click(),
    ]);
    await expect(getHeading(preview, 'Online booking is off')).toBeVisible();
    await expect(preview.getByText('Vinyasa 60')).toHaveCount(0);
  });

  test('the link is shared as text and as a QR code image', async ({ studio }) => {
    await expectAccessible(app);
    expect(await readSharedFile(app, 'Share link')).toBe(studio.pageUrl);
    expect(await readSharedFile(app, 'Share QR code')).toMatch(/^\x89PNG/);
  });

  test('a slug is saved only if it is well-formed and available', async ({ server, studio }) => {
    const otherStudio = await BookingStudio.create(server);
    await app.getByRole('button', { name: 'Link name' }).click();
    const field = getField(app, 'Link name');

    await field.fill('flow room!');
    await expect(app.getByRole('alert')).toContainText('letters, digits and single hyphens');
    await field.fill(otherStudio.slug);
    await expect(app.getByRole('alert')).toContainText('Another studio already uses this name');
    await expectAccessible(app);
    await field.fill('Flow-Yoga');
    await expect(app.getByText('This name is available.')).toBeVisible();
    await getButton(app, 'Save').click();

    await expect(app.getByText(`${server.url}/book/flow-yoga`)).toBeVisible();
    await expect.poll(() => studio.listRecords('studios')).toMatchObject([{ slug: 'flow-yoga' }]);
  });

  test('a cut-off is saved only within its range', async ({ studio }) => {
    await app.getByRole('button', { name: 'Booking cut-off' }).click();
    await getField(app, 'Hours before the start').fill('169');
    await getButton(app, 'Save').click();
    await expect(app.getByRole('alert')).toHaveText('Enter 0 to 168 hours.');

    await getField(app, 'Hours before the start').fill('2');
    await getButton(app, 'Save').click();
    await expect
      .poll(() => studio.listRecords('studios'))
      .toMatchObject([{ bookingCutoffHours: 2 }]);
  });
});

test.describe('a session’s bookings', () => {
  let app;

  test.beforeEach(async ({ studio, openApp }) => {
    const { sessionId } = await createClass(studio.owner, ['Aisha Rahman', 'Ben Okafor'], {
      offsetMs: 3 * HOUR_MS,
      capacity: 2,
      published: true,
    });
    await studio.book(sessionId, 'Elif Kaya', 'elif@example.org');
    app = await openSession(await openApp(studio.owner));
    await chooseMenuAction(app, 'Bookings');
  });

  test('cancelling a booking frees its place and tells the client', async ({ server }) => {
    await getButton(app, 'Cancel the booking of Elif Kaya').click();
    await getButton(app, 'Cancel booking').click();

    await expect(app.getByLabel('0 of 2 places taken')).toBeVisible();
    await waitForMail(server, 'elif@example.org', 'Booking cancelled');
    await expectAccessible(app);
  });

  test('booking a member in holds a place against online clients', async ({ studio }) => {
    await getButton(app, 'Book in a member').click();
    const sheet = app.getByRole('dialog', { name: 'Book in a member' });
    await sheet.getByRole('searchbox').fill('oka');
    await expectAccessible(app);
    await getButton(sheet, 'Ben Okafor').click();

    await expect
      .poll(() => studio.fetchPublicSessions())
      .toMatchObject({ sessions: [{ freePlaces: 0 }] });
  });

  test('booking the regulars in warns before it exceeds the capacity', async ({ studio }) => {
    await getButton(app, 'Book in 2 regulars').click();
    await expect(app.getByText('That makes 3 people for 2 places.')).toBeVisible();
    await getButton(app, 'Book anyway').click();

    await expect.poll(() => studio.listRecords('bookings')).toHaveLength(3);
  });
});

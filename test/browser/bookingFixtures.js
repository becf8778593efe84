import { BookingStudio } from '../support/bookingStudio';
import { test as base } from './checkInFixtures';
import { expect, getButton, getField } from './fixtures';

export const test = base.extend({
  studio: async ({ server, owner }, provide) => provide(await BookingStudio.create(server, owner)),

  /** Opens the booking page as a new client whose browser has JavaScript disabled. */
  openBookingPage: async ({ browser, studio }, provide) => {
    const context = await browser.newContext({ javaScriptEnabled: false });
    await provide(async () => {
      const page = await context.newPage();
      await page.goto(studio.pageUrl);
      return page;
    });
    await context.close();
  },
});

export function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

export async function submitBooking(page, name, email) {
  await getField(page, 'Your name').fill(name);
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Confirm booking').click();
}

export async function waitForMail({ inbox }, recipient, subjectPrefix) {
  const findMail = () =>
    inbox.listMessages(recipient).find(({ subject }) => subject.startsWith(subjectPrefix));
  await expect.poll(findMail).toBeDefined();
  return findMail();
}

export async function chooseMenuAction(page, name) {
  await getButton(page, 'More actions').click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

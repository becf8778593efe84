import { createEmail } from '../support/testServer';
import { expect, expectAccessible, getButton, getField, test } from './fixtures';
import { signInWithCode } from './signIn';

test('a new user signs in and creates a studio', async ({ openApp, server }) => {
  const email = createEmail();
  const page = await openApp();
  await signInWithCode(page, server, email);
  await getButton(page, 'Create studio').click();
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.waitForTimeout(300);
  await getField(page, 'Studio name').fill('Flow Room');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Time zone' }).click();
  await page.getByRole('searchbox').fill('paris');
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Europe/Paris' }).click();
  await getButton(page, 'Create studio').click();
  await expect(page.getByRole('heading', { name: 'Diary' })).toBeVisible();
});

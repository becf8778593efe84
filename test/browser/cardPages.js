import * as writes from '../../dev/writeBuilders';
import { addMilliseconds, DAY_MS } from '../../domain/time';
import { expect, getButton, openTab } from './fixtures';

export function getInstantInDays(dayCount) {
  return addMilliseconds(new Date().toISOString(), dayCount * DAY_MS);
}

/** Adds a session that starts now, with the member on its roster. */
export function addLiveSession(owner, memberId) {
  return owner.applyWrite(writes.buildSession(getInstantInDays(0), { bookMemberIds: [memberId] }));
}

export async function openRoster(page) {
  await openTab(page, 'Diary');
  await page.getByRole('button', { name: 'Check in' }).click();
}

export async function openProfile(page) {
  await openTab(page, 'Members');
  await page.getByRole('button', { name: 'Aisha Rahman' }).click();
}

export async function openCard(page, cardName = '10-class card') {
  await openProfile(page);
  await page.getByRole('button', { name: `${cardName},` }).click();
}

export async function goBack(page, screenCount = 1) {
  for (let index = 0; index < screenCount; index++) await getButton(page, 'Back').click();
}

/** The last drawn card is the one on the top screen of the stack. */
export function expectBalance(page, expected) {
  return expect(page.getByTestId('card-balance').last()).toHaveText(String(expected));
}

export function expectEvents(page, expectedPatterns) {
  return expect(page.getByTestId('card-event')).toHaveText(expectedPatterns);
}

/** Returns a polling assertion on the server's records of `collection`. */
export function expectSynced(owner, collection) {
  return expect.poll(async () => (await owner.fetchSnapshot()).list(collection));
}

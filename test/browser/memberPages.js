import { getButton, openTab } from './fixtures';

export function getMemberRows(page) {
  return page.getByTestId('member-row').filter({ visible: true });
}

/** Opens the profile of the first member whose row contains `text`, and returns its content. */
export async function openProfile(page, text = 'Aisha Rahman') {
  await openTab(page, 'Members');
  await getMemberRows(page).filter({ hasText: text }).first().click();
  return page.getByTestId('member-profile');
}

export async function selectMenuItem(page, name) {
  await getButton(page, 'More actions').click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

export async function fetchMembers(client) {
  return (await client.fetchSnapshot()).list('members');
}

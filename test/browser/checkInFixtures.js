import { splitFullName } from '../../domain/members';
import { addMilliseconds, MINUTE_MS } from '../../domain/time';
import { buildClassTemplate, buildMember, buildSession } from '../../dev/writeBuilders';
import { test as base } from './fixtures';

/** Returns a zone where it is now 12:xx, so that no test crosses the studio's midnight. */
function getMiddayTimeZone() {
  const offsetHours = new Date().getUTCHours() - 12;
  return `Etc/GMT${offsetHours < 0 ? '' : '+'}${offsetHours}`;
}

export const test = base.extend({
  owner: async ({ server }, provide) =>
    provide(await server.createOwner({ timeZone: getMiddayTimeZone() })),
});

/** Creates a session, by default one that began 5 minutes ago, with a regular for each name. */
export async function createClass(owner, names, { offsetMs = -5 * MINUTE_MS, ...fields } = {}) {
  const members = names.map((name) => buildMember(splitFullName(name)));
  const memberIds = members.map(({ docId }) => docId);
  const template = buildClassTemplate({ addRegularIds: memberIds });
  const startsAt = addMilliseconds(new Date().toISOString(), offsetMs);
  const session = buildSession(startsAt, { templateId: template.docId, ...fields });
  await owner.applyWrites([...members, template, session]);
  return { sessionId: session.docId, startsAt, memberIds };
}

/** Opens the only session of the day that the Diary shows, and returns `page`. */
export async function openSession(page) {
  await page.getByTestId('session-card').click();
  return page;
}

export function getToggle(page, name) {
  return page.getByRole('checkbox', { name: `${name},` });
}

export function getChip(page, name) {
  return page.getByRole('button', { name: `Payment for ${name}:` });
}

export function getRow(page, name) {
  return page.getByTestId('roster-row').filter({ has: getToggle(page, name) });
}

export function getShortcut(page, name) {
  return getRow(page, name).getByTestId('roster-shortcut');
}

export async function chooseMethod(page, name, method) {
  await getChip(page, name).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${method}`) })
    .click();
}

/** Returns the server's records of `collection`, for use with `expect.poll`. */
export async function fetchRecords(client, collection) {
  return (await client.fetchSnapshot()).list(collection);
}

import { readFile } from 'node:fs/promises';
import { buildMember } from '../../dev/writeBuilders';
import { expect, expectAccessible, getButton, getField, openTab, test } from './fixtures';
import { openProfile, selectMenuItem } from './memberPages';

async function openSetting(page, name) {
  await openTab(page, 'Studio');
  await page.getByRole('button', { name }).click();
}

async function previewRows(page, text) {
  await openSetting(page, 'Import members');
  await getField(page, 'Rows').fill(text);
  await getButton(page, 'Preview').click();
}

test('a file is imported after the date question is answered', async ({ openApp, owner }) => {
  const page = await openApp(owner);
  await openSetting(page, 'Import members');
  await expectAccessible(page);
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  const buffer = Buffer.from(
    'Client,Visits left,Expires,Owes\nIvo Brandt,7,03/04/2099,8.50\nAda Voss,lots,,',
  );
  await (await fileChooser).setFiles({ name: 'clients.csv', mimeType: 'text/csv', buffer });

  await expect(getButton(page, 'Import 1 row')).toBeDisabled();
  await getButton(page, '3 April').click();
  await expect(page.getByText('7 stamps · through 3 Apr 2099')).toBeVisible();
  await openTab(page, 'Problems 1');
  await expect(page.getByText('“lots” isn’t a whole number of stamps')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Import 1 row').click();
  await getButton(page, 'Import the rest').click();
  await getButton(page, 'See members').click();

  await expect(page.getByRole('button', { name: 'Ivo Brandt' })).toContainText('£8.50');
});

test('a column of pasted rows can be reassigned', async ({ openApp, owner }) => {
  const page = await openApp(owner);
  await previewRows(page, 'Name\tTokens\nIvo Brandt\t4');
  await page.getByRole('button', { name: 'Not used: Tokens' }).click();
  await getButton(page, 'Tokens: Don’t import').click();
  await page.getByRole('radio', { name: 'Stamps left' }).click();
  await getButton(page, 'Done').click();
  await expect(page.getByText('4 stamps')).toBeVisible();
  await getButton(page, 'Import 1 row').click();

  await expect(page.getByText('1 member added')).toBeVisible();
  expect((await owner.fetchSnapshot()).list('stampCards')).toMatchObject([{ remaining: 4 }]);
});

test('a wrong answer to the date question can be changed', async ({ openApp, owner }) => {
  const page = await openApp(owner);
  await previewRows(page, 'Name,Stamps left,Expires\nIvo Brandt,7,03/04/2099');
  await getButton(page, '3 April').click();

  await page.getByRole('radio', { name: 'Month/day' }).click();

  await expect(page.getByText('7 stamps · through 4 Mar 2099')).toBeVisible();
});

test('a list without names asks for the column and shows no counts', async ({ openApp, owner }) => {
  const page = await openApp(owner);

  await previewRows(page, 'Email,Stamps left\nivo@example.org,7');

  await expect(page.getByText('No column holds names.')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Problems' })).toBeHidden();
});

test('the preview marks a card that has already expired', async ({ openApp, owner }) => {
  const page = await openApp(owner);

  await previewRows(page, 'Name,Stamps left,Expires\nIvo Brandt,7,2020-03-25');

  await expect(page.getByText('7 stamps · expired 25 Mar 2020')).toBeVisible();
});

test('the result lists the rows that were left out', async ({ openApp, owner }) => {
  const page = await openApp(owner);
  await previewRows(page, 'Name,Stamps left\nIvo Brandt,7\nAda Voss,lots');

  await getButton(page, 'Import 1 row').click();
  await getButton(page, 'Import the rest').click();

  await expect(page.getByRole('heading', { name: '1 row was left out' })).toBeVisible();
  await expect(page.getByText('Row 3')).toBeVisible();
  await expectAccessible(page);
});

test('members are exported through the share sheet', async ({ openApp, owner }) => {
  await owner.applyWrite(buildMember());
  const page = await openApp(owner);
  await openSetting(page, 'Export data');
  await expectAccessible(page);
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Members' }).click();

  expect(await readFile(await (await download).path(), 'utf8')).toContain('Aisha,Rahman');
});

test("one member's export is named after them", async ({ openApp, owner }) => {
  await owner.applyWrite(buildMember({ firstName: 'Zoë', lastName: 'Marsh/O’Neill' }));
  const page = await openApp(owner);
  await openProfile(page, 'Zoë');
  const download = page.waitForEvent('download');

  await selectMenuItem(page, 'Export their data');

  expect((await download).suggestedFilename()).toMatch(
    /^flow-room-zoe-marsh-o-neill-[\d-]+\.json$/,
  );
});

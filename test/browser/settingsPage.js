import { getButton, openTab } from './fixtures';

/** A row's accessible name continues with its subtitle. */
export function getRow(page, title) {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}

export async function openStudioRow(page, title) {
  await openTab(page, 'Studio');
  await getRow(page, title).click();
}

export function confirmDialog(page, label) {
  return getButton(page.getByRole('dialog'), label).click();
}

/** Lists the keys of the cache and the queue in the browser's key-value store. */
export async function listStudioStorageKeys(page) {
  const keys = await page.evaluate(async () => {
    const getResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await getResult(indexedDB.open('keyval-store'));
    return getResult(database.transaction('keyval').objectStore('keyval').getAllKeys());
  });
  return keys.filter((key) => /^(cache|queue)\//.test(key));
}

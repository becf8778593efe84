import { existsSync } from 'node:fs';
import path from 'node:path';
import type { BrowserContextOptions, LaunchOptions, Page } from '@playwright/test';
import type { StudioClient } from './studioClient';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  return { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] };
}

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/London',
} satisfies BrowserContextOptions;

/** Points the page's app at `apiUrl` and, if `client` is given, signs it in on the first load. */
export async function preparePage(
  page: Page,
  apiUrl: string,
  client?: StudioClient,
): Promise<void> {
  const credentials = client && JSON.stringify({ token: client.token, account: client.account });
  await page.addInitScript(
    (setup) => {
      Object.assign(globalThis, { STAMPROLL_API_URL: setup.apiUrl });
      if (!setup.credentials || location.protocol !== 'http:' || localStorage.getItem('isPrepared'))
        return;
      localStorage.setItem('isPrepared', 'true');
      localStorage.setItem('credentials', setup.credentials);
    },
    { apiUrl, credentials },
  );
}

import path from 'node:path';
import { chromium, type Browser, type Page } from '@playwright/test';
import { getLaunchOptions, PHONE_CONTEXT, preparePage } from '../chromium';
import { createDemoStudio } from '../demo/createDemoStudio';
import { DEMO_OWNER_EMAIL } from '../demo/demoData';
import { REPOSITORY_ROOT } from '../expoCli';
import { Inbox } from '../inbox';
import { startLocalServer } from '../localServer';
import { dropDatabase, ensureDatabase } from '../postgres';
import type { StudioClient } from '../studioClient';
import { serveWebBuild } from '../webBuild';

/** A fixed time, so that the pictures change only when the screens do. */
const NOW = '2027-01-28T18:05:00.000Z';
const SETTLE_MS = 1500;

async function saveScreenshot(page: Page, name: string, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: path.join(REPOSITORY_ROOT, 'docs', 'screenshots', `${name}.png`) });
}

async function captureScreens(
  browser: Browser,
  appUrl: string,
  apiUrl: string,
  owner: StudioClient,
) {
  const page = await browser.newPage({ ...PHONE_CONTEXT, deviceScaleFactor: 1.5 });
  const tapControl = (role: 'button' | 'tab' | 'link', name: string | RegExp) =>
    page.getByRole(role, { name }).first().click();
  await page.clock.install({ time: NOW });
  await preparePage(page, apiUrl, owner);
  await page.goto(appUrl);

  await tapControl('tab', 'Diary');
  await saveScreenshot(page, 'diary', 'dark');
  await tapControl('button', /^Check in$/);
  await saveScreenshot(page, 'check-in', 'dark');
  await tapControl('button', 'Payment for Ben Okafor');
  await saveScreenshot(page, 'payment', 'dark');
  await tapControl('button', 'Open profile');
  await saveScreenshot(page, 'member', 'dark');
  await tapControl('button', '10-class card');
  await saveScreenshot(page, 'stamp-card', 'light');

  await page.reload();
  await tapControl('tab', 'Templates');
  await saveScreenshot(page, 'templates', 'light');
  await tapControl('tab', 'Insights');
  await page.getByTestId('trend-current').waitFor();
  await saveScreenshot(page, 'insights', 'light');

  const slug = (await owner.fetchSnapshot()).list('studios')[0]?.slug;
  await page.goto(`${apiUrl}/book/${slug}`);
  await saveScreenshot(page, 'booking', 'light');
}

async function makeScreenshots(): Promise<void> {
  const databaseName = `stamproll_screenshots_${process.pid}`;
  const getNow = () => NOW;
  const webBuild = await serveWebBuild();
  const inbox = new Inbox();
  await inbox.start();
  const server = await startLocalServer({
    databaseUrl: await ensureDatabase(databaseName),
    smtpUrl: inbox.smtpUrl,
    getNow,
  });
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const owner = await createDemoStudio({ url: server.url, inbox, getNow }, DEMO_OWNER_EMAIL);
    await captureScreens(browser, webBuild.url, server.url, owner);
  } finally {
    await Promise.all([browser.close(), webBuild.stop(), server.stop(), inbox.stop()]);
    await dropDatabase(databaseName);
  }
}

void makeScreenshots();

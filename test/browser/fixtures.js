import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { PHONE_CONTEXT, preparePage } from '../../dev/chromium';
import { TestServer } from '../support/testServer';

// Chromium logs these itself for requests that a test fails on purpose.
const NETWORK_ERROR = /Failed to load resource|WebSocket connection/;

export const test = base.extend({
  server: async ({}, provide) => {
    const server = new TestServer();
    await server.start();
    await provide(server);
    await server.stop();
  },

  owner: async ({ server }, provide) => provide(await server.createOwner()),

  /** Opens the app in a new browser context, signed in as `client` if given. */
  openApp: async ({ browser, server }, provide) => {
    const contexts = [];
    const consoleErrors = [];
    await provide(async (client, contextOptions = {}) => {
      const context = await browser.newContext({
        ...PHONE_CONTEXT,
        reducedMotion: 'reduce',
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => consoleErrors.push(error.message));
      page.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_ERROR.test(message.text()))
          consoleErrors.push(message.text());
      });
      await preparePage(page, server.url, client);
      await page.goto(process.env.APP_URL);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleErrors).toEqual([]);
  },
});

export { expect };

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Sets a DateTimeField to YYYY-MM-DD or HH:mm. */
export async function pickDateTime(page, label, value) {
  await page.getByRole('button', { name: `${label}:` }).click();
  const picker = page.getByRole('dialog', { name: label, exact: true });
  await picker.locator('input').fill(value);
  await getButton(picker, 'Done').click();
}

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  return serious.map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html).join(' ')}`);
}

/** Polls, because text that is fading in has a low contrast for a moment. */
export function expectAccessible(page) {
  return expect.poll(() => listSeriousViolations(page), { timeout: 30_000 }).toEqual([]);
}

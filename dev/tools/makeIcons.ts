import path from 'node:path';
import { chromium } from '@playwright/test';
import { ACCENTS } from '../../src/theme/colors';
import { createMarkSvg } from '../../domain/brand/mark';
import { getLaunchOptions } from '../chromium';
import { REPOSITORY_ROOT } from '../expoCli';

const GRADIENT = `linear-gradient(135deg, ${ACCENTS.indigo.fill}, ${ACCENTS.indigo.gradientEnd})`;

const ICONS = [
  { name: 'icon', size: 1024, markPercent: 70, background: GRADIENT },
  { name: 'adaptive-icon', size: 1024, markPercent: 50, background: 'none' },
  { name: 'splash-icon', size: 512, markPercent: 100, background: 'none' },
  { name: 'notification-icon', size: 96, markPercent: 100, background: 'none' },
  { name: 'favicon', size: 48, markPercent: 86, background: GRADIENT },
];

async function makeIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  for (const { name, size, markPercent, background } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
        <div style="display: grid; width: ${markPercent}%">${createMarkSvg('#FFFFFF')}</div>
      </body>`);
    await page.screenshot({
      path: path.join(REPOSITORY_ROOT, 'assets', `${name}.png`),
      omitBackground: background === 'none',
    });
  }
  await browser.close();
}

void makeIcons();

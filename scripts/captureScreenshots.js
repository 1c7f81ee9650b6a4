import path from 'node:path';

import { chromium } from '@playwright/test';

import { AppPage } from '../test/support/AppPage.js';
import {
  getLaunchOptions,
  PHONE_CONTEXT_OPTIONS,
  PREVIEW_DIRECTORY,
  serveDirectory,
} from '../test/support/browser.js';
import { SCREEN_SCENARIOS } from '../test/support/screenScenarios.js';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../docs/screenshots');
const APP_AREA = { x: 0, y: 0, width: 390, height: 844 };

const SCREENSHOTS = [
  { screenName: 'methods', scenarioName: 'reference', colorScheme: 'light' },
  { screenName: 'method-detail', scenarioName: 'reference', colorScheme: 'light' },
  { screenName: 'brew-pour', scenarioName: 'pour over', colorScheme: 'light' },
  { screenName: 'brew-summary', scenarioName: 'espresso', colorScheme: 'dark' },
  { screenName: 'log-progress', scenarioName: 'log', colorScheme: 'dark' },
];

const server = await serveDirectory(PREVIEW_DIRECTORY);
const browser = await chromium.launch(getLaunchOptions());
try {
  for (const { screenName, scenarioName, colorScheme } of SCREENSHOTS) {
    const page = await browser.newPage({
      ...PHONE_CONTEXT_OPTIONS,
      colorScheme,
      deviceScaleFactor: 2,
    });
    const app = new AppPage(page, server.url);
    await SCREEN_SCENARIOS[scenarioName](app, async (currentScreenName) => {
      await app.finishAnimations();
      if (currentScreenName !== screenName) return;
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${screenName}.png`),
        clip: APP_AREA,
      });
    });
    await page.close();
  }
} finally {
  await browser.close();
  server.stop();
}

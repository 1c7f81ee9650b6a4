import { expect, test as baseTest } from '@playwright/test';

import { AppPage } from '../support/AppPage.js';
import { PREVIEW_DIRECTORY, serveDirectory } from '../support/browser.js';

export { expect };

export const test = baseTest.extend({
  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
    async ({}, provide) => {
      const server = await serveDirectory(PREVIEW_DIRECTORY);
      await provide(server.url);
      server.stop();
    },
    { scope: 'worker' },
  ],

  /** An AppPage. The test fails if the page throws an uncaught error. */
  app: async ({ page, previewUrl }, provide) => {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.message));
    await provide(new AppPage(page, previewUrl));
    expect(uncaughtErrors).toEqual([]);
  },
});

/** A seed fragment for a user who has already agreed to send questions. */
export const COACH_CONSENT = { settings: { hasCoachConsent: true } };

export function createQuota(usedCount) {
  return { countsByDay: { '2027-01-08': usedCount }, pendingCharge: null };
}

import { AxeBuilder } from '@axe-core/playwright';

import { getViewport } from '../support/browser.js';
import { emulateFontScale } from '../support/fontScale.js';
import { SCREEN_SCENARIOS } from '../support/screenScenarios.js';
import { createEntries } from '../support/seedData.js';
import { expect, test } from './fixtures.js';

/** Runs in the page. Returns the visible texts that overflow their box or the window's width. */
function findClippedTexts() {
  function isInHorizontalScroller(element) {
    if (element === null) return false;
    return (
      getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScroller(element.parentElement)
    );
  }
  function isClipped(element) {
    const { left, right } = element.getBoundingClientRect();
    const isOffScreen = (left < 0 || right > window.innerWidth) && !isInHorizontalScroller(element);
    return isOffScreen || element.scrollWidth > element.clientWidth + 1;
  }
  return [...document.querySelectorAll('[dir="auto"]:not(input, textarea, [aria-hidden="true"] *)')]
    .filter(isClipped)
    .map((element) => element.textContent);
}

async function findSeriousViolations(app) {
  const analysis = new AxeBuilder({ page: app.page }).setLegacyMode().analyze();
  // axe waits on timers, which do not fire while a scenario has the clock paused.
  let results;
  while (!results) results = await Promise.race([analysis, app.page.clock.runFor(1)]);
  return results.violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

for (const [scenarioName, runScenario] of Object.entries(SCREEN_SCENARIOS)) {
  test.describe(`${scenarioName} screens`, () => {
    test("log no console error and request only the app's own files", async ({
      app,
      page,
      previewUrl,
    }) => {
      const problems = [];
      page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
      page.on(
        'request',
        (request) => !request.url().startsWith(previewUrl) && problems.push(request.url()),
      );

      await runScenario(app, () => app.finishAnimations());

      expect(problems).toEqual([]);
    });

    for (const colorScheme of ['light', 'dark']) {
      test(`have no serious axe violation in the ${colorScheme} theme`, async ({ app, page }) => {
        await page.emulateMedia({ colorScheme });
        await runScenario(app, async (screenName) => {
          await app.finishAnimations();
          expect.soft(await findSeriousViolations(app), screenName).toEqual([]);
        });
      });
    }

    test('clip no text at 320 wide with 200% text', async ({ app, page }) => {
      await page.setViewportSize(getViewport(320, 568));
      await emulateFontScale(page, 2);
      await runScenario(app, async (screenName) => {
        await app.finishAnimations();
        expect.soft(await page.evaluate(findClippedTexts), screenName).toEqual([]);
      });
    });
  });
}

test('a four-digit target fits inside the ring at 320 wide with 200% text', async ({
  app,
  page,
}) => {
  await page.setViewportSize(getViewport(320, 568));
  await emulateFontScale(page, 2);
  await app.launch({
    entries: [{ ...createEntries(1, ['french-press'])[0], coffeeG: 100, waterG: 2000, ratio: 20 }],
  });
  await app.tapButton(/^Brew again/);
  await app.tapButton('Start');
  await app.tapButton('Next');
  await app.tapButton('Pause');

  await expect(app.getByTestId('step-target')).toHaveText('2000 g');
  const targetBox = await app.getByTestId('step-target').boundingBox();
  const dialBox = await app.getByTestId('step-target').locator('..').boundingBox();
  expect(targetBox.width).toBeLessThan(dialBox.width * 0.85);
});

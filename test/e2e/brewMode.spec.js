import { expect, test } from './fixtures.js';

const COUNT_IN_MS = 3000;
const HOUR_MS = 3_600_000;
const TAPS_TO_COLD_BREW_STEEP = 5;

test.beforeEach(({ app }) => app.launch());

test.describe('74 s into a V60', () => {
  test.beforeEach(async ({ app }) => {
    await app.startBrew('V60');
    await app.advanceClock(COUNT_IN_MS + 74_000);
  });

  test('the pour guide shows the expected weight and the rate', async ({ app }) => {
    await expect(app.getByTestId('expected-weight')).toHaveText('120 g');
    await expect(app.getText('+50 g at 5 g/s')).toBeVisible();
  });

  test('time spent paused is not counted', async ({ app }) => {
    await app.tapButton('Pause');
    await app.advanceClock(60_000);
    await app.tapButton('Resume');
    await app.advanceClock(2000);

    await expect(app.getByTestId('total-time')).toHaveText('1:16 / 3:00');
  });

  test('a double tap on Next moves one step', async ({ app }) => {
    await app.getButton('Next').dblclick();
    await expect(app.getText('Step 6 of 10')).toBeVisible();
  });

  test('Back restarts the previous step', async ({ app, page }) => {
    await app.tapButton('Back');

    await expect(app.getText('Step 4 of 10')).toBeVisible();
    await expect(page.getByRole('timer')).toHaveText('0:10');
  });

  test('the brew is paused on return from the background', async ({ app }) => {
    await app.stayInBackground(42_000);

    await expect(app.getText('Paused')).toBeVisible();
    await expect(app.getText('You were away for 42 s.')).toBeVisible();
    await expect(app.getByTestId('total-time')).toHaveText('1:14 / 3:00');
  });

  test('catching up adds the time spent in the background', async ({ app }) => {
    await app.stayInBackground(42_000);
    await app.tapButton('Catch up 0:42');

    await expect(app.getByTestId('total-time')).toHaveText('1:56 / 3:00');
    await expect(app.getText('Step 9 of 10')).toBeVisible();
  });

  test('closing asks first, and the brew continues if the user stays', async ({ app }) => {
    await app.tapButton('Close');
    await app.advanceClock(2000);
    await app.tapButton('Keep brewing');

    await expect(app.getByTestId('total-time')).toHaveText('1:16 / 3:00');
  });

  test('a brew that the user left is not offered at the next launch', async ({ app }) => {
    await app.tapButton('Close');
    await app.tapButton('Leave');
    await expect(app.getButton('Brew now')).toBeVisible();
    await app.relaunch();

    await expect(app.getText('V60 is paused')).toHaveCount(0);
  });

  test('a killed app offers the brew back, paused at its step', async ({ app }) => {
    await app.relaunch();
    await app.tapButton(/^V60 is paused/);

    await expect(app.getText('Step 5 of 10')).toBeVisible();
    await expect(app.getButton('Resume')).toBeVisible();
  });
});

test('a 28 s shot stopped at 36 s shows +0:08 and logs 36 s', async ({ app, page }) => {
  await app.startBrew('Espresso', 1);
  await app.tapButton('Next');
  await app.advanceClock(COUNT_IN_MS + 36_000);
  await expect(page.getByRole('timer')).toHaveText('+0:08');

  await app.tapButton('Log this brew');
  await app.tapButton('Save');

  await expect
    .poll(() => app.readStoredEntries())
    .toMatchObject([{ methodId: 'espresso', brewTimeSec: 36 }]);
});

test('saving a finished brew removes Brew mode from the back stack', async ({ app, page }) => {
  await app.startBrew('French Press');
  await app.advanceClock(COUNT_IN_MS + 600_000);
  await app.tapButton('Log this brew');
  await app.tapButton('Save');

  await expect(app.getByTestId('entry-row')).toHaveCount(1);
  await expect(page.getByText('Brew complete')).toHaveCount(0);
});

test('with auto-advance turned off in an earlier launch, a step waits for Next', async ({
  app,
  page,
}) => {
  await app.openTab('Settings');
  await app.getControl('switch', 'Auto-advance').click();
  await app.relaunch();
  await app.startBrew('V60');
  await app.advanceClock(COUNT_IN_MS + 15_000);

  await expect(app.getText('Step 1 of 10')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText('+0:05');
});

test.describe('a cold brew steep', () => {
  test.beforeEach(({ app }) => app.startBrew('Cold Brew', TAPS_TO_COLD_BREW_STEEP));

  test('keeps its ready time across a relaunch', async ({ app }) => {
    await app.relaunch();
    await expect(app.getButton(/^Cold Brew is steeping/)).toContainText(/Ready tomorrow at 07:2\d/);
  });

  test('continues while another brew runs', async ({ app }) => {
    await app.tapButton('Later');
    await app.startBrew('V60');
    await app.tapButton('Close');
    await app.tapButton('Leave');
    await app.relaunch();

    await expect(app.getText('Cold Brew is steeping')).toBeVisible();
  });

  test('reopens when it is ready and continues with the next step', async ({ app }) => {
    await app.advanceClock(17 * HOUR_MS);
    await app.relaunch();
    await app.tapButton(/^Cold Brew is ready/);
    await app.tapButton('Next');

    await expect(app.getControl('heading', 'Filter the concentrate')).toBeVisible();
  });
});

import { createEntries } from '../support/seedData.js';
import { expect, test } from './fixtures.js';

const COUNT_IN_MS = 3000;

/** From the get-ready view: pulls a shot, reports its taste, logs it and returns to Methods. */
async function pullAndLogShot(app, { shotSec, tasteLabel }) {
  await app.tapButton('Start');
  await app.tapStepButton('Next');
  await app.tapButton('Next');
  await app.advanceClock(COUNT_IN_MS + shotSec * 1000);
  await app.tapStepButton('Done');
  await app.selectOption(tasteLabel);
  await app.tapButton('Log this brew');
  await app.tapButton('Save');
  await app.openTab('Methods');
}

test('an espresso is dialled in over three shots without retyping a number', async ({ app }) => {
  await app.launch();
  await app.selectOption('Espresso');
  await app.tapButton(/^Espresso,/);
  await app.tapButton('Brew now');
  await app.getInput('Grind note').fill('12 clicks');
  await app.pauseClock();
  await pullAndLogShot(app, { shotSec: 19, tasteLabel: 'Sour' });

  await app.tapButton(/^Brew again: Espresso/);
  await expect(
    app.getText(
      'It ran 9 s fast and tasted sour: grind one step finer and keep 18 g in, 36 g out.',
    ),
  ).toBeVisible();
  await app.tapButton('Decrease grinder setting');
  await pullAndLogShot(app, { shotSec: 28, tasteLabel: 'Strong' });

  await app.tapButton(/^Brew again: Espresso/);
  await app.tapButton('Apply 40 g');
  await pullAndLogShot(app, { shotSec: 30, tasteLabel: 'Just right' });

  expect(await app.readStoredEntries()).toMatchObject([
    { coffeeG: 18, waterG: 40, grindNote: '11 clicks', brewTimeSec: 30, taste: 'balanced' },
    { coffeeG: 18, waterG: 36, grindNote: '11 clicks', brewTimeSec: 28, taste: 'strong' },
    { coffeeG: 18, waterG: 36, grindNote: '12 clicks', brewTimeSec: 19, taste: 'sour' },
  ]);
});

test.describe('with a logged V60 of 20 g to 300 g', () => {
  const entry = { ...createEntries(1)[0], coffeeG: 20, waterG: 300, ratio: 15, tempC: 94 };

  test.beforeEach(({ app }) => app.launch({ entries: [entry] }));

  test('two taps from launch start a brew whose targets follow its water', async ({ app }) => {
    await app.tapButton(/^Brew again: V60/);
    await app.tapButton('Start');

    await expect(app.getByTestId('step-target')).toHaveText('60 g');
  });

  test('brewing it again from the log makes a new entry with no old rating or notes', async ({
    app,
  }) => {
    await app.openTab('Log');
    await app.getByTestId('entry-row').click();
    await app.tapButton('Brew again');
    await app.pauseClock();
    await app.tapButton('Start');
    await app.advanceClock(COUNT_IN_MS + 190_000);
    await app.tapButton('Log this brew');
    await app.tapButton('Save');

    await expect
      .poll(() => app.readStoredEntries())
      .toMatchObject([
        {
          coffeeG: 20,
          waterG: 300,
          tempC: 94,
          grindNote: entry.grindNote,
          brewTimeSec: 190,
          rating: null,
          notes: '',
        },
        entry,
      ]);
  });

  test('a taste picked on Method detail gives advice at the next get-ready view, after a relaunch', async ({
    app,
  }) => {
    await app.openMethod('V60');
    await expect(app.getText('Last and best brew')).toBeVisible();
    await app.selectOption('Weak');
    await app.relaunch();
    await app.openBrewMode('V60');
    await app.tapButton(/^Apply /);

    await expect(app.getByTestId('brew-parameters')).toContainText(
      /Coffee2[12](\.\d)? gWater300 g/,
    );
  });
});

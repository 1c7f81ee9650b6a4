import { createEntries, createOwnerConfig } from '../support/seedData.js';
import { expect, test } from './fixtures.js';

test.describe('a new entry', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch();
    await app.openLogEditor('V60');
  });

  test('stores what was typed with decimal commas and m:ss', async ({ app }) => {
    await app.getInput('Coffee').fill('18,5');
    await app.getInput('Water').fill('300,5');
    await app.getInput('Temperature').fill('93,5');
    await app.getInput('Brew time').fill('2:45');
    await expect(app.getByTestId('live-ratio')).toHaveText('1:16.2');
    await app.tapButton('Save');

    await expect
      .poll(() => app.readStoredEntries())
      .toMatchObject([
        { coffeeG: 18.5, waterG: 300.5, tempC: 93.5, brewTimeSec: 165, ratio: 16.2 },
      ]);
  });

  test('stores the picked local time in UTC', async ({ app }) => {
    await app.getInput('Date and time').fill('2026-07-04T08:30');
    await app.tapButton('Save');

    await expect(app.getByTestId('entry-row')).toContainText('4 Jul 2026, 08:30');
    expect(await app.readStoredEntries()).toMatchObject([{ brewedAt: '2026-07-04T07:30:00.000Z' }]);
  });

  test('takes the numbers of a newly chosen method, except those already typed', async ({
    app,
  }) => {
    await app.getInput('Coffee').fill('19');
    await app.chooseMethod('Espresso');

    await expect(app.getInput('Coffee')).toHaveValue('19');
    await expect(app.getInput('Yield')).toHaveValue('36');
  });

  test('is stored once after a double tap on Save', async ({ app }) => {
    await app.getButton('Save').dblclick();
    await expect.poll(() => app.readStoredEntries()).toHaveLength(1);
  });

  test('asks before discarding changes and keeps them if the user stays', async ({ app }) => {
    await app.getInput('Tasting notes').fill('Peach');
    await app.tapButton('Cancel');
    await app.tapButton('Keep editing');

    await expect(app.getInput('Tasting notes')).toHaveValue('Peach');
  });

  test('stays open with its draft after a failed write', async ({ app, page }) => {
    await app.getInput('Tasting notes').fill('Peach');
    await page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new Error('Simulated full disk.');
      };
    });
    await app.tapButton('Save');

    await expect(app.getText(/^Not saved\./)).toBeVisible();
    await expect(app.getInput('Tasting notes')).toHaveValue('Peach');
  });
});

test('the add button opens a form that becomes valid once a method is chosen', async ({ app }) => {
  await app.launch();
  await app.openTab('Log');
  await app.tapButton('Add a brew');
  await expect(app.getButton('Save')).toBeDisabled();

  await app.chooseMethod('Cold Brew');

  await expect(app.getButton('Save')).toBeEnabled();
  await expect(app.getText('16 h 5 min')).toBeVisible();
});

test('Delete in the editor removes the entry', async ({ app }) => {
  await app.launch({ entries: createEntries(1) });
  await app.openTab('Log');
  await app.getByTestId('entry-row').click();
  await app.tapButton('Delete');
  await app
    .getControl('dialog', 'Delete this brew?')
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect(app.getText('No brews yet')).toBeVisible();
});

test('a row still opens after a cancelled swipe', async ({ app }) => {
  await app.launch({ entries: createEntries(1) });
  await app.openTab('Log');
  await app.swipeLeft(app.getByTestId('entry-row'));
  await app.tapButton('Cancel');
  await app.getByTestId('entry-row').click();

  await expect(app.getText('Edit brew')).toBeVisible();
});

test('a damaged record is reported and the other entries open', async ({ app }) => {
  await app.launch({
    entries: createEntries(3),
    rawItems: { 'pourwell:entry:truncated': '{"format":1,"da' },
  });
  await app.openTab('Log');

  await expect(app.getText(/^1 damaged entry is kept aside/)).toBeVisible();
  await expect(app.getByTestId('entry-row')).toHaveCount(3);
});

test('search finds entries by their notes', async ({ app }) => {
  await app.launch({ entries: createEntries(10) });
  await app.openTab('Log');
  await app.getControl('searchbox', 'Search notes').fill('PEACH');

  await expect(app.getByTestId('entry-row')).toHaveCount(2);
});

for (const entryCount of [1, 5, 1000]) {
  test(`the progress plot of ${entryCount} brews has a text equivalent and names the best`, async ({
    app,
  }) => {
    await app.launch({ entries: createEntries(entryCount, ['espresso']) });
    await app.openTab('Log');
    await app.tapButton('Filter by method');
    await app.pickMethod('Espresso');

    await expect(
      app.getControl(
        'img',
        new RegExp(`${entryCount} timed brews? took .* aims for 0:28 at 1:2.0`),
      ),
    ).toBeVisible();
    await expect(app.getText('Best brew: 8 Jan 2027, 5 of 5 stars')).toBeVisible();
  });
}

test('a long log mounts a bounded number of rows under another screen', async ({ app, page }) => {
  await app.launch({ entries: createEntries(2000), standIns: createOwnerConfig('lifetime') });
  await app.openTab('Log');
  await app.getByTestId('entry-row').first().click();
  await app.getInput('Tasting notes').fill('Edited');

  expect(await page.getByTestId('entry-row').count()).toBeLessThan(40);
});

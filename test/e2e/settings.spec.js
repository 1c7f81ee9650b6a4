import { createEntries } from '../support/seedData.js';
import { COACH_CONSENT, expect, test } from './fixtures.js';

function createLogText(entries) {
  return JSON.stringify({ format: 1, entries });
}

test('export, then import on a fresh install, gives equal entries', async ({ app, page }) => {
  const entries = createEntries(12);
  entries[0] = { ...entries[0], taste: 'sour', notes: 'Cà phê ☕\n"quoted" <b>text</b>' };
  await app.launch({ entries });
  await app.openTab('Settings');
  const downloadEvent = page.waitForEvent('download');
  await app.tapButton('Export log');
  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('pourwell-log-2027-01-08.json');

  await page.evaluate(() => localStorage.clear());
  await app.relaunch();
  await app.openTab('Settings');
  await app.chooseImportFile(await download.path());
  await app.tapButton('Import');

  await expect.poll(() => app.readStoredEntries()).toEqual(entries);
});

test.describe('an import past the free limit', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch({ entries: createEntries(5) });
    await app.openTab('Settings');
    await app.chooseImportText(createLogText(createEntries(21)));
  });

  test('says so and changes nothing', async ({ app }) => {
    await expect(app.getText(/^It would take your log to 21 entries/)).toBeVisible();
    expect(await app.readStoredEntries()).toHaveLength(5);
  });

  test('continues after Pro is bought', async ({ app }) => {
    await app
      .getControl('dialog', 'This import needs Pro')
      .getByRole('button', { name: 'Go Pro' })
      .click();
    await app.tapButton('Buy');
    await app.tapButton('Import');

    await expect.poll(() => app.readStoredEntries()).toHaveLength(21);
  });
});

test('a bad entry in an import is named with its reason', async ({ app }) => {
  await app.launch();
  await app.openTab('Settings');
  await app.chooseImportText(createLogText([{ ...createEntries(1)[0], coffeeG: 0 }]));

  await expect(
    app.getText('Entry 1 (V60, 8 Jan 2027): coffeeG must be a number from 1 to 100.'),
  ).toBeVisible();
});

test('a file that is not a log is refused', async ({ app }) => {
  await app.launch();
  await app.openTab('Settings');
  await app.chooseImportText('{"name":"shopping list"}');

  await expect(app.getText(/^That file is not a Pourwell log/)).toBeVisible();
});

test('clearing coach history gives no asks back', async ({ app }) => {
  await app.launch({ documents: COACH_CONSENT });
  await app.openCoach('V60');
  await app.sendQuestion('Why is it sour?');
  await expect(app.getText(/^Sample answer/)).toBeVisible();
  await app.openTab('Settings');
  await app.tapButton('Clear coach history');
  await app.tapButton('Clear');
  await app.openTab('Coach');

  await expect(app.getText('No questions yet')).toBeVisible();
  await expect(app.getText('Asks left today: 2/3')).toBeVisible();
});

test('the dark theme is kept across a relaunch', async ({ app }) => {
  await app.launch();
  await app.openTab('Settings');
  await app.selectOption('Dark');
  await app.relaunch();

  await expect(app.getText('V60')).toHaveCSS('color', 'rgb(243, 237, 231)');
});

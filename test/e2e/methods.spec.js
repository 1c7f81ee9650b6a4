import { getMethod } from '../support/seedData.js';
import { expect, test } from './fixtures.js';

test.beforeEach(({ app }) => app.launch());

test('search finds a method by another name, whatever its case and spacing', async ({ app }) => {
  await app.searchMethods('  CAFETIERE ');
  await expect(app.getByTestId('method-row')).toHaveText([/French Press/]);
});

test('a family chip shows only that family', async ({ app }) => {
  await app.selectOption('Stovetop');
  await expect(app.getByTestId('method-row')).toHaveCount(3);
});

test('a search that matches only another family offers to search all families', async ({ app }) => {
  await app.selectOption('Espresso');
  await app.searchMethods('cezve');
  await app.tapButton('Search all families');
  await expect(app.getByTestId('method-row')).toHaveText([/Turkish Coffee/]);
});

test('an essay collapses', async ({ app }) => {
  await app.openMethod('V60');
  await app.tapButton('History');
  await expect(app.getText(getMethod('v60').history)).toHaveCount(0);
});

test('a typed dose scales the card and the steps', async ({ app }) => {
  await app.openMethod('V60');
  await app.getInput('Your dose').fill('17,3');

  await expect(app.getByTestId('recipe-card')).toContainText(/17\.3 g.*288 g.*Bloom58 g/);
  await expect(app.getByTestId('step-row').last()).toContainText('288 g');
});

test('a typed dose carries into Brew mode and its next-step preview', async ({ app }) => {
  await app.openMethod('V60');
  await app.getInput('Your water').fill('300');
  await app.tapButton('Brew now');
  await app.pauseClock();
  await app.tapButton('Start');
  await app.advanceClock(3000 + 12_000);

  await expect(app.getByTestId('step-target')).toHaveText('60 g');
  await expect(app.getByTestId('next-step')).toContainText('120 g');
});

test('a dose outside the range shows a reason and leaves no partial dose in effect', async ({
  app,
}) => {
  await app.openMethod('V60');
  await app.getInput('Your dose').clear();
  await app.getInput('Your dose').pressSequentially('200');

  await expect(app.getText('This brewer works with 10 to 24 g')).toBeVisible();
  await expect(app.getByTestId('recipe-card')).toContainText('Coffee15 g');
});

test('one tap returns to the recipe', async ({ app }) => {
  await app.openMethod('V60');
  await app.tapButton('Increase your dose');
  await expect(app.getInput('Your water')).toHaveValue('267');

  await app.tapButton('Reset to the recipe');

  await expect(app.getInput('Your water')).toHaveValue('250');
});

import { createEntries, createOwnerConfig } from '../support/seedData.js';
import { expect, test } from './fixtures.js';

for (const buttonName of ['Buy', 'Close']) {
  test(`the 21st entry's draft is intact after ${buttonName} on the Paywall`, async ({ app }) => {
    await app.launch({ entries: createEntries(20) });
    await app.openLogEditor('V60');
    await app.getInput('Tasting notes').fill('Peach');
    await app.tapButton('Save');
    await expect(app.getText('Your log is full')).toBeVisible();
    await app.tapButton(buttonName);

    await expect(app.getInput('Tasting notes')).toHaveValue('Peach');
  });
}

for (const [billingMode, expectedMessage] of [
  ['refuse', /^The payment was refused/],
  ['cancel', /^Purchase cancelled/],
]) {
  test(`the user stays free and sees a message when billing is set to ${billingMode}`, async ({
    app,
  }) => {
    await app.launch({ standIns: { billingMode } });
    await app.openPaywall();
    await app.tapButton('Buy');
    await expect(app.getText(expectedMessage)).toBeVisible();
    await app.tapButton('Close');

    await expect(app.getText('Free plan')).toBeVisible();
  });
}

test('Buy is disabled while prices load', async ({ app }) => {
  await app.launch({ standIns: { billingMode: 'slow' } });
  await app.pauseClock();
  await app.openPaywall();

  await expect(app.getText('Loading prices…')).toBeVisible();
  await expect(app.getButton('Buy')).toBeDisabled();
});

test('prices that failed to load can be retried', async ({ app }) => {
  await app.launch({ standIns: { billingMode: 'offline' } });
  await app.openPaywall();
  await app.setStandInMode('Succeed');
  await app.tapButton('Try again');

  await expect(app.getButton('Buy')).toBeEnabled();
});

test('a purchase interrupted by a kill is completed at the next launch', async ({ app }) => {
  await app.launch();
  await app.openPaywall();
  await app.setStandInMode('Slow');
  await app.pauseClock();
  await app.tapButton('Buy');
  await expect(app.getText('Waiting for the store…')).toBeVisible();
  await app.relaunch();
  await app.openTab('Settings');

  await expect(app.getText('Pourwell Pro, Yearly')).toBeVisible();
});

test('Restore forgives stray spaces and returns past the Paywall', async ({ app }) => {
  await app.launch();
  await app.openPaywall();
  await app.restorePurchase('  TEST- LIFETIME ');

  await expect(app.getText('Pourwell Pro, Lifetime')).toBeVisible();
  await expect(app.getText('TEST-LIFETIME')).toBeVisible();
});

test('an unknown reference shows an inline error and keeps Pro', async ({ app }) => {
  await app.launch({ standIns: createOwnerConfig('yearly') });
  await app.openTab('Settings');
  await app.restorePurchase('ABC-123');
  await expect(app.getText(/^No purchase has that reference/)).toBeVisible();
  await app.tapButton('Go back');

  await expect(app.getText('Pourwell Pro, Yearly')).toBeVisible();
});

test('a subscriber who buys Lifetime is told to cancel the subscription', async ({ app }) => {
  await app.launch({ standIns: createOwnerConfig('monthly') });
  await app.openTab('Settings');
  await app.tapButton('Change plan');
  await app.selectOption(/^Lifetime/);
  await app.tapButton('Buy');

  await expect(app.getButton('Cancel subscription')).toBeVisible();
});

test('the dev panel can report an expiry in the past', async ({ app }) => {
  await app.launch({ standIns: createOwnerConfig('yearly') });
  await app.tapButton('Dev panel');
  await app.getInput('Days since expiry').fill('7');
  await app.tapButton('Expire Pro and relaunch');
  await app.openTab('Settings');

  await expect(app.getText(/^Pro ended on 1 Jan 2027/)).toBeVisible();
});

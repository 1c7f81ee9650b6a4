import { createEntries } from './seedData.js';

// Together the tours reach every screen. Each calls `inspect(screenName)` at every stop.

async function tourReference(app, inspect) {
  await app.launch({ entries: createEntries(14) });
  await inspect('methods');
  await app.searchMethods('teapot');
  await inspect('methods-no-results');
  await app.openMethod('V60');
  await app.getText(/^Last /).waitFor();
  await inspect('method-detail');
  await app.getText('Water over time').evaluate((node) => node.scrollIntoView({ block: 'center' }));
  await inspect('method-steps');
  await app.getText('History').evaluate((node) => node.scrollIntoView());
  await inspect('method-essays');
  await app.selectOption('Weak');
  await app.getButton('Ask coach for more').scrollIntoViewIfNeeded();
  await inspect('method-taste');
  await app.tapButton('Brew now');
  await inspect('get-ready-with-advice');
}

async function tourPourOver(app, inspect) {
  await app.launch();
  await app.openBrewMode('V60');
  await inspect('get-ready');
  await app.pauseClock();
  await app.tapButton('Start');
  await inspect('count-in');
  await app.advanceClock(3000 + 22_000);
  await inspect('brew-wait');
  await app.advanceClock(51_500);
  await inspect('brew-pour');
  await app.stayInBackground(42_000);
  await inspect('brew-returned');
  await app.tapButton('Close');
  await inspect('brew-leave');
}

async function tourEspresso(app, inspect) {
  await app.launch();
  await app.startBrew('Espresso');
  await inspect('brew-untimed');
  await app.tapStepButton('Next');
  await app.tapButton('Next');
  await app.advanceClock(3000 + 36_000);
  await inspect('brew-overrun');
  await app.tapButton('Done');
  await app.selectOption('Bitter');
  await inspect('brew-summary');
}

async function tourSteep(app, inspect) {
  await app.launch();
  await app.startBrew('Cold Brew', 5);
  await app.advanceClock(3 * 3600_000);
  await inspect('brew-steep');
  await app.page.clock.resume();
  await app.tapButton('Later');
  await inspect('methods-steeping');
}

async function tourLog(app, inspect) {
  await app.launch({ entries: createEntries(17) });
  await app.openTab('Log');
  await app.getByTestId('entry-row').first().waitFor();
  await inspect('log');
  await app.getByTestId('entry-row').first().click();
  await inspect('log-editor');
  await app.getInput('Coffee').fill('0');
  await app.getInput('Water').fill('1,000');
  await inspect('log-editor-errors');
  await app.tapButton('Delete');
  await inspect('log-delete');
  await app.tapButton('Cancel');
  await app.tapButton('Close');
  await app.tapButton('Discard');
  await app.tapButton('Filter by method');
  await inspect('method-picker');
  await app.pickMethod('V60');
  await app.getByTestId('progress-card').scrollIntoViewIfNeeded();
  await inspect('log-progress');
}

async function tourCoach(app, inspect) {
  await app.launch({ standIns: { coachMode: 'fail' } });
  await app.openTab('Coach');
  await inspect('coach-empty');
  await app.chooseMethod('Espresso');
  await app.sendQuestion('Why does my shot run so fast?');
  await inspect('coach-consent');
  await app.tapButton('Agree and send');
  await app.getButton('Retry').scrollIntoViewIfNeeded();
  await inspect('coach-failed');
  await app.setStandInMode('Answer');
  await app.tapButton('Retry');
  await app.getText(/^Sample answer/).waitFor();
  await inspect('coach');
}

async function tourSettings(app, inspect) {
  await app.launch();
  await app.openTab('Log');
  await inspect('log-empty');
  await app.openTab('Settings');
  await inspect('settings');
  const [validEntry, otherEntry] = createEntries(2);
  await app.chooseImportText(
    JSON.stringify({ format: 1, entries: [validEntry, { ...otherEntry, coffeeG: 0 }] }),
  );
  await app.getButton('Import').waitFor();
  await inspect('import-preview');
  await app.tapButton('Cancel');
  for (const title of ['Privacy', 'Terms', 'Font licence']) {
    await app.tapButton(title);
    await inspect(title.toLowerCase().replace(' ', '-'));
    await app.tapButton('Go back');
  }
  await app.tapButton('Go Pro');
  await inspect('paywall');
  await app.restorePurchase('ABC-123');
  await inspect('restore');
  await app.tapButton('Go back');
  await app.tapButton('Buy');
  await inspect('settings-pro');
}

export const SCREEN_TOURS = {
  reference: tourReference,
  'pour over': tourPourOver,
  espresso: tourEspresso,
  steep: tourSteep,
  log: tourLog,
  coach: tourCoach,
  settings: tourSettings,
};

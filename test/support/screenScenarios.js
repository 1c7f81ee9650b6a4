import { createEntries } from './seedData.js';

// Together the scenarios reach every screen. Each calls `inspectScreen(screenName)` on each one.

async function runReferenceScenario(app, inspectScreen) {
  await app.launch({ entries: createEntries(14) });
  await inspectScreen('methods');
  await app.searchMethods('teapot');
  await inspectScreen('methods-no-results');
  await app.openMethod('V60');
  await app.getText(/^Last /).waitFor();
  await inspectScreen('method-detail');
  await app.getText('Water over time').evaluate((node) => node.scrollIntoView({ block: 'center' }));
  await inspectScreen('method-steps');
  await app.getText('History').evaluate((node) => node.scrollIntoView());
  await inspectScreen('method-essays');
  await app.selectOption('Weak');
  await app.getButton('Ask coach for more').scrollIntoViewIfNeeded();
  await inspectScreen('method-taste');
  await app.tapButton('Brew now');
  await inspectScreen('get-ready-with-advice');
}

async function runPourOverScenario(app, inspectScreen) {
  await app.launch();
  await app.openBrewMode('V60');
  await inspectScreen('get-ready');
  await app.pauseClock();
  await app.tapButton('Start');
  await inspectScreen('count-in');
  await app.advanceClock(3000 + 22_000);
  await inspectScreen('brew-wait');
  await app.advanceClock(51_500);
  await inspectScreen('brew-pour');
  await app.stayInBackground(42_000);
  await inspectScreen('brew-returned');
  await app.tapButton('Close');
  await inspectScreen('brew-leave');
}

async function runEspressoScenario(app, inspectScreen) {
  await app.launch();
  await app.startBrew('Espresso');
  await inspectScreen('brew-untimed');
  await app.tapStepButton('Next');
  await app.tapButton('Next');
  await app.advanceClock(3000 + 36_000);
  await inspectScreen('brew-overrun');
  await app.tapButton('Done');
  await app.selectOption('Bitter');
  await inspectScreen('brew-summary');
}

async function runSteepScenario(app, inspectScreen) {
  await app.launch();
  await app.startBrew('Cold Brew', 5);
  await app.advanceClock(3 * 3600_000);
  await inspectScreen('brew-steep');
  await app.page.clock.resume();
  await app.tapButton('Later');
  await inspectScreen('methods-steeping');
}

async function runLogScenario(app, inspectScreen) {
  await app.launch({ entries: createEntries(17) });
  await app.openTab('Log');
  await app.getByTestId('entry-row').first().waitFor();
  await inspectScreen('log');
  await app.getByTestId('entry-row').first().click();
  await inspectScreen('log-editor');
  await app.getInput('Coffee').fill('0');
  await app.getInput('Water').fill('1,000');
  await inspectScreen('log-editor-errors');
  await app.tapButton('Delete');
  await inspectScreen('log-delete');
  await app.tapButton('Cancel');
  await app.tapButton('Close');
  await app.tapButton('Discard');
  await app.tapButton('Filter by method');
  await inspectScreen('method-picker');
  await app.pickMethod('V60');
  await app.getByTestId('progress-card').scrollIntoViewIfNeeded();
  await inspectScreen('log-progress');
}

async function runCoachScenario(app, inspectScreen) {
  await app.launch({ standIns: { coachMode: 'fail' } });
  await app.openTab('Coach');
  await inspectScreen('coach-empty');
  await app.chooseMethod('Espresso');
  await app.sendQuestion('Why does my shot run so fast?');
  await inspectScreen('coach-consent');
  await app.tapButton('Agree and send');
  await app.getButton('Retry').scrollIntoViewIfNeeded();
  await inspectScreen('coach-failed');
  await app.setStandInMode('Answer');
  await app.tapButton('Retry');
  await app.getText(/^Sample answer/).waitFor();
  await inspectScreen('coach');
}

async function runSettingsScenario(app, inspectScreen) {
  await app.launch();
  await app.openTab('Log');
  await inspectScreen('log-empty');
  await app.openTab('Settings');
  await inspectScreen('settings');
  const [validEntry, otherEntry] = createEntries(2);
  await app.chooseImportText(
    JSON.stringify({ format: 1, entries: [validEntry, { ...otherEntry, coffeeG: 0 }] }),
  );
  await app.getButton('Import').waitFor();
  await inspectScreen('import-preview');
  await app.tapButton('Cancel');
  for (const title of ['Privacy', 'Terms', 'Font licence']) {
    await app.tapButton(title);
    await inspectScreen(title.toLowerCase().replace(' ', '-'));
    await app.tapButton('Go back');
  }
  await app.tapButton('Go Pro');
  await inspectScreen('paywall');
  await app.restorePurchase('ABC-123');
  await inspectScreen('restore');
  await app.tapButton('Go back');
  await app.tapButton('Buy');
  await inspectScreen('settings-pro');
}

export const SCREEN_SCENARIOS = {
  reference: runReferenceScenario,
  'pour over': runPourOverScenario,
  espresso: runEspressoScenario,
  steep: runSteepScenario,
  log: runLogScenario,
  coach: runCoachScenario,
  settings: runSettingsScenario,
};

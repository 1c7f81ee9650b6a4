import { createEntries, createOwnerConfig, getMethod, METHODS } from '../support/seedData.js';
import { COACH_CONSENT, createQuota, expect, test } from './fixtures.js';

async function saveV60Entry(app) {
  await app.openTab('Methods');
  await app.openLogEditor('V60');
  await app.tapButton('Save');
}

async function sendAnsweredQuestions(app, questionCount) {
  for (let questionNumber = 1; questionNumber <= questionCount; questionNumber += 1) {
    await app.sendQuestion(`Question ${questionNumber}`);
    await expect(
      app.getByTestId('ask-card').filter({ hasText: `Question ${questionNumber}` }),
    ).toContainText('Sample answer');
  }
}

test('Acceptance check 1: Browse methods', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 2400 });
  await app.launch();

  await expect(app.getByTestId('method-row')).toHaveCount(25);
  await expect(app.getByTestId('method-row')).toContainText(METHODS.map(({ name }) => name));
  await expect(page.getByRole('heading')).toHaveText([
    'Pour over',
    'Immersion',
    'Espresso',
    'Stovetop',
    'Cold brew',
    'Ceremony',
  ]);
});

test('Acceptance check 2: Recipe card', async ({ app }) => {
  const { theory, pairing, history, mistakes } = getMethod('v60');
  await app.launch();
  await app.openMethod('V60');

  await expect(app.getByTestId('recipe-card')).toContainText(
    'Coffee 15 g Water 250 g Ratio 1:16.7 Grind Medium-fine like table salt Temperature 100 °C 212 °F Bloom 50 g 45 s',
    { useInnerText: true },
  );
  await expect(app.getByTestId('step-row')).toHaveCount(10);
  for (const text of [theory, pairing, history, ...mistakes]) {
    await expect(app.getText(text)).toBeVisible();
  }
});

test('Acceptance check 3: Log from recipe', async ({ app }) => {
  await app.launch();
  await saveV60Entry(app);

  await expect(app.getByTestId('entry-row')).toHaveText([/V60.*1:16\.7/]);
  await expect(app.getText('1 of 20 entries')).toBeVisible();
});

test('Acceptance check 4: Ratio validation', async ({ app }) => {
  await app.launch();
  await app.openLogEditor('V60');
  await app.getInput('Coffee').fill('0');

  await expect(app.getText('Must be between 1 and 100 g')).toBeVisible();
  await expect(app.getButton('Save')).toBeDisabled();
});

test('Acceptance check 5: Edit and delete', async ({ app }) => {
  await app.launch({ entries: createEntries(1) });
  await app.openTab('Log');
  await app.getByTestId('entry-row').click();
  await app.selectOption('4 stars');
  await app.tapButton('Save');
  await expect(app.getByTestId('entry-row')).toHaveAccessibleName(/4 of 5 stars/);

  await app.swipeLeft(app.getByTestId('entry-row'));
  await app.tapButton('Delete');

  await expect(app.getText('No brews yet')).toBeVisible();
  expect(await app.readStoredEntries()).toEqual([]);
});

test('Acceptance check 6: Free log cap', async ({ app }) => {
  await app.launch({ entries: createEntries(20) });
  await saveV60Entry(app);

  await expect(app.getText('Your log is full')).toBeVisible();
  expect(await app.readStoredEntries()).toHaveLength(20);
});

test('Acceptance check 7: Coach quota', async ({ app }) => {
  await app.launch({ documents: COACH_CONSENT });
  await app.openCoach('V60');
  await sendAnsweredQuestions(app, 3);
  await expect(app.getText('Asks left today: 0/3')).toBeVisible();

  await app.sendQuestion('Question 4');

  await expect(app.getText('No asks left today')).toBeVisible();
});

test('Acceptance check 8: Daily reset', async ({ app, page }) => {
  await app.launch({ documents: { quota: createQuota(3) } });
  await app.openTab('Coach');
  await expect(app.getText('Asks left today: 0/3')).toBeVisible();

  await app.setVisibility('hidden');
  await page.clock.setSystemTime('2027-01-09T15:25:00Z');
  await app.setVisibility('visible');

  await expect(app.getText('Asks left today: 3/3')).toBeVisible();
});

test('Acceptance check 9: Offline coach', async ({ app }) => {
  await app.launch({
    documents: { ...COACH_CONSENT, quota: createQuota(1) },
    standIns: { coachMode: 'offline' },
  });
  await app.openCoach('V60');
  await app.sendQuestion('Why is it sour?');

  await expect(app.getText("You're offline — try again when connected")).toBeVisible();
  await expect(app.getText('Asks left today: 2/3')).toBeVisible();
  await expect(app.getInput('Your question')).toHaveValue('Why is it sour?');
});

test('Acceptance check 10: Payload', async ({ app }) => {
  await app.launch({ entries: createEntries(5), documents: COACH_CONSENT });
  await app.openCoach('V60');
  await app.sendQuestion('Why is it sour?');
  await app.tapButton('Dev panel');

  await expect(app.getByTestId('last-coach-request')).toHaveText(
    '{"method":"V60","question":"Why is it sour?"}',
  );
});

test('Acceptance check 11: Pro purchase', async ({ app }) => {
  await app.launch({ entries: createEntries(20), documents: COACH_CONSENT });
  await app.openPaywall();
  await app.selectOption(/^Yearly/);
  await app.tapButton('Buy');

  await saveV60Entry(app);
  await expect.poll(() => app.readStoredEntries()).toHaveLength(21);
  await app.openCoach('V60');
  await sendAnsweredQuestions(app, 5);
  await expect(app.getText(/Asks left today/)).toHaveCount(0);
});

test('Acceptance check 12: Lapsed Pro', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 2400 });
  await app.launch({ entries: createEntries(25), standIns: createOwnerConfig('yearly', 1) });
  await app.openTab('Settings');
  await expect(app.getText('Pourwell Pro, Yearly')).toBeVisible();

  await page.clock.setSystemTime('2027-01-13T15:25:00Z');
  await app.relaunch();
  await app.openTab('Log');
  await expect(app.getByTestId('entry-row')).toHaveCount(25);
  await expect(app.getText('25 of 20 entries')).toBeVisible();
  await saveV60Entry(app);

  await expect(app.getText('Your log is full')).toBeVisible();
});

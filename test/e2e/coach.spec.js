import { COACH_CONSENT, createQuota, expect, test } from './fixtures.js';

test('"Ask coach" opens with the method selected and starters for its family', async ({ app }) => {
  await app.launch();
  await app.openMethod('Lungo');
  await app.tapButton('Ask coach');
  await app.tapButton('Why does my shot run so fast?');

  await expect(app.getButton('Method: Lungo')).toBeVisible();
  await expect(app.getInput('Your question')).toHaveValue('Why does my shot run so fast?');
});

test('declining the consent dialog sends nothing and costs no ask', async ({ app }) => {
  await app.launch();
  await app.openCoach('V60');
  await app.sendQuestion('Why is it sour?');
  await app.tapButton('Not now');
  await expect(app.getText('Asks left today: 3/3')).toBeVisible();
  await app.tapButton('Dev panel');

  await expect(app.getByTestId('last-coach-request')).toHaveText('None yet');
});

test('a question of 501 characters cannot be sent', async ({ app }) => {
  await app.launch();
  await app.openCoach('V60');
  await app.getInput('Your question').fill('a'.repeat(501));

  await expect(app.getText('Must be 500 characters or fewer')).toBeVisible();
  await expect(app.getButton('Send')).toBeDisabled();
});

test('the counter turns over at local midnight while the app is open', async ({ app }) => {
  await app.launch({ documents: { quota: createQuota(3) } });
  await app.openTab('Coach');
  await app.page.clock.pauseAt('2027-01-08T23:59:59Z');
  await expect(app.getText('Asks left today: 0/3')).toBeVisible();

  await app.advanceClock(1000);

  await expect(app.getText('Asks left today: 3/3')).toBeVisible();
});

test('markup in an answer stays text', async ({ app }) => {
  const answer = '<b>Grind finer</b> [guide](https://example.com)';
  const ask = {
    id: 'ask-1',
    methodId: 'v60',
    question: 'Why?',
    answer,
    status: 'answered',
    askedAt: '2027-01-08T08:00:00.000Z',
    localDay: '2027-01-08',
  };
  await app.launch({ asks: [ask] });
  await app.openTab('Coach');

  await expect(app.getText(answer)).toBeVisible();
});

test.describe('an ask that gets no reply', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch({ documents: COACH_CONSENT, standIns: { coachMode: 'timeout' } });
    await app.openCoach('V60');
    await app.sendQuestion('Why is it sour?');
    await expect(app.getText('The coach is thinking…')).toBeVisible();
    await expect(app.getText('Asks left today: 2/3')).toBeVisible();
  });

  test('fails after 20 s and is refunded', async ({ app }) => {
    await app.advanceClock(20_000);

    await expect(app.getText('The coach took too long to answer.')).toBeVisible();
    await expect(app.getText('Asks left today: 3/3')).toBeVisible();
  });

  test('is failed and refunded after a kill', async ({ app }) => {
    await app.relaunch();
    await app.openTab('Coach');

    await expect(app.getButton('Retry')).toBeVisible();
    await expect(app.getText('Asks left today: 3/3')).toBeVisible();
  });

  test('is answered in the same row by Retry', async ({ app }) => {
    await app.advanceClock(20_000);
    await app.setStandInMode('Answer');
    await app.tapButton('Retry');

    await expect(app.getByTestId('ask-card')).toHaveText([/Sample answer/]);
    await expect(app.getText('Asks left today: 2/3')).toBeVisible();
  });
});

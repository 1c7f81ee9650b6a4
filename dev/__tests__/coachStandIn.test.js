import { createMemoryStorage } from '../../test/support/memoryStorage.js';
import { createCoachStandIn } from '../coachStandIn.js';
import { createStandInStore } from '../standInStore.js';

let standInStore;

async function askInMode(coachMode) {
  await standInStore.getState().updateConfig({ coachMode });
  const answerPromise = createCoachStandIn(standInStore).ask('V60', 'Why is it sour?');
  const [answer] = await Promise.all([answerPromise, jest.runAllTimersAsync()]);
  return answer;
}

beforeEach(() => {
  jest.useFakeTimers();
  standInStore = createStandInStore(createMemoryStorage());
});

afterEach(() => jest.useRealTimers());

test('the answer is marked as a sample', async () => {
  expect(await askInMode('answer')).toMatch(/^Sample answer/);
});

test('the last request body is recorded for the dev panel', async () => {
  await askInMode('answer');
  expect(standInStore.getState().lastCoachRequestBody).toBe(
    '{"method":"V60","question":"Why is it sour?"}',
  );
});

test.each([
  ['fail', 'badResponse'],
  ['timeout', 'timeout'],
  ['offline', 'offline'],
])('coachMode %s rejects with %s', async (coachMode, code) => {
  await expect(askInMode(coachMode)).rejects.toMatchObject({ code });
});

import { buildAsk, encodeCollection } from '../../../test/support/recordFactories.js';
import {
  createSimulatedDevice,
  DAY_MS,
  HOUR_MS,
  launchWithItems,
} from '../../../test/support/simulatedDevice.js';
import { createDeferred, flushPromises } from '../../../test/support/simulatedProcess.js';
import { CodedError } from '../../domain/CodedError.js';
import { getRemainingAskCount } from '../../domain/quota.js';

const QUESTION = 'Why is it sour?';
const TODAY = '2027-01-08';
const TOMORROW = '2027-01-09';

let device;
let app;

function getRemainingCount(localDay = TODAY) {
  return getRemainingAskCount(app.coach.quota, localDay);
}

function sendQuestion(question = QUESTION) {
  return app.coach.sendQuestion('v60', question);
}

async function exhaustQuota() {
  for (let askIndex = 0; askIndex < 3; askIndex += 1) await sendQuestion();
}

function sendFailingQuestion(code = 'timeout') {
  device.coachClient.ask.mockRejectedValueOnce(new CodedError(code, 'Simulated failure.'));
  return sendQuestion();
}

/** Sends a question with a fault injected, then relaunches without it. */
async function sendWithFaultAndRelaunch(...faultArgs) {
  device.injectFault(...faultArgs);
  await device.settleAction(sendQuestion());
  device.clearFaults();
  app = await device.launchApp();
}

beforeEach(async () => {
  device = createSimulatedDevice({ coachClient: { ask: jest.fn(async () => 'Grind finer.') } });
  app = await device.launchApp();
});

describe('sending', () => {
  test('the client receives only the method name and the trimmed question', async () => {
    await app.coach.sendQuestion('french-press', `  ${QUESTION}\n`);
    expect(device.coachClient.ask.mock.calls).toEqual([['French Press', QUESTION]]);
  });

  test('history is newest first and survives a relaunch', async () => {
    await sendQuestion('First?');
    device.advanceTime(1000);
    await sendQuestion('Second?');
    expect((await device.launchApp()).coach.asks).toMatchObject([
      { question: 'Second?', answer: 'Grind finer.', status: 'answered', localDay: TODAY },
      { question: 'First?' },
    ]);
  });

  test('a question of 500 characters is sent', async () => {
    await expect(sendQuestion('🍑'.repeat(500))).resolves.toMatchObject({ status: 'answered' });
  });

  test.each([
    ['a blank question', ' \n'],
    ['501 characters', 'x'.repeat(501)],
  ])('%s is rejected', async (_, question) => {
    await expect(sendQuestion(question)).rejects.toMatchObject({ code: 'invalidQuestion' });
  });

  test('only one ask is in flight', async () => {
    const results = await Promise.allSettled([sendQuestion(), sendQuestion()]);
    expect(results).toMatchObject([{ status: 'fulfilled' }, { reason: { code: 'inFlight' } }]);
    expect(getRemainingCount()).toBe(2);
  });

  test.each(['pourwell:quota', 'pourwell:ask:'])(
    'nothing is sent or counted if %s cannot be stored',
    async (key) => {
      await sendWithFaultAndRelaunch('storage.multiSet', 'reject', key);
      expect(device.coachClient.ask).not.toHaveBeenCalled();
      expect(getRemainingCount()).toBe(3);
    },
  );

  test('a build with no coach counts nothing', async () => {
    device.coachClient = null;
    app = await device.launchApp();
    await expect(sendQuestion()).rejects.toMatchObject({ code: 'notConfigured' });
    expect(getRemainingCount()).toBe(3);
  });
});

describe('with three asks used', () => {
  beforeEach(exhaustQuota);

  test('a fourth ask is not sent', async () => {
    await expect(sendQuestion()).rejects.toMatchObject({ code: 'quotaExceeded' });
    expect(device.coachClient.ask).toHaveBeenCalledTimes(3);
  });

  test('an ask that precedes loading is not sent', async () => {
    app = device.spawnApp();
    await expect(sendQuestion()).rejects.toMatchObject({ code: 'quotaExceeded' });
  });

  test('an unreadable quota gives no asks', async () => {
    device.injectFault('storage.getItem', 'reject', 'pourwell:quota');
    app = await device.launchApp();
    await expect(sendQuestion()).rejects.toThrow('Injected fault');
    expect(app.coach.status).toBe('error');
  });

  test.each([
    [0, 12 * HOUR_MS - 1, 0],
    [0, 12 * HOUR_MS, 3],
    [-480, 20 * HOUR_MS - 1, 0],
    [-480, 20 * HOUR_MS, 3],
  ])(
    'at a UTC offset of %d minutes, %d ms after 12:00 UTC, %d asks remain',
    (utcOffsetMinutes, delayMs, expectedCount) => {
      device.clock.utcOffsetMinutes = utcOffsetMinutes;
      device.advanceTime(delayMs);
      app.clock.refreshClock();
      expect(getRemainingCount(app.clock.localDay)).toBe(expectedCount);
    },
  );

  test('moving the date forward and back gives no asks for the first day', async () => {
    device.clock.wallMs += DAY_MS;
    await sendQuestion();
    device.clock.wallMs -= DAY_MS;
    await expect(sendQuestion()).rejects.toMatchObject({ code: 'quotaExceeded' });
  });

  test('clearing history gives no asks back', async () => {
    await app.coach.clearHistory();
    app = await device.launchApp();
    expect(app.coach.asks).toEqual([]);
    expect(getRemainingCount()).toBe(0);
  });

  test('Pro removes the limit', async () => {
    await app.entitlement.buyPlan('yearly');
    await expect(sendQuestion()).resolves.toMatchObject({ status: 'answered' });
  });
});

describe('failures', () => {
  test.each(['timeout', 'busy', 'badResponse'])('%s is failed and refunded once', async (code) => {
    await sendQuestion();
    await expect(sendFailingQuestion(code)).resolves.toMatchObject({
      status: 'failed',
      failureCode: code,
    });
    expect(getRemainingCount()).toBe(2);
    app = await device.launchApp();
    expect(getRemainingCount()).toBe(2);
  });

  test('an offline ask is not counted and leaves no row', async () => {
    await expect(sendFailingQuestion('offline')).rejects.toMatchObject({ code: 'offline' });
    expect([getRemainingCount(), app.coach.asks]).toEqual([3, []]);
    app = await device.launchApp();
    expect([getRemainingCount(), app.coach.asks]).toEqual([3, []]);
  });

  test('a failure after midnight is refunded to the day on which it was counted', async () => {
    const response = createDeferred();
    device.coachClient.ask.mockReturnValueOnce(response.promise);
    const askPromise = sendQuestion();
    await flushPromises();
    expect(getRemainingCount(TODAY)).toBe(2);

    device.advanceTime(DAY_MS);
    response.reject(new CodedError('timeout', 'Simulated failure.'));
    await askPromise;
    expect([getRemainingCount(TODAY), getRemainingCount(TOMORROW)]).toEqual([3, 3]);
  });

  test('an ask left pending by a kill is failed and refunded, and not sent again', async () => {
    await sendWithFaultAndRelaunch('coachClient.ask', 'killAfter');
    expect(app.coach.asks).toMatchObject([{ status: 'failed', failureCode: 'interrupted' }]);
    expect(getRemainingCount()).toBe(3);
    expect(device.coachClient.ask).toHaveBeenCalledTimes(1);
  });

  test('an interrupted ask is refunded once over several launches', async () => {
    await sendQuestion();
    await sendWithFaultAndRelaunch('coachClient.ask', 'killAfter');
    await sendQuestion();
    app = await device.launchApp();
    expect(getRemainingCount()).toBe(1);
  });

  test('an answer stored just before a kill stays counted, also after clearing history', async () => {
    await sendWithFaultAndRelaunch('storage.multiSet', 'killAfter', '"answered"');
    await app.coach.clearHistory();
    app = await device.launchApp();
    expect(getRemainingCount()).toBe(2);
  });
});

describe('retrying', () => {
  test('a retry reuses the row and counts on the day of the retry', async () => {
    const ask = await sendFailingQuestion();
    device.advanceTime(DAY_MS);
    await app.coach.retryAsk(ask);
    expect(app.coach.asks).toMatchObject([{ id: ask.id, status: 'answered', localDay: TOMORROW }]);
    expect([getRemainingCount(TODAY), getRemainingCount(TOMORROW)]).toEqual([3, 2]);
  });

  test('a retry with no asks left is rejected', async () => {
    const ask = await sendFailingQuestion();
    await exhaustQuota();
    await expect(app.coach.retryAsk(ask)).rejects.toMatchObject({ code: 'quotaExceeded' });
  });

  test('an offline retry keeps its row', async () => {
    const ask = await sendFailingQuestion();
    device.coachClient.ask.mockRejectedValueOnce(new CodedError('offline', 'Simulated failure.'));
    await app.coach.retryAsk(ask);
    expect(app.coach.asks).toMatchObject([{ id: ask.id, failureCode: 'offline' }]);
  });
});

describe('with Pro', () => {
  test('asks are not counted', async () => {
    await app.entitlement.buyPlan('yearly');
    await sendQuestion();
    expect(getRemainingCount()).toBe(3);
  });

  test('a failure refunds nothing', async () => {
    await sendQuestion();
    await app.entitlement.buyPlan('yearly');
    await sendFailingQuestion();
    expect(getRemainingCount()).toBe(2);
  });

  test('the retry of an interrupted free ask is not counted', async () => {
    await sendWithFaultAndRelaunch('coachClient.ask', 'killAfter');
    await app.entitlement.buyPlan('yearly');
    await app.coach.retryAsk(app.coach.asks[0]);
    app = await device.launchApp();
    expect(getRemainingCount()).toBe(3);
  });
});

test('a full history drops its oldest ask', async () => {
  const asks = Array.from({ length: 2000 }, (_, index) => buildAsk(index));
  ({ device, app } = await launchWithItems(encodeCollection('ask', asks)));
  await sendQuestion();
  expect(app.coach.asks).toHaveLength(2000);
  expect(device.storage.items.has('pourwell:ask:ask-0')).toBe(false);
});

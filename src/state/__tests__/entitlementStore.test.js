import { createPurchase, TEST_REFERENCES } from '../../../dev/billingStandIn.js';
import { createSimulatedDevice, DAY_MS, START_MS } from '../../../test/support/simulatedDevice.js';
import { createDeferred, flushPromises } from '../../../test/support/simulatedProcess.js';

const MONTH_MS = 30 * DAY_MS;

let device;
let app;

async function relaunchAfter(durationMs) {
  device.advanceTime(durationMs);
  app = await device.launchApp();
}

function countStoreChecks() {
  return device.listCalls('billing.getEntitlement').length;
}

function setBillingMode(billingMode) {
  return device.configureBilling({ billingMode });
}

async function killDuringPurchase() {
  device.injectFault('billing.buy', 'killAfter');
  await device.settleAction(app.entitlement.buyPlan('yearly'));
  device.clearFaults();
}

beforeEach(async () => {
  device = createSimulatedDevice();
  app = await device.launchApp();
});

describe('buying', () => {
  test.each(['monthly', 'yearly', 'lifetime'])(
    '%s gives Pro, also after an offline relaunch',
    async (plan) => {
      await app.entitlement.buyPlan(plan);
      expect(await app.entitlement.checkIsPro()).toBe(true);
      await setBillingMode('offline');
      await relaunchAfter(2 * DAY_MS);
      expect(await app.entitlement.checkIsPro()).toBe(true);
    },
  );

  test.each([
    ['cancel', 'cancelled'],
    ['refuse', 'refused'],
    ['offline', 'offline'],
  ])('in store mode %s the user stays free', async (billingMode, code) => {
    await setBillingMode(billingMode);
    await expect(app.entitlement.buyPlan('yearly')).rejects.toMatchObject({ code });
    expect(await app.entitlement.checkIsPro()).toBe(false);
  });

  test('a cancelled payment sheet changes nothing for a subscriber', async () => {
    await app.entitlement.buyPlan('monthly');
    const { entitlement } = app.entitlement;
    await setBillingMode('cancel');
    await device.settleAction(app.entitlement.buyPlan('lifetime'));
    await relaunchAfter(1000);
    expect(app.entitlement.entitlement).toEqual(entitlement);
  });

  test('a double tap buys once', async () => {
    await Promise.allSettled([
      app.entitlement.buyPlan('yearly'),
      app.entitlement.buyPlan('yearly'),
    ]);
    expect(device.listCalls('billing.buy')).toHaveLength(1);
  });

  test('a purchase interrupted by a kill is completed at the next launch', async () => {
    await killDuringPurchase();
    await relaunchAfter(1000);
    expect(await app.entitlement.checkIsPro()).toBe(true);
  });

  test('a cancelled payment sheet does not prevent an interrupted purchase from completing', async () => {
    await killDuringPurchase();
    await setBillingMode('offline');
    await relaunchAfter(1000);
    await setBillingMode('cancel');
    await device.settleAction(app.entitlement.buyPlan('yearly'));
    await relaunchAfter(1000);
    expect(await app.entitlement.checkIsPro()).toBe(true);
  });

  test('a purchase that could not be cached is requested again at the next launch', async () => {
    device.injectFault('secureStore.setItemAsync');
    await app.entitlement.buyPlan('yearly');
    device.clearFaults();
    await relaunchAfter(1000);
    expect(await app.entitlement.checkIsPro()).toBe(true);
  });

  test('a late answer to an earlier check does not undo a purchase', async () => {
    const answerBeforePurchase = await device.billing.getEntitlement();
    const response = createDeferred();
    device.billing.getEntitlement = () => response.promise;
    device.advanceTime(DAY_MS);
    const refreshPromise = app.entitlement.refreshEntitlement();
    await flushPromises();

    await app.entitlement.buyPlan('yearly');
    response.resolve(answerBeforePurchase);
    await refreshPromise;
    expect(await app.entitlement.checkIsPro()).toBe(true);
  });
});

describe('rechecking', () => {
  test.each([
    [0, 0],
    [DAY_MS - 1, 0],
    [DAY_MS, 1],
    [-1, 1],
  ])('a launch %d ms after checkedAt makes %d checks', async (ageMs, checkCount) => {
    await app.entitlement.buyPlan('yearly');
    device.calls.length = 0;
    await relaunchAfter(ageMs);
    expect(countStoreChecks()).toBe(checkCount);
  });

  test('checkedAt moves only on an answer', async () => {
    await setBillingMode('offline');
    await relaunchAfter(DAY_MS);
    expect(Date.parse(app.entitlement.entitlement.checkedAt)).toBe(START_MS);
    await setBillingMode('succeed');
    await relaunchAfter(1);
    expect(Date.parse(app.entitlement.entitlement.checkedAt)).toBe(START_MS + DAY_MS + 1);
  });

  test('cached Pro applies while the store has not answered', async () => {
    await app.entitlement.buyPlan('yearly');
    device.billing.getEntitlement = () => createDeferred().promise;
    device.advanceTime(DAY_MS);
    app = device.spawnApp();
    app.entitlement.refreshEntitlement();
    expect(await app.entitlement.checkIsPro()).toBe(true);
  });
});

describe('expiry', () => {
  test.each([
    ['offline', 3 * DAY_MS, true],
    ['offline', 3 * DAY_MS + 1, false],
    ['succeed', -1, true],
    ['succeed', 0, false],
  ])(
    'in store mode %s, %d ms after expiresAt with no renewal, Pro is %p',
    async (billingMode, offsetMs, isPro) => {
      await app.entitlement.buyPlan('monthly');
      await setBillingMode(billingMode);
      await relaunchAfter(MONTH_MS + offsetMs);
      expect(await app.entitlement.checkIsPro()).toBe(isPro);
    },
  );

  test('Pro ends while the app stays open', async () => {
    await app.entitlement.buyPlan('monthly');
    device.advanceTime(MONTH_MS + 3 * DAY_MS + 1);
    expect(await app.entitlement.checkIsPro()).toBe(false);
  });

  test('a renewal extends Pro', async () => {
    await app.entitlement.buyPlan('monthly');
    await device.configureBilling({ purchases: [createPurchase('monthly', 60, START_MS)] });
    await relaunchAfter(45 * DAY_MS);
    expect(await app.entitlement.checkIsPro()).toBe(true);
  });

  test.each(['offline', 'succeed'])(
    'in store mode %s, lifetime never expires',
    async (billingMode) => {
      await app.entitlement.buyPlan('lifetime');
      await setBillingMode(billingMode);
      await relaunchAfter(50 * 365 * DAY_MS);
      expect(await app.entitlement.checkIsPro()).toBe(true);
    },
  );
});

describe('restoring', () => {
  test('spaces in the reference are ignored', async () => {
    await app.entitlement.restorePurchase(` ${TEST_REFERENCES.yearly.replace('-', ' -\u00a0')}\n`);
    expect(app.entitlement.entitlement).toMatchObject({ plan: 'yearly', status: 'active' });
  });

  test('an unknown reference is rejected and downgrades nobody', async () => {
    await app.entitlement.buyPlan('yearly');
    await expect(app.entitlement.restorePurchase('unknown')).rejects.toMatchObject({
      code: 'unknownReference',
    });
    expect(await app.entitlement.checkIsPro()).toBe(true);
  });

  test('an expired purchase is rejected', async () => {
    await device.configureBilling({ purchases: [createPurchase('monthly', -1, START_MS)] });
    await expect(app.entitlement.restorePurchase(TEST_REFERENCES.monthly)).rejects.toMatchObject({
      code: 'expired',
    });
  });

  test('a shorter purchase does not replace lifetime', async () => {
    await app.entitlement.buyPlan('lifetime');
    await app.entitlement.restorePurchase(TEST_REFERENCES.monthly);
    expect(app.entitlement.entitlement.plan).toBe('lifetime');
  });
});

describe('the secure store', () => {
  beforeEach(() => app.entitlement.buyPlan('yearly'));

  test('the token is passed to no other service', async () => {
    await app.coach.sendQuestion('v60', 'Why is it sour?');
    await app.log.exportLog();
    await relaunchAfter(DAY_MS);
    const { token } = app.entitlement.entitlement;
    const callsWithToken = device.calls.filter(({ args }) => JSON.stringify(args).includes(token));
    expect(new Set(callsWithToken.map(({ name }) => name))).toEqual(
      new Set(['secureStore.setItemAsync']),
    );
  });

  test.each(['offline', 'succeed'])(
    'in store mode %s, a failed read overwrites nothing',
    async (billingMode) => {
      const itemsBefore = new Map(device.secureStorage.items);
      await device.configureBilling({ billingMode, purchases: [] });
      device.injectFault('secureStore.getItemAsync');
      await relaunchAfter(1000);
      expect(device.secureStorage.items).toEqual(itemsBefore);
    },
  );

  test('a failed read is repeated when Pro is next needed', async () => {
    await setBillingMode('offline');
    device.injectFault('secureStore.getItemAsync');
    await relaunchAfter(1000);
    device.clearFaults();
    expect(await app.entitlement.checkIsPro()).toBe(true);
  });

  test('a damaged value is replaced by the next store answer', async () => {
    device.secureStorage.items.set('pourwell.entitlement', '{"format":1,"da');
    await relaunchAfter(1000);
    await setBillingMode('offline');
    await relaunchAfter(1000);
    expect(await app.entitlement.checkIsPro()).toBe(true);
  });

  test('a build with no billing adapter ignores a cached entitlement', async () => {
    device.billing = null;
    await relaunchAfter(1000);
    expect(await app.entitlement.checkIsPro()).toBe(false);
  });
});

import { encodeRecord } from '../../src/data/recordStorage.js';
import { PLAN_IDS } from '../../src/domain/entitlement.js';
import { BillingError } from '../../src/services/billing.js';

const MAX_SECURE_VALUE_BYTES = 2048;
const SUBSCRIPTION_IDS = ['monthly', 'yearly'];
const NOT_ENTITLED = {
  plan: 'none',
  status: 'inactive',
  purchaseRef: null,
  expiresAt: null,
  token: '',
};

/**
 * Controls the store behind an adapter. Every function may be async.
 *
 * @typedef {object} BillingHarness
 * @property {() => import('../../src/services/billing.js').Billing} createBilling Returns a new
 *   adapter on the same store account, as a launch of the app does.
 * @property {(mode: 'succeed' | 'cancel' | 'refuse' | 'offline') => void} setStoreMode
 * @property {() => void} expireSubscription Ends the account's subscription with no renewal.
 */

async function expectBillingError(promise, code) {
  await expect(promise).rejects.toBeInstanceOf(BillingError);
  await expect(promise).rejects.toMatchObject({ code });
}

/**
 * Declares the Jest tests that a Billing adapter must pass.
 *
 * @param {() => BillingHarness} createHarness Returns a harness whose account owns nothing.
 */
export function describeBillingContract(adapterName, createHarness) {
  describe(`Billing contract: ${adapterName}`, () => {
    let harness;
    let billing;

    beforeEach(async () => {
      harness = await createHarness();
      billing = await harness.createBilling();
    });

    async function getEntitlementAfterRelaunch() {
      return (await harness.createBilling()).getEntitlement();
    }

    test('getPlans lists the three plans in order, each with a formatted price', async () => {
      const expectedPlans = PLAN_IDS.map((id) => ({ id, price: expect.stringMatching(/\p{Nd}/u) }));
      expect(await billing.getPlans()).toMatchObject(expectedPlans);
    });

    test('an account with no purchase is not entitled', async () => {
      expect(await billing.getEntitlement()).toMatchObject(NOT_ENTITLED);
    });

    test.each(PLAN_IDS)('buy(%s) resolves to an active entitlement', async (plan) => {
      expect(await billing.buy(plan)).toMatchObject({
        plan,
        status: 'active',
        purchaseRef: expect.stringMatching(/^\S+$/),
        token: expect.stringMatching(/\S/),
      });
    });

    test.each(SUBSCRIPTION_IDS)('buy(%s) has an ISO expiresAt in the future', async (plan) => {
      const { expiresAt } = await billing.buy(plan);
      expect(new Date(expiresAt).toISOString()).toBe(expiresAt);
      expect(Date.parse(expiresAt)).toBeGreaterThan(Date.now());
    });

    test('buy(lifetime) has no expiresAt', async () => {
      expect((await billing.buy('lifetime')).expiresAt).toBeNull();
    });

    test.each(PLAN_IDS)('the %s entitlement fits in one secure store value', async (plan) => {
      const entitlement = { ...(await billing.buy(plan)), checkedAt: new Date().toISOString() };
      expect(Buffer.byteLength(encodeRecord(entitlement))).toBeLessThan(MAX_SECURE_VALUE_BYTES);
    });

    test('purchaseRef, which the app displays, does not contain the token', async () => {
      const { purchaseRef, token } = await billing.buy('yearly');
      expect(purchaseRef).not.toContain(token);
    });

    test.each(PLAN_IDS)('a %s purchase is reported after a relaunch', async (plan) => {
      const { purchaseRef, expiresAt } = await billing.buy(plan);
      expect(await getEntitlementAfterRelaunch()).toMatchObject({
        plan,
        status: 'active',
        purchaseRef,
        expiresAt,
      });
    });

    test.each([
      ['cancel', 'cancelled'],
      ['refuse', 'refused'],
    ])('in store mode %s, buy rejects with %s and grants nothing', async (mode, code) => {
      await harness.setStoreMode(mode);
      await expectBillingError(billing.buy('yearly'), code);
      expect(await billing.getEntitlement()).toMatchObject(NOT_ENTITLED);
    });

    test.each([
      ['getPlans', []],
      ['buy', ['yearly']],
      ['restore', ['any-reference']],
      ['getEntitlement', []],
    ])('%s rejects with offline if the store is unreachable', async (methodName, args) => {
      await harness.setStoreMode('offline');
      await expectBillingError(billing[methodName](...args), 'offline');
    });

    test('restore resolves to the purchase with that reference', async () => {
      const { purchaseRef, expiresAt } = await billing.buy('yearly');
      expect(await billing.restore(purchaseRef)).toMatchObject({
        plan: 'yearly',
        status: 'active',
        purchaseRef,
        expiresAt,
      });
    });

    test('restore rejects an unknown reference and keeps the purchase', async () => {
      await billing.buy('yearly');
      await expectBillingError(billing.restore('unknown-reference'), 'unknownReference');
      expect(await billing.getEntitlement()).toMatchObject({ plan: 'yearly', status: 'active' });
    });

    test('an ended subscription is reported as expired', async () => {
      await billing.buy('monthly');
      await harness.expireSubscription();
      expect(await billing.getEntitlement()).toMatchObject({ plan: 'monthly', status: 'expired' });
    });

    test('restore does not renew an ended subscription', async () => {
      const { purchaseRef } = await billing.buy('monthly');
      await harness.expireSubscription();
      expect(await billing.restore(purchaseRef)).toMatchObject({ status: 'expired' });
    });

    test('lifetime takes precedence over a subscription', async () => {
      await billing.buy('yearly');
      await billing.buy('lifetime');
      expect(await billing.getEntitlement()).toMatchObject({ plan: 'lifetime', status: 'active' });
    });
  });
}

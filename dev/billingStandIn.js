import { NO_ENTITLEMENT } from '../src/domain/entitlement.js';
import { BillingError } from '../src/services/billing.js';
import { sleep } from './sleep.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const SLOW_DELAY_MS = 5000;
const PERIOD_DAYS = { monthly: 30, yearly: 365 };

const SAMPLE_PLANS = [
  { id: 'monthly', price: '$2.99' },
  { id: 'yearly', price: '$19.99' },
  { id: 'lifetime', price: '$49.99' },
];

/** Each restores its plan on any install, and is the reference that buying the plan returns. */
export const TEST_REFERENCES = {
  monthly: 'TEST-MONTHLY',
  yearly: 'TEST-YEARLY',
  lifetime: 'TEST-LIFETIME',
};

/** A negative `remainingDays` gives a subscription that has already expired. */
export function createPurchase(plan, remainingDays = PERIOD_DAYS[plan], nowMs = Date.now()) {
  const expiresAt =
    plan === 'lifetime' ? null : new Date(nowMs + remainingDays * DAY_MS).toISOString();
  return { plan, purchaseRef: TEST_REFERENCES[plan], expiresAt };
}

function getExpiryMs({ expiresAt }) {
  return expiresAt === null ? Number.MAX_SAFE_INTEGER : Date.parse(expiresAt);
}

function createEntitlement(purchase, nowMs) {
  const status = getExpiryMs(purchase) > nowMs ? 'active' : 'expired';
  return { ...purchase, status, token: `stand-in-token-${purchase.plan}` };
}

/** @returns {import('../src/services/billing.js').Billing} */
export function createBillingStandIn(standInStore, readWallMs = () => Date.now()) {
  const { readConfig, updateConfig } = standInStore.getState();

  // The delay follows the work, so that ending the app during a slow purchase interrupts a paid one.
  async function simulateCall(handleCall) {
    const config = await readConfig();
    if (config.billingMode === 'offline') {
      throw new BillingError('offline', 'billingMode is offline.');
    }
    const result = await handleCall(config);
    if (config.billingMode === 'slow') await sleep(SLOW_DELAY_MS);
    return result;
  }

  function createNewPurchase(plan) {
    return createPurchase(plan, PERIOD_DAYS[plan], readWallMs());
  }

  async function recordPurchase(purchases, purchase) {
    await updateConfig({
      purchases: [...purchases.filter(({ plan }) => plan !== purchase.plan), purchase],
    });
    return createEntitlement(purchase, readWallMs());
  }

  return {
    getPlans: () => simulateCall(() => SAMPLE_PLANS),

    buy: (plan) =>
      simulateCall(({ billingMode, purchases }) => {
        if (billingMode === 'refuse') throw new BillingError('refused', 'billingMode is refuse.');
        if (billingMode === 'cancel') throw new BillingError('cancelled', 'billingMode is cancel.');
        // A new subscription replaces the current one, as it does within a store's subscription group.
        const keptPurchases = purchases.filter(
          (other) => plan === 'lifetime' || other.plan === 'lifetime',
        );
        return recordPurchase(keptPurchases, createNewPurchase(plan));
      }),

    restore: (purchaseRef) =>
      simulateCall(({ purchases }) => {
        const plan = Object.keys(TEST_REFERENCES).find(
          (id) => TEST_REFERENCES[id] === purchaseRef.toUpperCase(),
        );
        if (!plan) {
          throw new BillingError('unknownReference', 'purchaseRef is not in TEST_REFERENCES.');
        }
        return recordPurchase(
          purchases,
          purchases.find((purchase) => purchase.plan === plan) ?? createNewPurchase(plan),
        );
      }),

    getEntitlement: () =>
      simulateCall(({ purchases }) => {
        const [longestPurchase] = [...purchases].sort(
          (first, second) => getExpiryMs(second) - getExpiryMs(first),
        );
        return longestPurchase ? createEntitlement(longestPurchase, readWallMs()) : NO_ENTITLEMENT;
      }),
  };
}

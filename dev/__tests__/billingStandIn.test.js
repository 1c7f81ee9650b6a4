import { describeBillingContract } from '../../test/support/billingContract.js';
import { createMemoryStorage } from '../../test/support/memoryStorage.js';
import { createBillingStandIn, createPurchase, TEST_REFERENCES } from '../billingStandIn.js';
import { createStandInStore } from '../standInStore.js';

function createHarness() {
  const storage = createMemoryStorage();
  let standInStore;
  return {
    createBilling() {
      standInStore = createStandInStore(storage);
      return createBillingStandIn(standInStore);
    },
    setStoreMode: (billingMode) => standInStore.getState().updateConfig({ billingMode }),
    expireSubscription() {
      const { config, updateConfig } = standInStore.getState();
      return updateConfig({
        purchases: config.purchases.map(({ plan }) => createPurchase(plan, -1)),
      });
    },
  };
}

afterEach(() => jest.useRealTimers());

describeBillingContract('dev stand-in', createHarness);

test.each(Object.entries(TEST_REFERENCES))(
  'a test reference restores %s on a new install, and the account keeps it',
  async (plan, reference) => {
    const harness = createHarness();
    await harness.createBilling().restore(reference);
    expect(await harness.createBilling().getEntitlement()).toMatchObject({
      plan,
      status: 'active',
    });
  },
);

test('a slow purchase is charged before it resolves', async () => {
  jest.useFakeTimers();
  const harness = createHarness();
  const billing = harness.createBilling();
  const onResolved = jest.fn();
  await harness.setStoreMode('slow');

  billing.buy('yearly').then(onResolved);
  await jest.advanceTimersByTimeAsync(1000);
  await harness.setStoreMode('succeed');

  expect(onResolved).not.toHaveBeenCalled();
  expect(await harness.createBilling().getEntitlement()).toMatchObject({ status: 'active' });
});

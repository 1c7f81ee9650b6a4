import { createStore } from 'zustand/vanilla';

import { createEntitlementCache } from '../data/entitlementCache.js';
import { CodedError } from '../domain/CodedError.js';
import { isCheckDue, isDowngrade, isProAt, NO_ENTITLEMENT } from '../domain/entitlement.js';

// After any other purchase error the store may still have charged the user.
const UNCHARGED_ERROR_CODES = ['cancelled', 'refused'];

export function createEntitlementStore({ services, database }) {
  const { billing, readClock } = services;
  const cache = createEntitlementCache(services.secureStore);

  return createStore((set, get) => {
    function hasStoreAnswer() {
      return get().entitlement.checkedAt !== null;
    }

    async function loadCache() {
      // Without a store nothing can verify the cache, which on iOS can outlive another build.
      if (billing === null || hasStoreAnswer()) return;
      // A failed read leaves the state unchanged, so the next call reads again.
      const cachedEntitlement = await cache.read().catch(() => null);
      if (cachedEntitlement && !hasStoreAnswer()) set({ entitlement: cachedEntitlement });
    }

    /** An unreadable flag counts as set: an extra check is harmless, a missed purchase is not. */
    function readPurchasePending() {
      return database.isPurchasePending.read().catch(() => true);
    }

    /** The flag only makes the next check earlier, so a failed write must not block a purchase. */
    function setPurchasePending(isPending) {
      return database.isPurchasePending.write(isPending).catch(() => {});
    }

    async function acceptAnswer(answer) {
      const entitlement = { ...answer, checkedAt: new Date(readClock().wallMs).toISOString() };
      set({ entitlement });
      try {
        await cache.write(entitlement);
        await setPurchasePending(false);
      } catch {
        // The answer is not cached, so the next launch has to request it again.
        await setPurchasePending(true);
      }
    }

    async function runTransaction(transaction) {
      if (get().isTransacting) {
        throw new CodedError('inFlight', 'A store transaction is in flight.');
      }
      set({ isTransacting: true });
      try {
        await loadCache();
        await transaction();
      } finally {
        set({ isTransacting: false });
      }
    }

    return {
      entitlement: NO_ENTITLEMENT,
      isBillingAvailable: billing !== null,
      isTransacting: false,

      getPlans: () => billing.getPlans(),

      /** For enforcing limits: waits for the cache and reads the clock at the time of the call. */
      async checkIsPro() {
        await loadCache();
        return isProAt(get().entitlement, readClock().wallMs);
      },

      /** Asks the store if a check is due or a purchase was interrupted. An error changes nothing. */
      async refreshEntitlement() {
        if (billing === null) return;
        await loadCache();
        const isPurchasePending = await readPurchasePending();
        const { entitlement, isTransacting } = get();
        if (isTransacting) return;
        if (!isPurchasePending && !isCheckDue(entitlement, readClock().wallMs)) return;

        const answer = await billing.getEntitlement().catch(() => null);
        const isSuperseded = get().entitlement !== entitlement || get().isTransacting;
        if (answer && !isSuperseded) await acceptAnswer(answer);
      },

      buyPlan: (planId) =>
        runTransaction(async () => {
          const wasPending = await readPurchasePending();
          await setPurchasePending(true);
          try {
            await acceptAnswer(await billing.buy(planId));
          } catch (error) {
            if (UNCHARGED_ERROR_CODES.includes(error.code)) await setPurchasePending(wasPending);
            throw error;
          }
        }),

      /** Rejects with the code `expired` or with a BillingError. It never shortens Pro. */
      restorePurchase: (typedReference) =>
        runTransaction(async () => {
          const answer = await billing.restore(typedReference.replace(/\s/g, ''));
          if (!isProAt(answer, readClock().wallMs)) {
            throw new CodedError('expired', `The restored purchase has status ${answer.status}.`);
          }
          if (!isDowngrade(get().entitlement, answer)) await acceptAnswer(answer);
        }),
    };
  });
}

import { createStore } from 'zustand/vanilla';

import { getMethod } from '../data/methods.js';
import { createTaskQueue } from '../data/taskQueue.js';
import { isValidQuestion } from '../domain/coachQuestion.js';
import { CodedError } from '../domain/CodedError.js';
import { getLocalDay } from '../domain/dates.js';
import { MAX_STORED_ASK_COUNT } from '../domain/limits.js';
import {
  chargeAsk,
  confirmCharge,
  EMPTY_QUOTA,
  getRemainingAskCount,
  refundCharge,
} from '../domain/quota.js';

/**
 * @typedef {object} CoachAsk
 * @property {string} id
 * @property {string} methodId
 * @property {string} question
 * @property {string | null} answer
 * @property {'pending' | 'answered' | 'failed'} status
 * @property {string} [failureCode] A CoachClient error code, `interrupted` or `storage`.
 * @property {string} askedAt ISO timestamp.
 * @property {string} localDay YYYY-MM-DD
 */

function markFailed(ask, failureCode) {
  return { ...ask, status: 'failed', failureCode };
}

/**
 * For a write that records an outcome which `ensureLoaded` can also derive: a stored pending ask
 * loads as failed, and a stored pending charge is refunded unless its ask has an answer.
 */
function ignoreRecoverableError() {}

export function createCoachStore({ services, database, entitlement }) {
  const enqueueLoad = createTaskQueue();

  return createStore((set, get) => {
    async function ensureLoaded() {
      if (get().status === 'ready') return;
      set({ status: 'loading' });
      try {
        const quota = await database.quota.read();
        const { items } = await database.asks.readAll();
        const chargedAsk = items.find(({ id }) => id === quota.pendingCharge?.askId);
        set({
          status: 'ready',
          quota: chargedAsk?.status === 'answered' ? confirmCharge(quota) : refundCharge(quota),
          asks: items
            .map((ask) => (ask.status === 'pending' ? markFailed(ask, 'interrupted') : ask))
            .sort((first, second) => (first.askedAt > second.askedAt ? -1 : 1)),
        });
      } catch (error) {
        set({ status: 'error' });
        throw error;
      }
    }

    function listOtherAsks(ask) {
      return get().asks.filter(({ id }) => id !== ask.id);
    }

    function publishAsk(ask) {
      set({ asks: [ask, ...listOtherAsks(ask)] });
    }

    async function chargeQuota(ask) {
      const isPro = await entitlement.getState().checkIsPro();
      if (!isPro && getRemainingAskCount(get().quota, ask.localDay) === 0) {
        throw new CodedError('quotaExceeded', `No asks remain for ${ask.localDay}.`);
      }
      const quota = isPro ? get().quota : chargeAsk(get().quota, ask);
      // Also written for Pro: storage may still hold the refunded charge of a retried ask.
      await database.quota.write(quota);
      set({ quota });
    }

    async function resolveCharge(resolve) {
      if (get().quota.pendingCharge === null) return;
      set({ quota: resolve(get().quota) });
      await database.quota.write(get().quota).catch(ignoreRecoverableError);
    }

    async function removeOldestAsks() {
      const excessIds = get()
        .asks.slice(MAX_STORED_ASK_COUNT)
        .map(({ id }) => id);
      if (excessIds.length === 0) return;
      await database.asks.remove(excessIds);
      set({ asks: get().asks.slice(0, MAX_STORED_ASK_COUNT) });
    }

    /** Resolves to the answered and stored ask, or to the failed ask. */
    async function requestAnswer(ask) {
      try {
        await database.asks.write([ask]);
        publishAsk(ask);
        const answer = await services.coachClient.ask(getMethod(ask.methodId).name, ask.question);
        const answeredAsk = { ...ask, status: 'answered', answer };
        await database.asks.write([answeredAsk]);
        return answeredAsk;
      } catch (error) {
        return markFailed(ask, error instanceof CodedError ? error.code : 'storage');
      }
    }

    async function submitAsk({ id, methodId, question }, { isRetry }) {
      await enqueueLoad(ensureLoaded);
      const now = services.readClock();
      const pendingAsk = {
        id,
        methodId,
        question,
        answer: null,
        status: 'pending',
        askedAt: new Date(now.wallMs).toISOString(),
        localDay: getLocalDay(now),
      };
      await chargeQuota(pendingAsk);
      const ask = await requestAnswer(pendingAsk);
      await resolveCharge(ask.status === 'answered' ? confirmCharge : refundCharge);

      if (ask.failureCode === 'offline' && !isRetry) {
        // The question stays in the input, so it gets no history row.
        set({ asks: listOtherAsks(ask) });
        await database.asks.remove([id]).catch(ignoreRecoverableError);
        throw new CodedError('offline', 'The coach server is unreachable.');
      }
      publishAsk(ask);
      if (ask.status === 'failed') await database.asks.write([ask]).catch(ignoreRecoverableError);
      await removeOldestAsks().catch(ignoreRecoverableError);
      return ask;
    }

    async function runExclusively(action) {
      if (get().isBusy) throw new CodedError('inFlight', 'Another coach action is in flight.');
      set({ isBusy: true });
      try {
        return await action();
      } finally {
        set({ isBusy: false });
      }
    }

    /**
     * Resolves to the answered or failed CoachAsk. Rejects, with nothing charged, with the code
     * `notConfigured`, `invalidQuestion`, `inFlight`, `quotaExceeded` or `offline`, or with a
     * storage error.
     */
    async function sendAsk(fields, options) {
      if (services.coachClient === null) {
        throw new CodedError('notConfigured', 'services.coachClient is null.');
      }
      if (!isValidQuestion(fields.question)) {
        throw new CodedError('invalidQuestion', 'question is blank or exceeds the length limit.');
      }
      return runExclusively(() => submitAsk(fields, options));
    }

    return {
      /** 'loading', 'ready' or 'error' */
      status: 'loading',
      /** Sorted newest first. */
      asks: [],
      quota: EMPTY_QUOTA,
      isBusy: false,
      isConfigured: services.coachClient !== null,

      /** Never rejects: a failure is reported through `status`. */
      loadAsks: () => enqueueLoad(ensureLoaded).catch(() => {}),

      sendQuestion: (methodId, question) =>
        sendAsk(
          { id: services.createId(), methodId, question: question.trim() },
          { isRetry: false },
        ),

      retryAsk: (ask) => sendAsk(ask, { isRetry: true }),

      clearHistory: () =>
        runExclusively(async () => {
          await enqueueLoad(ensureLoaded);
          // A stored pending charge would be refunded if its answered ask were removed first.
          await database.quota.write(get().quota);
          await database.asks.clear();
          set({ asks: [] });
        }),
    };
  });
}

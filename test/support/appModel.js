import { isProAt } from '../../src/domain/entitlement.js';
import { createMemoryStorage } from './memoryStorage.js';
import { buildEntries, encodeCollection } from './recordFactories.js';
import { createSimulatedDevice, DAY_MS } from './simulatedDevice.js';

const FAULTY_SERVICE_PATTERN = /^(storage|secureStore)\./;

/** Records in `model.proDeadlineMs` the last time at which any purchase can justify Pro. */
function trackPurchases(model, billing) {
  const { buy } = billing;
  billing.buy = async (plan) => {
    const entitlement = await buy(plan);
    const deadlineMs =
      plan === 'lifetime' ? Infinity : Date.parse(entitlement.expiresAt) + 3 * DAY_MS;
    model.proDeadlineMs = Math.max(model.proDeadlineMs, deadlineMs);
    return entitlement;
  };
}

function createFaultSelector({ kind, skippedCallCount, callCount }) {
  let callIndex = -1;
  return ({ name }) => {
    if (!FAULTY_SERVICE_PATTERN.test(name)) return null;
    callIndex += 1;
    return callIndex >= skippedCallCount && callIndex < skippedCallCount + callCount ? kind : null;
  };
}

/** The real stores on a simulated device, with the state that they are expected to have. */
export async function createAppModel(entryCount) {
  const entries = buildEntries(entryCount);
  const device = createSimulatedDevice({
    storage: createMemoryStorage(encodeCollection('entry', entries)),
  });

  const model = {
    device,
    app: await device.launchApp(),
    /** Each version of an entry has unique notes. */
    notesById: Object.fromEntries(entries.map(({ id, notes }) => [id, notes])),
    freeAnswerCountsByDay: {},
    proDeadlineMs: -Infinity,

    /**
     * Runs `startAction(app)` under `fault`, and relaunches the app if that killed it. `outcome` is
     * 'confirmed', 'killed', an error code or 'storageError'. `isPro` is what the action saw.
     */
    async runAction(startAction, fault) {
      if (fault) device.selectFault = createFaultSelector(fault);
      const { status, value, reason, isKilled } = await device.settleAction(startAction(model.app));
      device.clearFaults();
      if (reason && !reason.code) expect(reason.message).toMatch(/^Injected fault/);

      const isPro = isProAt(model.app.entitlement.entitlement, device.clock.wallMs);
      if (isPro) expect(device.clock.wallMs).toBeLessThanOrEqual(model.proDeadlineMs);

      if (isKilled) model.app = await device.launchApp();
      await Promise.all([model.app.log.loadEntries(), model.app.coach.loadAsks()]);
      const outcomes = {
        fulfilled: 'confirmed',
        pending: 'killed',
        rejected: reason?.code ?? 'storageError',
      };
      return { outcome: outcomes[status], value, isPro };
    },

    readNotesById: () =>
      Object.fromEntries(model.app.log.entries.map(({ id, notes }) => [id, notes])),

    assertStoresMatch() {
      const { log, coach } = model.app;
      expect(model.readNotesById()).toEqual(model.notesById);
      expect(log.entries).toHaveLength(Object.keys(model.notesById).length);
      const charges = Object.entries(coach.quota.countsByDay).filter(([, count]) => count !== 0);
      expect(Object.fromEntries(charges)).toEqual(model.freeAnswerCountsByDay);
      expect(coach.asks.filter(({ status }) => status === 'pending')).toEqual([]);
    },
  };
  trackPurchases(model, device.billing);
  return model;
}

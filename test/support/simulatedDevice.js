import { createBillingStandIn } from '../../dev/billingStandIn.js';
import { createStandInStore } from '../../dev/standInStore.js';
import { createStores, loadDeferredState, loadLaunchState } from '../../src/state/createStores.js';
import { createMemoryStorage } from './memoryStorage.js';
import { createSimulatedProcess } from './simulatedProcess.js';

export const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;
export const START_MS = Date.parse('2027-01-08T12:00:00.000Z');

function createServices(device, { interceptService }) {
  const secureStore = {
    getItemAsync: device.secureStorage.getItem,
    setItemAsync: device.secureStorage.setItem,
  };
  return {
    storage: interceptService('storage', device.storage),
    secureStore: interceptService('secureStore', secureStore),
    billing: device.billing && interceptService('billing', device.billing),
    coachClient: device.coachClient && interceptService('coachClient', device.coachClient),
    cuePlayer: interceptService('cuePlayer', device.cuePlayer),
    fileExchange: interceptService('fileExchange', device.fileExchange),
    readClock: () => ({ ...device.clock }),
    createId: device.createId,
  };
}

/** Exposes the current state of each store as a property: `app.log` is `stores.log.getState()`. */
function createApp(stores) {
  const descriptors = Object.entries(stores).map(([name, store]) => [
    name,
    { get: store.getState },
  ]);
  return Object.defineProperties({ stores }, Object.fromEntries(descriptors));
}

/**
 * A phone for the real stores. Its storage, store account and wall clock outlive each launch of the
 * app. `overrides` replaces properties, such as `storage` or `billing`.
 */
export function createSimulatedDevice(overrides) {
  const clock = { monotonicMs: 0, wallMs: START_MS, utcOffsetMinutes: 0 };
  const standInStore = createStandInStore(createMemoryStorage());
  let appProcess = null;
  let idCount = 0;

  const device = {
    clock,
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    billing: createBillingStandIn(standInStore, () => clock.wallMs),
    configureBilling: standInStore.getState().updateConfig,
    coachClient: { ask: async () => 'Grind finer.' },
    cuePlayer: { loadSounds() {}, playSound() {}, playHaptic() {} },
    fileExchange: { shareFile() {}, pickFile: () => null },
    createId: () => `id-${(idCount += 1)}`,

    /** Every service call as `{ name, args }`, with a name such as 'storage.multiSet'. */
    calls: [],
    /** Returns the Fault (simulatedProcess.js) to inject into a call, or null. */
    selectFault: () => null,
    ...overrides,

    /** Returns the argument list of each call to `name`. */
    listCalls: (name) => device.calls.filter((call) => call.name === name).map(({ args }) => args),

    /** Injects `fault` into each call to `name` whose arguments contain `argumentText`. */
    injectFault(name, fault = 'reject', argumentText = '') {
      device.selectFault = (call) =>
        call.name === name && String(call.args).includes(argumentText) ? fault : null;
    },

    clearFaults() {
      device.selectFault = () => null;
    },

    advanceTime(durationMs) {
      clock.monotonicMs += durationMs;
      clock.wallMs += durationMs;
    },

    /** Kills the running app and starts another one that has loaded nothing. */
    spawnApp() {
      appProcess?.kill();
      appProcess = createSimulatedProcess((call) => {
        device.calls.push(call);
        return device.selectFault(call);
      });
      clock.monotonicMs = 0;
      return createApp(createStores(createServices(device, appProcess)));
    },

    /** Kills the running app, starts another one and waits until it has loaded everything. */
    async launchApp() {
      const app = device.spawnApp();
      await loadLaunchState(app.stores);
      await app.entitlement.refreshEntitlement();
      await loadDeferredState(app.stores);
      return app;
    },

    settleAction: (promise) => appProcess.settleAction(promise),
  };
  return device;
}

/** Launches the app on a new device whose storage holds `items`. */
export async function launchWithItems(items) {
  const device = createSimulatedDevice({ storage: createMemoryStorage(items) });
  return { device, app: await device.launchApp() };
}

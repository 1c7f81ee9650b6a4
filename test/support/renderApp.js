import { render } from '@testing-library/react-native';

import { App } from '../../App.js';
import { createBillingStandIn } from '../../dev/billingStandIn.js';
import { createSampleEntries } from '../../dev/sampleEntries.js';
import { createStandInStore } from '../../dev/standInStore.js';
import { NativeDateTimeInput } from '../../src/components/NativeDateTimeInput.js';
import { createDatabase } from '../../src/data/database.js';
import { getMethod } from '../../src/data/methods.js';
import { createDeviceServices } from '../../src/services/deviceServices.js';
import { advanceTime } from './nativeActions.js';

const LAUNCH_DURATION_MS = 1000;

function createTestServices() {
  const deviceServices = createDeviceServices();
  return {
    ...deviceServices,
    DateTimeInput: NativeDateTimeInput,
    billing: createBillingStandIn(createStandInStore(deviceServices.storage)),
    coachClient: { ask: jest.fn(async () => 'Grind one step finer.') },
    cuePlayer: {
      loadSounds: jest.fn(async () => {}),
      playSound: jest.fn(async () => {}),
      playHaptic: jest.fn(async () => {}),
    },
  };
}

/** Renders `rootElement` and advances the fake clock until the deferred state has loaded. */
export async function launchRoot(rootElement) {
  render(rootElement);
  await advanceTime(0);
  await advanceTime(LAUNCH_DURATION_MS);
}

/**
 * Launches App on in-memory native modules, after storing `entryCount` V60 entries. Storage
 * persists within a test, so a second call is a relaunch.
 */
export async function renderApp({ entryCount = 0, serviceOverrides } = {}) {
  const services = { ...createTestServices(), ...serviceOverrides };
  const database = createDatabase(services.storage);
  const entries = createSampleEntries({
    methods: [getMethod('v60')],
    count: entryCount,
    newestMs: Date.now(),
    createId: services.createId,
  });
  await database.entries.write(entries);

  await launchRoot(<App services={services} />);
  return {
    services,
    entries,
    readStoredEntries: async () => (await database.entries.readAll()).items,
  };
}

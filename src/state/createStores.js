import { createDatabase } from '../data/database.js';
import { createBrewStore } from './brewStore.js';
import { createClockStore } from './clockStore.js';
import { createCoachStore } from './coachStore.js';
import { createEntitlementStore } from './entitlementStore.js';
import { createLogStore } from './logStore.js';
import { createSettingsStore } from './settingsStore.js';
import { createSnackbarStore } from './snackbarStore.js';
import { createTastingStore } from './tastingStore.js';

/** @param {import('../services/deviceServices.js').Services} services */
export function createStores(services) {
  const database = createDatabase(services.storage);
  const snackbar = createSnackbarStore();
  const settings = createSettingsStore({ database, snackbar });
  const tastings = createTastingStore({ database, snackbar });
  const entitlement = createEntitlementStore({ services, database });
  return {
    snackbar,
    settings,
    tastings,
    entitlement,
    clock: createClockStore({ services }),
    log: createLogStore({ services, database, entitlement }),
    coach: createCoachStore({ services, database, entitlement }),
    brew: createBrewStore({ services, database, settings, snackbar, tastings }),
  };
}

/** Loads what the first screen needs: a fixed number of records, whatever the size of the log. */
export function loadLaunchState(stores) {
  return Promise.allSettled([
    stores.settings.getState().loadSettings(),
    stores.brew.getState().loadBrews(),
    stores.tastings.getState().loadTastings(),
    stores.log.getState().loadLatestEntry(),
  ]);
}

/** Loads the rest of the state, after the first screen is visible. */
export function loadDeferredState(stores) {
  return Promise.all([stores.log.getState().loadEntries(), stores.coach.getState().loadAsks()]);
}

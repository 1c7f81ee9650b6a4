import { createStore } from 'zustand/vanilla';

export const STAND_IN_STORAGE_KEY = 'pourwell-dev:standIns';

const DEFAULT_CONFIG = {
  /** 'succeed', 'slow', 'refuse', 'cancel' or 'offline' */
  billingMode: 'succeed',
  /** 'answer', 'fail', 'timeout' or 'offline' */
  coachMode: 'answer',
  /** The simulated store account: { plan, purchaseRef, expiresAt }[] */
  purchases: [],
};

/** The state of the stand-ins. `config` is kept across launches; the other fields are not. */
export function createStandInStore(storage, coachServerUrl = '') {
  const store = createStore((set, get) => ({
    config: DEFAULT_CONFIG,
    coachServerUrl,
    lastCoachRequestBody: null,

    async readConfig() {
      await loading;
      return get().config;
    },

    async updateConfig(changes) {
      await loading;
      set({ config: { ...get().config, ...changes } });
      await storage.setItem(STAND_IN_STORAGE_KEY, JSON.stringify(get().config));
    },
  }));

  const loading = storage
    .getItem(STAND_IN_STORAGE_KEY)
    .then((text) => store.setState({ config: { ...DEFAULT_CONFIG, ...JSON.parse(text) } }));
  return store;
}

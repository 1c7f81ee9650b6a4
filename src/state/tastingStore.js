import { createStore } from 'zustand/vanilla';

import { getParameters } from '../domain/recipe.js';

/**
 * How the latest cup of a method tasted. It is kept apart from the log, so that advice also works
 * for a brew that was not logged.
 *
 * @typedef {import('../domain/recipe.js').BrewParameters & {
 *   brewTimeSec: number | null,
 *   taste: string,
 * }} Tasting
 */

export function createTastingStore({ database, snackbar }) {
  return createStore((set, get) => {
    async function storeTasting(methodId, tasting) {
      set({ tastingsByMethodId: { ...get().tastingsByMethodId, [methodId]: tasting } });
      try {
        // JSON serialization omits the key if `tasting` is undefined.
        await database.tastings.update((stored) => ({ ...stored, [methodId]: tasting }));
      } catch {
        snackbar.getState().showMessage('The advice for your next cup could not be saved.');
      }
    }

    async function clearTasting(methodId) {
      if (get().tastingsByMethodId[methodId]) await storeTasting(methodId, undefined);
    }

    return {
      /** @type {Record<string, Tasting | undefined>} */
      tastingsByMethodId: {},
      clearTasting,

      async loadTastings() {
        set({ tastingsByMethodId: await database.tastings.read() });
      },

      /** `brew` has BrewParameters and `brewTimeSec`. A null `taste` clears the tasting. */
      recordTaste(methodId, brew, taste) {
        if (taste === null) return clearTasting(methodId);
        return storeTasting(methodId, {
          ...getParameters(brew),
          brewTimeSec: brew.brewTimeSec,
          taste,
        });
      },
    };
  });
}

import { createStore } from 'zustand/vanilla';

const DEFAULT_SETTINGS = {
  isSoundEnabled: true,
  isHapticsEnabled: true,
  isAutoAdvanceEnabled: true,
  /** 'system', 'light' or 'dark' */
  themePreference: 'system',
  hasCoachConsent: false,
  /** The count of unreadable log records for which the user dismissed the notice. */
  acknowledgedUnreadableCount: 0,
};

export function createSettingsStore({ database, snackbar }) {
  return createStore((set) => ({
    ...DEFAULT_SETTINGS,

    async loadSettings() {
      set(await database.settings.read());
    },

    async updateSettings(changes) {
      set(changes);
      try {
        await database.settings.update((stored) => ({ ...stored, ...changes }));
      } catch {
        snackbar.getState().showMessage('That choice could not be saved for next time.');
      }
    },
  }));
}

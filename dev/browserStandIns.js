import { getDocumentAsync } from 'expo-document-picker';

import { BrowserDateTimeInput } from './BrowserDateTimeInput.js';

const SECURE_KEY_PREFIX = 'pourwell-dev:secureStore:';

/** Replacements for the device services that a browser lacks. */
export const BROWSER_STAND_INS = {
  DateTimeInput: BrowserDateTimeInput,

  secureStore: {
    getItemAsync: async (key) => localStorage.getItem(SECURE_KEY_PREFIX + key),
    setItemAsync: async (key, text) => localStorage.setItem(SECURE_KEY_PREFIX + key, text),
  },

  fileExchange: {
    async shareFile({ name, text }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
      link.download = name;
      link.click();
      URL.revokeObjectURL(link.href);
    },

    async pickFile() {
      const { canceled, assets } = await getDocumentAsync({ base64: false });
      if (canceled) return null;
      const { file } = assets[0];
      return { name: file.name, sizeBytes: file.size, readText: () => file.text() };
    },
  },

  setNativeColorScheme(themePreference) {
    document.documentElement.style.colorScheme =
      themePreference === 'system' ? 'light dark' : themePreference;
  },
};

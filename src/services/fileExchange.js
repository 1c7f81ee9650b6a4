import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/**
 * @typedef {object} PickedFile
 * @property {string} name
 * @property {number} sizeBytes
 * @property {() => Promise<string>} readText
 */

/** Moves JSON files in and out of the app through the system's share sheet and file picker. */
export const fileExchange = {
  async shareFile({ name, text }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  /** @returns {Promise<PickedFile | null>} Null if the user cancels. */
  async pickFile() {
    // No type filter: mail and chat apps often save JSON with a generic MIME type.
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (canceled) return null;
    const file = new File(assets[0].uri);
    return { name: assets[0].name, sizeBytes: file.size, readText: () => file.text() };
  },
};

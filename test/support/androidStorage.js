import { createMemoryStorage } from './memoryStorage.js';

const MEBIBYTE = 1024 * 1024;
const CURSOR_WINDOW_BYTES = 2 * MEBIBYTE;
const PAGE_BYTES = 4096;

/** An upper estimate of SQLite's usage: whole pages for the row, and one more for its index entry. */
function estimateRowBytes([key, text]) {
  return (Math.ceil(Buffer.byteLength(key + text) / PAGE_BYTES) + 1) * PAGE_BYTES;
}

/**
 * A memory storage with the limits of AsyncStorage on Android: a write that would exceed
 * `sizeMegabytes` fails as a whole, and a value above the cursor window cannot be read back.
 */
export function createAndroidStorage(sizeMegabytes) {
  const storage = createMemoryStorage();
  const rowBytesByKey = new Map();
  let usedBytes = 0;

  async function multiGet(keys) {
    const pairs = await storage.multiGet(keys);
    if (keys.some((key) => rowBytesByKey.get(key) > CURSOR_WINDOW_BYTES)) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return pairs;
  }

  async function multiSet(pairs) {
    const rows = pairs.map((pair) => [pair[0], estimateRowBytes(pair)]);
    const totalBytes = rows.reduce(
      (sum, [key, rowBytes]) => sum + rowBytes - (rowBytesByKey.get(key) ?? 0),
      usedBytes,
    );
    if (totalBytes > sizeMegabytes * MEBIBYTE) throw new Error('database or disk is full');
    usedBytes = totalBytes;
    rows.forEach(([key, rowBytes]) => rowBytesByKey.set(key, rowBytes));
    await storage.multiSet(pairs);
  }

  async function multiRemove(keys) {
    for (const key of keys) {
      usedBytes -= rowBytesByKey.get(key) ?? 0;
      rowBytesByKey.delete(key);
    }
    await storage.multiRemove(keys);
  }

  return {
    ...storage,
    multiGet,
    multiSet,
    multiRemove,
    getItem: async (key) => (await multiGet([key]))[0][1],
    setItem: (key, text) => multiSet([[key, text]]),
  };
}

import { CodedError } from '../domain/CodedError.js';
import { forEachBatch } from './batches.js';
import { CURRENT_FORMAT, isFormatNumber, migrateData } from './migrations.js';
import { createTaskQueue } from './taskQueue.js';

const KEY_PREFIX = 'pourwell:';
const DAMAGED_KEY_PREFIX = 'damaged:';

export function getRecordKey(kind, id) {
  return id === undefined ? KEY_PREFIX + kind : `${KEY_PREFIX}${kind}:${id}`;
}

export function encodeRecord(data) {
  return JSON.stringify({ format: CURRENT_FORMAT, data });
}

/** @returns {{ state: 'valid' | 'damaged' | 'newer', data?: unknown }} */
function decodeRecord(kind, text, isValid) {
  try {
    const { format, data: storedData } = JSON.parse(text);
    if (!isFormatNumber(format)) return { state: 'damaged' };
    if (format > CURRENT_FORMAT) return { state: 'newer' };
    const data = migrateData({ kind, format, data: storedData });
    return isValid(data) ? { state: 'valid', data } : { state: 'damaged' };
  } catch {
    return { state: 'damaged' };
  }
}

function createNewerFormatError(key) {
  return new CodedError('newerFormat', `Record ${key} has a format above ${CURRENT_FORMAT}.`);
}

/**
 * Versioned records on an AsyncStorage-compatible `storage`, written through one queue. Reading
 * never writes. A record of a newer format is never overwritten or removed, and a damaged record is
 * first copied to a `damaged:` key; only `clear` is exempt. Storage errors propagate to the caller.
 */
export function createRecordStorage(storage) {
  const enqueueWrite = createTaskQueue();
  const damagedTextByKey = new Map();
  const newerKeys = new Set();

  function inspectRecord(kind, [key, text], isValid) {
    const record = decodeRecord(kind, text, isValid);
    if (record.state === 'newer') newerKeys.add(key);
    if (record.state === 'damaged' && text !== null) damagedTextByKey.set(key, text);
    return record;
  }

  async function preserveUnreadableRecords(keys) {
    for (const key of keys) {
      if (newerKeys.has(key)) throw createNewerFormatError(key);
      if (damagedTextByKey.has(key)) {
        await storage.multiSet([[DAMAGED_KEY_PREFIX + key, damagedTextByKey.get(key)]]);
        damagedTextByKey.delete(key);
      }
    }
  }

  async function writePairs(pairs) {
    await preserveUnreadableRecords(pairs.map(([key]) => key));
    await storage.multiSet(pairs);
  }

  async function removeKeys(keys) {
    await preserveUnreadableRecords(keys);
    await storage.multiRemove(keys);
  }

  /** One record under one key. A missing or damaged record reads as `defaultData`. */
  function createDocument(kind, { defaultData, isValid }) {
    const key = getRecordKey(kind);

    async function read() {
      const text = await storage.getItem(key);
      if (text === null) return defaultData;
      const record = inspectRecord(kind, [key, text], isValid);
      if (record.state === 'newer') throw createNewerFormatError(key);
      return record.state === 'valid' ? record.data : defaultData;
    }

    /** Stores `transform(storedData)`. It reads first, so a failed read overwrites nothing. */
    function update(transform) {
      return enqueueWrite(async () => writePairs([[key, encodeRecord(transform(await read()))]]));
    }

    return { read, update, write: (data) => update(() => data) };
  }

  /** Items with an `id`, each under its own key. */
  function createCollection(kind, { isValid }) {
    const prefix = getRecordKey(kind, '');

    function inspectItem([key, text]) {
      return inspectRecord(kind, [key, text], (item) => isValid(item) && prefix + item.id === key);
    }

    async function listKeys(keyPrefixes) {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => keyPrefixes.some((keyPrefix) => key.startsWith(keyPrefix)));
    }

    function writeBatch(batch) {
      return writePairs(batch.map((item) => [prefix + item.id, encodeRecord(item)]));
    }

    return {
      /** Returns the item, or null if it is missing or unreadable. */
      async read(id) {
        const text = await storage.getItem(prefix + id);
        return text === null ? null : (inspectItem([prefix + id, text]).data ?? null);
      },

      async readAll(onProgress) {
        const result = { items: [], damagedIds: [], newerIds: [] };
        async function readBatch(batch) {
          for (const [key, text] of await storage.multiGet(batch)) {
            const { state, data } = inspectItem([key, text]);
            if (state === 'valid') result.items.push(data);
            if (state === 'damaged') result.damagedIds.push(key.slice(prefix.length));
            if (state === 'newer') result.newerIds.push(key.slice(prefix.length));
          }
        }
        await forEachBatch(await listKeys([prefix]), readBatch, onProgress);
        return result;
      },

      write: (items, onProgress) => enqueueWrite(() => forEachBatch(items, writeBatch, onProgress)),

      remove: (ids) =>
        enqueueWrite(() =>
          forEachBatch(ids, (batch) => removeKeys(batch.map((id) => prefix + id))),
        ),

      /** Removes every item, including unreadable items and their `damaged:` copies. */
      clear: () =>
        enqueueWrite(async () => {
          const keys = await listKeys([prefix, DAMAGED_KEY_PREFIX + prefix]);
          await forEachBatch(keys, (batch) => storage.multiRemove(batch));
        }),
    };
  }

  return { createDocument, createCollection };
}

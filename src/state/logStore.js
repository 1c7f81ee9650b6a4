import { createStore } from 'zustand/vanilla';

import { createLogFile, readLogFile } from '../data/logFile.js';
import { isKnownMethodId } from '../data/methods.js';
import { createTaskQueue } from '../data/taskQueue.js';
import { createEntry, findEntryProblem, updateEntry } from '../domain/brewEntry.js';
import { CodedError } from '../domain/CodedError.js';
import { getLocalDay } from '../domain/dates.js';
import { canAddEntries } from '../domain/logCap.js';
import { planMerge } from '../domain/logMerge.js';
import { compareNewestFirst, upsertEntry } from '../domain/logQueries.js';

/**
 * The brew log. `entries` changes only after storage has confirmed the write. Actions reject with
 * the code `logUnreadable`, `logFull` or `invalidEntry`, or with the storage error.
 */
export function createLogStore({ services, database, entitlement }) {
  // Serializes whole actions, so that the cap check and its write cannot interleave with others.
  const enqueue = createTaskQueue();

  return createStore((set, get) => {
    function publishEntries(entries) {
      const latestEntry = entries[0] ?? null;
      if (latestEntry?.id !== get().latestEntry?.id) {
        // Only a hint for the next launch. A stale value is corrected when the full log loads.
        database.latestEntryId.write(latestEntry?.id ?? null).catch(() => {});
      }
      set({ entries, latestEntry });
    }

    async function ensureLoaded() {
      if (get().status === 'ready') return;
      set({ status: 'loading', loadProgress: 0 });
      try {
        const { items, damagedIds, newerIds } = await database.entries.readAll((loadProgress) =>
          set({ loadProgress }),
        );
        publishEntries(items.sort(compareNewestFirst));
        set({ status: 'ready', damagedIds, newerIds });
      } catch (cause) {
        set({ status: 'error' });
        throw new CodedError('logUnreadable', 'Reading the entry collection failed.', { cause });
      }
    }

    function runWhenLoaded(action) {
      return enqueue(async () => {
        await ensureLoaded();
        return action();
      });
    }

    async function assertCanAdd(addedCount) {
      const isPro = await entitlement.getState().checkIsPro();
      const entryCount = get().entries.length;
      if (!canAddEntries({ entryCount, addedCount, isPro })) {
        throw new CodedError('logFull', `Adding ${addedCount} to ${entryCount} entries needs Pro.`);
      }
    }

    function planImport(importedEntries) {
      const newerIds = new Set(get().newerIds);
      return planMerge(
        get().entries,
        importedEntries.filter(({ id }) => !newerIds.has(id)),
      );
    }

    async function rollBackImport({ added, replaced }) {
      try {
        await database.entries.remove(added.map(({ id }) => id));
        await database.entries.write(replaced);
      } catch {
        // Storage may hold part of the import, so `entries` has to be read again before further use.
        set({ status: 'error' });
      }
    }

    return {
      /** 'loading', 'ready' or 'error' */
      status: 'loading',
      loadProgress: 0,
      /** Sorted newest first. */
      entries: [],
      latestEntry: null,
      damagedIds: [],
      newerIds: [],

      planImport,
      createEntryId: services.createId,

      /** Never rejects: a failure is reported through `status`. */
      loadEntries: () => enqueue(ensureLoaded).catch(() => {}),

      async loadLatestEntry() {
        const id = await database.latestEntryId.read();
        const latestEntry = id === null ? null : await database.entries.read(id);
        if (get().status !== 'ready') set({ latestEntry });
      },

      /** Creates the entry `id` or applies `fields` to it, so repeating a call adds no duplicate. */
      saveEntry: (id, fields) =>
        runWhenLoaded(async () => {
          const { wallMs } = services.readClock();
          const existingEntry = get().entries.find((other) => other.id === id);
          const entry = existingEntry
            ? updateEntry(existingEntry, fields, wallMs)
            : createEntry(id, fields, wallMs);
          const problem = findEntryProblem(entry, isKnownMethodId);
          if (problem) throw new CodedError('invalidEntry', `Entry ${id}: ${problem}.`);
          if (!existingEntry) await assertCanAdd(1);

          await database.entries.write([entry]);
          publishEntries(upsertEntry(get().entries, entry));
          return entry;
        }),

      deleteEntry: (id) =>
        runWhenLoaded(async () => {
          await database.entries.remove([id]);
          publishEntries(get().entries.filter((entry) => entry.id !== id));
        }),

      async exportLog() {
        const entries = await runWhenLoaded(() => get().entries);
        const file = createLogFile(entries, getLocalDay(services.readClock()));
        await services.fileExchange.shareFile(file);
      },

      /** Resolves to `{ name, entries, problems }`, or to null if the user cancels. Stores nothing. */
      async pickLogFile(onProgress) {
        const file = await services.fileExchange.pickFile();
        if (file === null) return null;
        onProgress(0);
        const contents = await readLogFile(file, onProgress);
        await enqueue(ensureLoaded);
        return { name: file.name, ...contents };
      },

      importEntries: (importedEntries, onProgress) =>
        runWhenLoaded(async () => {
          const plan = planImport(importedEntries);
          await assertCanAdd(plan.added.length);

          const writtenEntries = [...plan.added, ...plan.updated];
          try {
            await database.entries.write(writtenEntries, onProgress);
          } catch (error) {
            await rollBackImport(plan);
            throw error;
          }
          const writtenIds = new Set(writtenEntries.map(({ id }) => id));
          const keptEntries = get().entries.filter(({ id }) => !writtenIds.has(id));
          publishEntries([...keptEntries, ...writtenEntries].sort(compareNewestFirst));
          set({ damagedIds: get().damagedIds.filter((id) => !writtenIds.has(id)) });
          return plan;
        }),
    };
  });
}

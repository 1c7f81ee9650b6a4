import * as fc from 'fast-check';

import { createMemoryStorage } from '../../../test/support/memoryStorage.js';
import {
  buildEntries,
  buildEntry,
  encodeCollection,
  ENTRY_FIELDS,
} from '../../../test/support/recordFactories.js';
import { createSimulatedDevice } from '../../../test/support/simulatedDevice.js';
import { createDatabase } from '../../data/database.js';

const INITIAL_ENTRIES = buildEntries(3);
const MAX_ENTRY_INDEX = 5;

const SCRIPTS = fc.sample(
  fc.array(
    fc.record({
      type: fc.constantFrom('save', 'save', 'delete', 'import'),
      entryIndex: fc.nat(MAX_ENTRY_INDEX),
    }),
    { minLength: 10, maxLength: 10 },
  ),
  { seed: 1, numRuns: 3 },
);

function startAction(app, type, entry) {
  if (type === 'delete') return app.log.deleteEntry(entry.id);
  if (type === 'import') return app.log.importEntries([entry]);
  return app.log.saveEntry(entry.id, { ...ENTRY_FIELDS, notes: entry.notes });
}

/** Each version of an entry has unique notes. Undefined notes mean that the entry is absent. */
async function findLostIds(storage, allowedNotesById) {
  const { items } = await createDatabase(storage).entries.readAll();
  const notesById = new Map(items.map(({ id, notes }) => [id, notes]));
  return [...allowedNotesById.keys()].filter(
    (id) => !allowedNotesById.get(id).includes(notesById.get(id)),
  );
}

/**
 * Runs `script` with `selectFault(callIndex)` applied to its service calls. After each action, a
 * stored entry must be its last confirmed version or that of a later unconfirmed action.
 */
async function runScript(script, selectFault) {
  const device = createSimulatedDevice({
    storage: createMemoryStorage(encodeCollection('entry', INITIAL_ENTRIES)),
  });
  device.selectFault = () => selectFault(device.calls.length - 1);
  const allowedNotesById = new Map(INITIAL_ENTRIES.map(({ id, notes }) => [id, [notes]]));
  const lostIds = [];

  let app = device.spawnApp();
  for (const [actionIndex, { type, entryIndex }] of script.entries()) {
    device.advanceTime(1000);
    const updatedAt = new Date(device.clock.wallMs).toISOString();
    const entry = buildEntry(entryIndex, { notes: `Version ${actionIndex}`, updatedAt });
    const { status, isKilled } = await device.settleAction(startAction(app, type, entry));

    const earlierNotes =
      status === 'fulfilled' ? [] : (allowedNotesById.get(entry.id) ?? [undefined]);
    allowedNotesById.set(entry.id, [...earlierNotes, type === 'delete' ? undefined : entry.notes]);
    if (isKilled) app = device.spawnApp();
    lostIds.push(...(await findLostIds(device.storage, allowedNotesById)));
  }
  return { callCount: device.calls.length, lostIds };
}

test.each([
  ['one call fails', ['reject']],
  ['one call takes effect and then fails', ['rejectAfter']],
  ['five calls in a row fail', Array(5).fill('reject')],
  ['the app is killed before a call', ['killBefore']],
  ['the app is killed after a call', ['killAfter']],
  ['the app is killed while it recovers from a failed call', ['reject', 'killAfter']],
])('no confirmed entry is lost when %s, at every call', async (_, faults) => {
  for (const script of SCRIPTS) {
    const { callCount } = await runScript(script, () => null);
    expect(callCount).toBeGreaterThan(script.length);

    for (let faultIndex = 0; faultIndex < callCount; faultIndex += 1) {
      const { lostIds } = await runScript(
        script,
        (callIndex) => faults[callIndex - faultIndex] ?? null,
      );
      expect({ faultIndex, lostIds }).toEqual({ faultIndex, lostIds: [] });
    }
  }
});

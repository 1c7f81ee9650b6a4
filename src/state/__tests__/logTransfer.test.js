import { createMemoryStorage } from '../../../test/support/memoryStorage.js';
import {
  buildEntries,
  buildEntry,
  buildPickedFile,
  encodeCollection,
  ENTRY_FIELDS,
} from '../../../test/support/recordFactories.js';
import { createSimulatedDevice } from '../../../test/support/simulatedDevice.js';

const LATER_TIMESTAMP = '2026-06-01T00:00:00.000Z';
const ENTRY_KEY = 'pourwell:entry:entry-0';
const DAMAGED_TEXT = '{"format":1,"data":{"notes":"Pea';

/** The file picker of every device returns the file that was shared last. */
let sharedFile;

async function launchWithLog(entries, otherItems) {
  const device = createSimulatedDevice({
    storage: createMemoryStorage({ ...encodeCollection('entry', entries), ...otherItems }),
    fileExchange: {
      shareFile(file) {
        sharedFile = file;
      },
      pickFile: () => sharedFile && buildPickedFile(sharedFile.text),
    },
  });
  return { device, app: await device.launchApp() };
}

async function importSharedFile(app) {
  const { entries } = await app.log.pickLogFile(() => {});
  return app.log.importEntries(entries);
}

beforeEach(() => {
  sharedFile = null;
});

describe('export', () => {
  test('the file has the format and the entries, and no token or coach history', async () => {
    const { app } = await launchWithLog(buildEntries(2));
    await app.entitlement.buyPlan('yearly');
    await app.coach.sendQuestion('v60', 'Why is it sour?');
    await app.log.exportLog();
    expect(JSON.parse(sharedFile.text)).toEqual({ format: 1, entries: buildEntries(2) });
  });

  test('the file name has the local date', async () => {
    const { device, app } = await launchWithLog([]);
    device.clock.utcOffsetMinutes = 13 * 60;
    await app.log.exportLog();
    expect(sharedFile.name).toBe('pourwell-log-2027-01-09.json');
  });

  test('a free user above the cap exports every entry', async () => {
    const { app } = await launchWithLog(buildEntries(25));
    await app.log.exportLog();
    expect(JSON.parse(sharedFile.text).entries).toHaveLength(25);
  });
});

describe('import', () => {
  test('an export imported on a new phone gives equal entries', async () => {
    const entries = buildEntries(20, { taste: 'sour' });
    await (await launchWithLog(entries)).app.log.exportLog();
    const { device, app } = await launchWithLog([]);
    await importSharedFile(app);
    expect((await device.launchApp()).log.entries).toEqual(entries);
  });

  test('save A, export, save B, import twice: the log holds A and B once each', async () => {
    const { app } = await launchWithLog([]);
    await app.log.saveEntry('a', ENTRY_FIELDS);
    await app.log.exportLog();
    await app.log.saveEntry('b', ENTRY_FIELDS);
    await importSharedFile(app);
    await importSharedFile(app);
    expect(app.log.entries.map(({ id }) => id).sort()).toEqual(['a', 'b']);
  });

  test('the preview lists the changes and stores nothing', async () => {
    const { device, app } = await launchWithLog(buildEntries(2));
    const editedEntry = buildEntry(1, { updatedAt: LATER_TIMESTAMP });
    expect(app.log.planImport([buildEntry(0), editedEntry, buildEntry(2)])).toMatchObject({
      added: [buildEntry(2)],
      updated: [editedEntry],
      unchangedCount: 1,
    });
    expect((await device.launchApp()).log.entries).toEqual(buildEntries(2));
  });

  test('a cancelled picker gives null', async () => {
    const { app } = await launchWithLog([]);
    expect(await app.log.pickLogFile(() => {})).toBeNull();
  });

  const earlierEntry = buildEntry(0);
  const laterEntry = buildEntry(0, { rating: 1, updatedAt: LATER_TIMESTAMP });
  test.each([
    ['in the file', [earlierEntry], [laterEntry]],
    ['in the log', [laterEntry], [earlierEntry]],
    ['among duplicates in the file', [], [earlierEntry, laterEntry, earlierEntry]],
  ])('the later updatedAt wins when it is %s', async (_, storedEntries, importedEntries) => {
    const { app } = await launchWithLog(storedEntries);
    await app.log.importEntries(importedEntries);
    expect(app.log.entries).toEqual([laterEntry]);
  });

  test('a free user can import up to 20 entries', async () => {
    const { app } = await launchWithLog(buildEntries(15));
    await app.log.importEntries(buildEntries(20));
    expect(app.log.entries).toHaveLength(20);
  });

  test('an import past 20 entries changes nothing for a free user', async () => {
    const { device, app } = await launchWithLog(buildEntries(15));
    await expect(
      app.log.importEntries(buildEntries(21, { updatedAt: LATER_TIMESTAMP })),
    ).rejects.toMatchObject({ code: 'logFull' });
    expect((await device.launchApp()).log.entries).toEqual(buildEntries(15));
  });

  test('a free user above the cap can import edits', async () => {
    const { app } = await launchWithLog(buildEntries(25));
    await app.log.importEntries([laterEntry]);
    expect(app.log.entries.at(-1)).toEqual(laterEntry);
  });

  test('a write that fails in a later batch is rolled back', async () => {
    const { device, app } = await launchWithLog(buildEntries(200));
    await app.entitlement.buyPlan('yearly');
    device.selectFault = ({ args }) =>
      [ENTRY_KEY, LATER_TIMESTAMP].every((text) => String(args).includes(text)) ? 'reject' : null;

    await expect(
      app.log.importEntries(buildEntries(300, { updatedAt: LATER_TIMESTAMP })),
    ).rejects.toThrow('Injected fault');
    expect(app.log.entries).toEqual(buildEntries(200));
    expect((await device.launchApp()).log.entries).toEqual(buildEntries(200));
  });

  test('an import leaves a record of a newer format untouched', async () => {
    const newerText = '{"format":99,"data":{}}';
    const { device, app } = await launchWithLog([], { [ENTRY_KEY]: newerText });
    await app.log.importEntries(buildEntries(2));
    expect(app.log.entries).toEqual([buildEntry(1)]);
    expect(device.storage.items.get(ENTRY_KEY)).toBe(newerText);
  });

  test('an import repairs a damaged record, which is then no longer reported', async () => {
    const { app } = await launchWithLog([], { [ENTRY_KEY]: DAMAGED_TEXT });
    await app.log.importEntries([earlierEntry]);
    expect(app.log).toMatchObject({ entries: [earlierEntry], damagedIds: [] });
  });

  test('the rollback of a failed repair keeps the damaged record', async () => {
    const { device, app } = await launchWithLog([], { [ENTRY_KEY]: DAMAGED_TEXT });
    device.injectFault('storage.multiSet');
    await expect(app.log.importEntries([earlierEntry])).rejects.toThrow('Injected fault');
    expect([...device.storage.items.values()]).toContain(DAMAGED_TEXT);
  });
});

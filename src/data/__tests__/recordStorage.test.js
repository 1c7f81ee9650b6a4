import { createMemoryStorage } from '../../../test/support/memoryStorage.js';
import {
  buildAsk,
  buildEntries,
  buildEntry,
  encodeCollection,
} from '../../../test/support/recordFactories.js';
import { createDeferred, flushPromises } from '../../../test/support/simulatedProcess.js';
import { createDatabase } from '../database.js';
import { encodeRecord } from '../recordStorage.js';

const ENTRY_KEY = 'pourwell:entry:entry-0';
const NEWER_TEXT = '{"format":99,"data":{}}';

function openDatabase(items) {
  const storage = createMemoryStorage(items);
  return { storage, database: createDatabase(storage) };
}

describe('the write queue', () => {
  test('a write waits for the previous one, whatever its kind, and survives its failure', async () => {
    const { storage, database } = openDatabase({});
    const firstWrite = createDeferred();
    jest.spyOn(storage, 'multiSet').mockReturnValueOnce(firstWrite.promise);
    const results = Promise.allSettled([
      database.entries.write([buildEntry(0)]),
      database.settings.write({}),
    ]);
    await flushPromises();
    expect(storage.multiSet).toHaveBeenCalledTimes(1);

    firstWrite.reject(new Error('Simulated failure.'));
    expect(await results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
  });
});

describe('a collection', () => {
  test.each([
    ['truncated JSON', '{"format":1,"data":{"id"'],
    ['empty text', ''],
    ['null', 'null'],
    ['no format', JSON.stringify({ data: buildEntry(0) })],
    ['null data', encodeRecord(null)],
    ['an invalid field', encodeRecord(buildEntry(0, { coffeeG: '15' }))],
    ['an unknown method', encodeRecord(buildEntry(0, { methodId: 'teapot' }))],
    ['the id of another key', encodeRecord(buildEntry(1))],
  ])('reports a record with %s as damaged', async (_, text) => {
    const { database } = openDatabase({ [ENTRY_KEY]: text });
    expect(await database.entries.readAll()).toEqual({
      items: [],
      damagedIds: ['entry-0'],
      newerIds: [],
    });
  });

  describe.each([
    ['write', [buildEntry(0)]],
    ['remove', ['entry-0']],
  ])('%s', (methodName, argument) => {
    test('first copies a damaged record aside', async () => {
      const { storage, database } = openDatabase({ [ENTRY_KEY]: '{' });
      await database.entries.readAll();
      await database.entries[methodName](argument);
      expect(storage.items.get(`damaged:${ENTRY_KEY}`)).toBe('{');
    });

    test('rejects a record of a newer format', async () => {
      const { storage, database } = openDatabase({ [ENTRY_KEY]: NEWER_TEXT });
      await database.entries.readAll();
      await expect(database.entries[methodName](argument)).rejects.toMatchObject({
        code: 'newerFormat',
      });
      expect(storage.items.get(ENTRY_KEY)).toBe(NEWER_TEXT);
    });
  });

  test('reports progress while it reads', async () => {
    const { database } = openDatabase(encodeCollection('entry', buildEntries(1000)));
    const onProgress = jest.fn();
    await database.entries.readAll(onProgress);
    expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
  });

  test('clear removes its own records and their damaged copies, and nothing else', async () => {
    const { storage, database } = openDatabase({
      ...encodeCollection('entry', [buildEntry(0)]),
      ...encodeCollection('ask', [buildAsk(0)]),
      'pourwell:ask:ask-1': '{',
      'damaged:pourwell:ask:ask-2': '{',
    });
    await database.asks.clear();
    expect([...storage.items.keys()]).toEqual([ENTRY_KEY]);
  });
});

describe.each(['latestEntryId', 'quota', 'brews', 'tastings', 'settings', 'isPurchasePending'])(
  'the %s document',
  (kind) => {
    const key = `pourwell:${kind}`;
    const damagedText = encodeRecord([42]);
    const readDefault = () => openDatabase({}).database[kind].read();

    test('reads as its default if it is damaged', async () => {
      const { database } = openDatabase({ [key]: damagedText });
      expect(await database[kind].read()).toEqual(await readDefault());
    });

    test('is copied aside before a write if it is damaged', async () => {
      const { storage, database } = openDatabase({ [key]: damagedText });
      await database[kind].write(await readDefault());
      expect(storage.items.get(`damaged:${key}`)).toBe(damagedText);
    });

    test('is left untouched if its format is newer', async () => {
      const { storage, database } = openDatabase({ [key]: NEWER_TEXT });
      await expect(database[kind].write(await readDefault())).rejects.toMatchObject({
        code: 'newerFormat',
      });
      expect(storage.items.get(key)).toBe(NEWER_TEXT);
    });
  },
);

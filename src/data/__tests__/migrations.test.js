import { createMemoryStorage } from '../../../test/support/memoryStorage.js';
import { buildEntry, buildPickedFile } from '../../../test/support/recordFactories.js';
import { createDatabase } from '../database.js';
import { readLogFile } from '../logFile.js';

// Simulates a release at format 3 whose two migrations each append to the notes of an entry.
jest.mock('../migrations.js', () => {
  const actual = jest.requireActual('../migrations.js');
  const migrations = [2, 3].map(
    (format) => (kind, data) =>
      kind === 'entry' ? { ...data, notes: `${data.notes} ${format}` } : data,
  );
  return {
    ...actual,
    CURRENT_FORMAT: 3,
    migrateData: (record) => actual.migrateData(record, migrations),
  };
});

const ENTRY = buildEntry(0, { notes: 'Migrations:' });
const ENTRY_KEY = 'pourwell:entry:entry-0';

function createStorage(format) {
  return createMemoryStorage({ [ENTRY_KEY]: JSON.stringify({ format, data: ENTRY }) });
}

describe.each([
  [1, 'Migrations: 2 3'],
  [2, 'Migrations: 3'],
  [3, 'Migrations:'],
])('format %d', (format, notes) => {
  test('a stored record passes through each later migration, in order', async () => {
    const { items } = await createDatabase(createStorage(format)).entries.readAll();
    expect(items).toEqual([{ ...ENTRY, notes }]);
  });

  test('an exported entry passes through each later migration, in order', async () => {
    const { entries } = await readLogFile(
      buildPickedFile(JSON.stringify({ format, entries: [ENTRY] })),
    );
    expect(entries).toEqual([{ ...ENTRY, notes }]);
  });
});

test('a record keeps its format when read, and takes the current one when written', async () => {
  const storage = createStorage(1);
  const { entries } = createDatabase(storage);
  const readStoredFormat = () => JSON.parse(storage.items.get(ENTRY_KEY)).format;

  const { items } = await entries.readAll();
  expect(readStoredFormat()).toBe(1);
  await entries.write(items);
  expect(readStoredFormat()).toBe(3);
});

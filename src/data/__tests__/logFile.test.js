import * as fc from 'fast-check';

import {
  buildEntries,
  buildEntry,
  buildPickedFile,
} from '../../../test/support/recordFactories.js';
import { createLogFile, readLogFile } from '../logFile.js';

const ENTRIES = buildEntries(2, { notes: 'Crème "brûlée"\n🍑' });
const EXPORTED_TEXT = createLogFile(ENTRIES, '2027-01-08').text;

function readText(text) {
  return readLogFile(buildPickedFile(text));
}

function readEntries(entries) {
  return readText(JSON.stringify({ format: 1, entries }));
}

function reverseKeys(object) {
  return Object.fromEntries(Object.entries(object).reverse());
}

test('any notes survive an export and an import', async () => {
  const property = fc.asyncProperty(fc.array(fc.string({ unit: 'binary' })), async (notesList) => {
    const entries = notesList.map((notes, index) => buildEntry(index, { notes }));
    const bytes = Buffer.from(createLogFile(entries, '2027-01-08').text);
    expect(await readText(bytes.toString())).toEqual({ entries, problems: [] });
  });
  await fc.assert(property, { seed: 1, numRuns: 50, examples: [[[]]] });
});

test.each([
  ['a byte-order mark', `\ufeff${EXPORTED_TEXT}`],
  ['CRLF', EXPORTED_TEXT.replaceAll('\n', '\r\n')],
  ['tabs', JSON.stringify(JSON.parse(EXPORTED_TEXT), null, '\t')],
  ['another key order', JSON.stringify({ entries: ENTRIES.map(reverseKeys), format: 1 })],
  ['escaped characters', EXPORTED_TEXT.replaceAll('è', '\\u00e8')],
  ['integers as decimals', EXPORTED_TEXT.replaceAll('"rating":4', '"rating":4.0')],
])('a file saved with %s imports the same', async (_, text) => {
  expect(await readText(text)).toEqual({ entries: ENTRIES, problems: [] });
});

test.each([
  { brewedAt: '2026-01-01T07:00:00Z' },
  { brewedAt: '2026-01-01T12:45+05:45' },
  { updatedAt: '2025-12-31T23:00:00.000000-08:00' },
  { ratio: 99 },
  { roaster: 'Not a field of an entry' },
])('%j is normalized', async (overrides) => {
  expect((await readEntries([buildEntry(0, overrides)])).entries).toEqual([buildEntry(0)]);
});

test('missing optional fields take their empty values', async () => {
  const emptyValues = { grindNote: '', notes: '', tempC: null, brewTimeSec: null, rating: null };
  const requiredFields = Object.entries(buildEntry(0)).filter(([field]) => !(field in emptyValues));
  expect((await readEntries([Object.fromEntries(requiredFields)])).entries).toEqual([
    buildEntry(0, emptyValues),
  ]);
});

test('a bad entry is named with its reason, and the others import', async () => {
  const badEntry = buildEntry(5, { coffeeG: 0, brewedAt: new Date(2026, 2, 14, 9).toISOString() });
  expect(await readEntries([ENTRIES[0], badEntry, ENTRIES[1]])).toEqual({
    entries: ENTRIES,
    problems: ['Entry 2 (V60, 14 Mar 2026): coffeeG must be a number from 1 to 100.'],
  });
});

test.each([
  ['id', undefined],
  ['id', 'a:b'],
  ['methodId', 'teapot'],
  ['brewedAt', '01/02/2026'],
  ['brewedAt', '2026-01-01T07:00:00'],
  ['brewedAt', '2026-02-30T07:00:00.000Z'],
  ['brewedAt', '2026-13-01T07:00:00.000Z'],
  ['updatedAt', 1767250800000],
  ['coffeeG', '15'],
  ['waterG', 2001],
  ['tempC', 200],
  ['brewTimeSec', 2.45],
  ['rating', 0],
  ['rating', 6],
  ['taste', 'salty'],
  ['notes', 42],
])('%s %j is reported', async (field, value) => {
  expect(await readEntries([buildEntry(0, { [field]: value })])).toEqual({
    entries: [],
    problems: [expect.stringContaining(`${field} must`)],
  });
});

test.each([[null], [42], ['text'], [[]]])('%j in place of an entry is reported', async (value) => {
  expect((await readEntries([value])).problems).toEqual([expect.stringMatching(/^Entry 1: /)]);
});

test.each([
  ['', 'invalidJson'],
  ['method,coffee\nV60,15', 'invalidJson'],
  ['{ "format": 1, "entries": [', 'invalidJson'],
  ['null', 'notALog'],
  ['[]', 'notALog'],
  ['{"entries":[]}', 'notALog'],
  ['{"format":0,"entries":[]}', 'notALog'],
  ['{"format":1,"entries":{}}', 'notALog'],
  ['{"format":99,"entries":[]}', 'newerFormat'],
])('the file %j is rejected with %s', async (text, code) => {
  await expect(readText(text)).rejects.toMatchObject({ code });
});

test('a file of 50 MB is read', async () => {
  const file = { ...buildPickedFile(EXPORTED_TEXT), sizeBytes: 50_000_000 };
  expect((await readLogFile(file)).entries).toEqual(ENTRIES);
});

test('a file over 50 MB is rejected without being read', async () => {
  const file = { sizeBytes: 50_000_001, readText: jest.fn() };
  await expect(readLogFile(file)).rejects.toMatchObject({ code: 'tooLarge' });
  expect(file.readText).not.toHaveBeenCalled();
});

test('an export of 10,000 entries with full notes is small enough to import', () => {
  const largestEntry = buildEntry(0, {
    id: 'x'.repeat(36),
    methodId: 'south-indian-filter-kaapi',
    notes: '🍑'.repeat(1000),
    grindNote: '🍑'.repeat(80),
    taste: 'balanced',
  });
  const entryBytes = Buffer.byteLength(createLogFile([largestEntry], '2027-01-08').text);
  expect(entryBytes * 10_000).toBeLessThan(50_000_000);
});

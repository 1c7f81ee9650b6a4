import * as fc from 'fast-check';

import { buildEntry } from '../../../test/support/recordFactories.js';
import {
  compareNewestFirst,
  filterEntries,
  findBestEntry,
  findLastEntry,
  upsertEntry,
} from '../logQueries.js';

const ENTRIES = [
  buildEntry(4, { methodId: 'espresso', rating: null, notes: 'Crème brûlée', grindNote: '2.5' }),
  buildEntry(3, { rating: 3, notes: 'Thin, a little peach' }),
  buildEntry(2, { rating: 5, notes: 'PEACH and black tea' }),
  buildEntry(1, { rating: 5, notes: '', grindNote: '24 clicks' }),
];

test('entries sort by brewedAt, not by the time at which they were logged', () => {
  const backdatedEntry = buildEntry(9, { brewedAt: '2020-01-01T00:00:00.000Z' });
  expect([backdatedEntry, ...ENTRIES].sort(compareNewestFirst).at(-1)).toBe(backdatedEntry);
});

test('of two entries with the same brewedAt, the one logged later is first', () => {
  const laterEntry = buildEntry(9, { brewedAt: ENTRIES[0].brewedAt });
  expect(upsertEntry(ENTRIES, laterEntry)[0]).toBe(laterEntry);
});

test('any sequence of upserts equals a sort of the last version of each entry', () => {
  const entry = fc
    .tuple(fc.nat(8), fc.nat(3))
    .map(([id, index]) => buildEntry(index, { id: `id-${id}` }));
  const property = fc.property(fc.array(entry), (entries) => {
    const lastVersions = [...new Map(entries.map((item) => [item.id, item])).values()];
    expect(entries.reduce(upsertEntry, [])).toEqual(lastVersions.sort(compareNewestFirst));
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  [null, ' ', [4, 3, 2, 1]],
  ['espresso', '', [4]],
  [null, 'Peach', [3, 2]],
  [null, ' tea  peach ', [2]],
  [null, 'creme brulee', [4]],
  [null, '24', [1]],
  ['espresso', 'peach', []],
])('method %p with query %j matches entries %j', (methodId, query, expectedIndexes) => {
  const ids = filterEntries(ENTRIES, { methodId, query }).map(({ id }) => id);
  expect(ids).toEqual(expectedIndexes.map((index) => `entry-${index}`));
});

test('the last entry of a method is its newest, or null', () => {
  expect(findLastEntry(ENTRIES, 'v60').id).toBe('entry-3');
  expect(findLastEntry(ENTRIES, 'chemex')).toBeNull();
});

test('the best entry is the newest with the highest rating', () => {
  expect(findBestEntry(ENTRIES, 'v60').id).toBe('entry-2');
});

test('an unrated entry is never the best', () => {
  expect(findBestEntry(ENTRIES, 'espresso')).toBeNull();
});

import { encodeRecord, getRecordKey } from '../../src/data/recordStorage.js';

const FIRST_RECORD_MS = Date.parse('2026-01-01T07:00:00.000Z');

/** The fields that the log editor passes to `saveEntry`. */
export const ENTRY_FIELDS = {
  methodId: 'v60',
  brewedAt: '2027-01-08T07:30:00.000Z',
  coffeeG: 15,
  waterG: 250,
  grindNote: '22 clicks',
  tempC: 96,
  brewTimeSec: 165,
  rating: 4,
  notes: 'Peach and black tea',
};

function createTimestamp(index) {
  return new Date(FIRST_RECORD_MS + index * 60_000).toISOString();
}

/** Returns a valid BrewEntry. A higher `index` gives a later entry. */
export function buildEntry(index, overrides) {
  const timestamp = createTimestamp(index);
  return {
    id: `entry-${index}`,
    ...ENTRY_FIELDS,
    ratio: 16.7,
    brewedAt: timestamp,
    createdAt: timestamp,
    updatedAt: timestamp,
    ...overrides,
  };
}

/** Returns `count` entries, newest first. */
export function buildEntries(count, overrides) {
  return Array.from({ length: count }, (_, index) => buildEntry(count - 1 - index, overrides));
}

/** Returns an answered CoachAsk. A higher `index` gives a later ask. */
export function buildAsk(index, overrides) {
  const askedAt = createTimestamp(index);
  return {
    id: `ask-${index}`,
    methodId: 'v60',
    question: 'Why is it sour?',
    answer: 'Grind finer.',
    status: 'answered',
    askedAt,
    localDay: askedAt.slice(0, 10),
    ...overrides,
  };
}

/** Returns the storage items, by key, of the collection `kind`. */
export function encodeCollection(kind, items) {
  return Object.fromEntries(items.map((item) => [getRecordKey(kind, item.id), encodeRecord(item)]));
}

/** Returns a PickedFile with the content `text`. */
export function buildPickedFile(text) {
  return { name: 'log.json', sizeBytes: Buffer.byteLength(text), readText: async () => text };
}

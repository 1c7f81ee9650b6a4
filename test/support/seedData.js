import { readFileSync } from 'node:fs';

import { createPurchase } from '../../dev/billingStandIn.js';
import { createSampleEntries } from '../../dev/sampleEntries.js';
import { STAND_IN_STORAGE_KEY } from '../../dev/standInStore.js';
import { encodeRecord, getRecordKey } from '../../src/data/recordStorage.js';

export const METHODS = JSON.parse(
  readFileSync(new URL('../../assets/data/methods.json', import.meta.url)),
);

/** The wall time at which browser tests start: Friday 8 January 2027, 15:25 in London. */
export const START_MS = Date.parse('2027-01-08T15:25:00Z');

export function getMethod(methodId) {
  return METHODS.find(({ id }) => id === methodId);
}

function createSequentialId(index) {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export function createEntries(
  count,
  methodIds = ['v60', 'moka-pot', 'espresso', 'french-press', 'v60', 'chemex', 'vietnamese-phin'],
) {
  const newestMs = Date.parse('2027-01-08T07:42:00Z');
  return createSampleEntries({
    methods: methodIds.map(getMethod),
    count,
    newestMs,
    createId: createSequentialId,
  });
}

/** Returns a stand-in config whose store account owns `plan`, with `remainingDays` at START_MS. */
export function createOwnerConfig(plan, remainingDays) {
  return { purchases: [createPurchase(plan, remainingDays, START_MS)] };
}

/** Returns the localStorage items of an install. `entries` are sorted newest first. */
export function createStorageItems({
  entries = [],
  asks = [],
  documents = {},
  standIns = {},
  rawItems = {},
}) {
  const records = [
    ...entries.map((entry) => [getRecordKey('entry', entry.id), entry]),
    ...asks.map((ask) => [getRecordKey('ask', ask.id), ask]),
    ...Object.entries({ latestEntryId: entries[0]?.id ?? null, ...documents }).map(
      ([kind, data]) => [getRecordKey(kind), data],
    ),
  ];
  return {
    ...Object.fromEntries(records.map(([key, data]) => [key, encodeRecord(data)])),
    [STAND_IN_STORAGE_KEY]: JSON.stringify(standIns),
    ...rawItems,
  };
}

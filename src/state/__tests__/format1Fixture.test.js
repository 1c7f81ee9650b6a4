import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createMemoryStorage } from '../../../test/support/memoryStorage.js';
import { buildPickedFile } from '../../../test/support/recordFactories.js';
import { createSimulatedDevice, HOUR_MS } from '../../../test/support/simulatedDevice.js';
import { readLogFile } from '../../data/logFile.js';
import { getSteepReadyAtMs } from '../../domain/brewSession.js';
import { getRemainingAskCount } from '../../domain/quota.js';

// These files are what release 1.0 stores. If a test here fails, add a migration: never edit them.
const FIXTURE_DIRECTORY = join(__dirname, '../../../test/fixtures/format-1');

const EXPECTED_ENTRIES = [
  {
    id: '3590c1e9-882b-4f91-938b-dd884a37c034',
    methodId: 'espresso',
    brewedAt: '2027-01-08T07:30:00.000Z',
    coffeeG: 18.5,
    waterG: 36.5,
    ratio: 2,
    grindNote: '2,5 turns',
    tempC: 93.5,
    brewTimeSec: 19,
    rating: 3,
    notes: 'Crème "brûlée"\n🍑',
    taste: 'sour',
    createdAt: '2027-01-08T12:01:00.000Z',
    updatedAt: '2027-01-08T12:01:00.000Z',
  },
  {
    id: 'e663508c-b5cb-4fd8-989f-1839edc25290',
    methodId: 'cold-brew',
    brewedAt: '2027-01-06T18:00:00.000Z',
    coffeeG: 85,
    waterG: 414,
    ratio: 4.9,
    grindNote: '',
    tempC: null,
    brewTimeSec: null,
    rating: null,
    notes: '',
    createdAt: '2027-01-08T12:00:00.000Z',
    updatedAt: '2027-01-08T12:00:00.000Z',
  },
];

let device;
let app;

function readFixture(fileName) {
  return readFileSync(join(FIXTURE_DIRECTORY, fileName), 'utf8');
}

function createFixtureStorage(fileName) {
  const records = Object.entries(JSON.parse(readFixture(fileName)));
  return createMemoryStorage(
    Object.fromEntries(records.map(([key, record]) => [key, JSON.stringify(record)])),
  );
}

beforeEach(async () => {
  device = createSimulatedDevice({
    storage: createFixtureStorage('async-storage.json'),
    secureStorage: createFixtureStorage('secure-store.json'),
  });
  device.advanceTime(HOUR_MS);
  await device.configureBilling({ billingMode: 'offline' });
  app = await device.launchApp();
});

test('the log opens', () => {
  expect(app.log).toMatchObject({ entries: EXPECTED_ENTRIES, damagedIds: [], newerIds: [] });
});

test('latestEntryId leads the launch to the newest entry', () => {
  expect(device.listCalls('storage.getItem').flat()).toContain(
    `pourwell:entry:${EXPECTED_ENTRIES[0].id}`,
  );
});

test('the export file imports', async () => {
  expect(await readLogFile(buildPickedFile(readFixture('export.json')))).toEqual({
    entries: EXPECTED_ENTRIES,
    problems: [],
  });
});

test('coach history opens', () => {
  expect(app.coach.asks).toMatchObject([
    { methodId: 'chemex', status: 'failed', failureCode: 'interrupted' },
    { methodId: 'espresso', status: 'failed', failureCode: 'timeout' },
    { methodId: 'v60', status: 'answered', question: 'Why is it sour?', answer: 'Grind finer.' },
  ]);
});

test('the quota opens, with its pending charge refunded', () => {
  expect(getRemainingAskCount(app.coach.quota, '2027-01-08')).toBe(2);
});

test('the steep keeps its ready time', () => {
  const [{ session, recipe }] = app.brew.savedBrews;
  expect(getSteepReadyAtMs(session, recipe.steps)).toBe(Date.parse('2027-01-09T04:06:00Z'));
});

test('the interrupted brew opens at its step and dose', () => {
  expect(app.brew.savedBrews[1]).toMatchObject({
    recipe: { id: 'v60', coffeeG: 17.3, waterG: 288 },
    session: { status: 'paused', stepIndex: 1 },
  });
});

test('the tasting opens', () => {
  expect(app.tastings.tastingsByMethodId).toMatchObject({
    espresso: { taste: 'sour', waterG: 36.5, brewTimeSec: 19 },
  });
});

test('the settings open', () => {
  expect(app.settings).toMatchObject({
    isSoundEnabled: false,
    isHapticsEnabled: false,
    isAutoAdvanceEnabled: false,
    themePreference: 'dark',
    hasCoachConsent: true,
    acknowledgedUnreadableCount: 1,
  });
});

test('the entitlement gives Pro offline', async () => {
  expect(await app.entitlement.checkIsPro()).toBe(true);
});

test('the pending purchase causes a store check', () => {
  expect(device.listCalls('billing.getEntitlement')).toHaveLength(1);
});

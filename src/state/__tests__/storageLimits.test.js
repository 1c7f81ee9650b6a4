import appConfig from '../../../app.json';
import { createAndroidStorage } from '../../../test/support/androidStorage.js';
import {
  buildAsk,
  buildEntries,
  encodeCollection,
  ENTRY_FIELDS,
} from '../../../test/support/recordFactories.js';
import { createSimulatedDevice } from '../../../test/support/simulatedDevice.js';
import { MAX_ANSWER_LENGTH, MAX_STORED_ASK_COUNT } from '../../domain/limits.js';

const ANDROID_DEFAULT_MEGABYTES = 6;
const FOUR_BYTE_CHARACTER = '🍑';
const FULL_NOTES = {
  notes: FOUR_BYTE_CHARACTER.repeat(1000),
  grindNote: FOUR_BYTE_CHARACTER.repeat(80),
};
const FULL_ASK = {
  question: FOUR_BYTE_CHARACTER.repeat(500),
  answer: FOUR_BYTE_CHARACTER.repeat(MAX_ANSWER_LENGTH),
};

const [, { sizeMegabytes }] = appConfig.expo.plugins.find(
  ([name]) => name === './plugins/withAsyncStorageSize.cjs',
);

test('10,000 entries with full notes and a full coach history fit on Android', async () => {
  const storage = createAndroidStorage(sizeMegabytes);
  const asks = Array.from({ length: MAX_STORED_ASK_COUNT }, (_, index) =>
    buildAsk(index, FULL_ASK),
  );
  await storage.multiSet(Object.entries(encodeCollection('ask', asks)));
  const device = createSimulatedDevice({ storage });

  const app = device.spawnApp();
  await app.entitlement.buyPlan('lifetime');
  await app.log.importEntries(buildEntries(9999, FULL_NOTES));
  await app.log.saveEntry('new', { ...ENTRY_FIELDS, ...FULL_NOTES });

  const { log, coach } = await device.launchApp();
  expect([log.entries.length, coach.asks.length]).toEqual([10_000, MAX_STORED_ASK_COUNT]);
});

test('an import that fills the database fails and keeps the log', async () => {
  const device = createSimulatedDevice({
    storage: createAndroidStorage(ANDROID_DEFAULT_MEGABYTES),
  });
  const app = await device.launchApp();
  await app.entitlement.buyPlan('lifetime');
  const entry = await app.log.saveEntry('new', ENTRY_FIELDS);

  await expect(app.log.importEntries(buildEntries(2000, FULL_NOTES))).rejects.toThrow('full');
  expect((await device.launchApp()).log.entries).toEqual([entry]);
});

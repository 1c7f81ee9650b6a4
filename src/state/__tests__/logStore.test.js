import { createMemoryStorage } from '../../../test/support/memoryStorage.js';
import {
  buildEntries,
  buildEntry,
  encodeCollection,
  ENTRY_FIELDS,
} from '../../../test/support/recordFactories.js';
import {
  createSimulatedDevice,
  DAY_MS,
  launchWithItems,
} from '../../../test/support/simulatedDevice.js';
import { flushPromises } from '../../../test/support/simulatedProcess.js';

function encodeEntries(count) {
  return encodeCollection('entry', buildEntries(count));
}

function createDeviceWithEntries(count) {
  return createSimulatedDevice({ storage: createMemoryStorage(encodeEntries(count)) });
}

describe('saving', () => {
  test('a saved entry has its own key and survives a relaunch', async () => {
    const { device, app } = await launchWithItems({});
    await app.log.saveEntry('new', ENTRY_FIELDS);

    const savedAt = '2027-01-08T12:00:00.000Z';
    const entry = {
      id: 'new',
      ...ENTRY_FIELDS,
      ratio: 16.7,
      createdAt: savedAt,
      updatedAt: savedAt,
    };
    expect(JSON.parse(device.storage.items.get('pourwell:entry:new'))).toEqual({
      format: 1,
      data: entry,
    });
    expect((await device.launchApp()).log.entries).toEqual([entry]);
  });

  test('an entry is not shown until storage confirms it', async () => {
    const { device, app } = await launchWithItems({});
    device.injectFault('storage.multiSet', 'killAfter');
    await device.settleAction(app.log.saveEntry('new', ENTRY_FIELDS));
    expect(app.log.entries).toEqual([]);
  });

  test('a double tap makes one entry', async () => {
    const { app } = await launchWithItems(encodeEntries(19));
    await Promise.all([
      app.log.saveEntry('new', ENTRY_FIELDS),
      app.log.saveEntry('new', ENTRY_FIELDS),
    ]);
    expect(app.log.entries).toHaveLength(20);
  });

  test('a failed write rejects, shows nothing and can be repeated', async () => {
    const { device, app } = await launchWithItems({});
    device.injectFault('storage.multiSet');
    await expect(app.log.saveEntry('new', ENTRY_FIELDS)).rejects.toThrow('Injected fault');
    expect(app.log.entries).toEqual([]);

    device.clearFaults();
    await app.log.saveEntry('new', ENTRY_FIELDS);
    expect(app.log.entries).toHaveLength(1);
  });

  test('an invalid entry is rejected', async () => {
    const { app } = await launchWithItems({});
    await expect(app.log.saveEntry('new', { ...ENTRY_FIELDS, coffeeG: 0 })).rejects.toMatchObject({
      code: 'invalidEntry',
    });
  });

  test('an edit increases updatedAt even if the clock went back', async () => {
    const { device, app } = await launchWithItems({});
    const entry = await app.log.saveEntry('new', ENTRY_FIELDS);
    device.clock.wallMs -= DAY_MS;
    const editedEntry = await app.log.saveEntry('new', { rating: 5 });
    expect(Date.parse(editedEntry.updatedAt)).toBeGreaterThan(Date.parse(entry.updatedAt));
  });

  test('a save makes the same storage calls at 10,000 entries as at 10', async () => {
    async function recordSaveCalls(entryCount) {
      const { device, app } = await launchWithItems(encodeEntries(entryCount));
      await device.settleAction(app.entitlement.buyPlan('lifetime'));
      device.calls.length = 0;
      await device.settleAction(app.log.saveEntry('new', ENTRY_FIELDS));
      expect(app.log.entries).toHaveLength(entryCount + 1);
      return device.calls;
    }
    expect(await recordSaveCalls(10_000)).toEqual(await recordSaveCalls(10));
  });
});

describe('the cap', () => {
  test('of two simultaneous saves at 19 entries, the 20th is stored and the 21st is not', async () => {
    const { device, app } = await launchWithItems(encodeEntries(19));
    const results = await Promise.allSettled(
      ['first', 'second'].map((id) => app.log.saveEntry(id, ENTRY_FIELDS)),
    );
    expect(results).toMatchObject([{ status: 'fulfilled' }, { reason: { code: 'logFull' } }]);
    expect((await device.launchApp()).log.entries).toHaveLength(20);
  });

  test('a deletion makes room', async () => {
    const { app } = await launchWithItems(encodeEntries(20));
    await app.log.deleteEntry('entry-0');
    await expect(app.log.saveEntry('new', ENTRY_FIELDS)).resolves.toMatchObject({ id: 'new' });
  });

  test('a free user with 25 entries can edit and delete but not add', async () => {
    const { app } = await launchWithItems(encodeEntries(25));
    await expect(app.log.saveEntry('entry-3', { rating: 1 })).resolves.toMatchObject({ rating: 1 });
    await app.log.deleteEntry('entry-0');
    await expect(app.log.saveEntry('new', ENTRY_FIELDS)).rejects.toMatchObject({ code: 'logFull' });
    expect(app.log.entries).toHaveLength(24);
  });

  test('the cap applies to a save that precedes loading', async () => {
    const app = createDeviceWithEntries(20).spawnApp();
    await expect(app.log.saveEntry('new', ENTRY_FIELDS)).rejects.toMatchObject({ code: 'logFull' });
  });

  test('Pro applies to a save that precedes loading', async () => {
    const { device, app } = await launchWithItems(encodeEntries(20));
    await app.entitlement.buyPlan('yearly');
    await expect(device.spawnApp().log.saveEntry('new', ENTRY_FIELDS)).resolves.toMatchObject({
      id: 'new',
    });
  });
});

describe('loading', () => {
  test('nothing is written before loading ends', async () => {
    const device = createDeviceWithEntries(3);
    device.storage.multiGet = () => new Promise(() => {});
    const app = device.spawnApp();
    app.log.loadEntries();
    app.log.saveEntry('new', ENTRY_FIELDS);
    app.log.deleteEntry('entry-0');
    await flushPromises();
    expect(Object.fromEntries(device.storage.items)).toEqual(encodeEntries(3));
  });

  test.each(['storage.getAllKeys', 'storage.multiGet'])(
    'a failed %s is an error that a retry clears',
    async (callName) => {
      const device = createDeviceWithEntries(3);
      device.injectFault(callName);
      const app = await device.launchApp();
      expect(app.log.status).toBe('error');

      device.clearFaults();
      await app.log.loadEntries();
      expect(app.log).toMatchObject({ status: 'ready', entries: buildEntries(3) });
    },
  );

  test.each([
    ['saveEntry', ['new', ENTRY_FIELDS]],
    ['importEntries', [[buildEntry(9)]]],
    ['exportLog', []],
  ])('%s does not treat an unreadable log as empty', async (actionName, args) => {
    const device = createDeviceWithEntries(3);
    device.injectFault('storage.multiGet');
    const app = await device.launchApp();
    await expect(app.log[actionName](...args)).rejects.toMatchObject({ code: 'logUnreadable' });
  });

  test.each([
    ['damagedIds', '{"format":1,"data":{"id":"entry-'],
    ['newerIds', '{"format":99,"data":{"dose":15}}'],
  ])('a record in %s is reported and untouched, and the rest open', async (field, text) => {
    const { device, app } = await launchWithItems({
      ...encodeEntries(2),
      'pourwell:entry:entry-2': text,
    });
    expect(app.log).toMatchObject({ entries: buildEntries(2), [field]: ['entry-2'] });
    await app.log.saveEntry('new', ENTRY_FIELDS);
    expect(device.storage.items.get('pourwell:entry:entry-2')).toBe(text);
  });

  test('the latest entry loads with two reads, whatever the size of the log', async () => {
    const { device } = await launchWithItems(encodeEntries(20));
    await flushPromises();
    const app = device.spawnApp();
    device.calls.length = 0;
    await app.log.loadLatestEntry();
    expect(app.log.latestEntry).toEqual(buildEntry(19));
    expect(device.calls.map(({ name }) => name)).toEqual(['storage.getItem', 'storage.getItem']);
  });
});

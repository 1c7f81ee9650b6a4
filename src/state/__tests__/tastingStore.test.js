import { launchWithItems } from '../../../test/support/simulatedDevice.js';
import { flushPromises } from '../../../test/support/simulatedProcess.js';

const SHOT = { coffeeG: 18, waterG: 36, tempC: 93, grindNote: '2.5', brewTimeSec: 19 };

let device;
let app;

async function readTastingsAfterRelaunch() {
  await flushPromises();
  return (await device.launchApp()).tastings.tastingsByMethodId;
}

beforeEach(async () => {
  ({ device, app } = await launchWithItems({}));
  await app.tastings.recordTaste('espresso', SHOT, 'sour');
});

test('a tasting survives a relaunch', async () => {
  expect(await readTastingsAfterRelaunch()).toEqual({ espresso: { ...SHOT, taste: 'sour' } });
});

test('a null taste clears the tasting', async () => {
  await app.tastings.recordTaste('espresso', SHOT, null);
  expect(await readTastingsAfterRelaunch()).toEqual({});
});

test.each([
  ['finishBrew', 'espresso', []],
  ['closeBrew', 'espresso', ['espresso']],
  ['finishBrew', 'v60', ['espresso']],
])('%s on %s leaves tastings for %j', async (actionName, methodId, expectedMethodIds) => {
  app.brew.openNewBrew(methodId);
  app.brew.startBrew();
  app.brew[actionName]();
  expect(Object.keys(await readTastingsAfterRelaunch())).toEqual(expectedMethodIds);
});

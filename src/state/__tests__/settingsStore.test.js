import { launchWithItems } from '../../../test/support/simulatedDevice.js';

test('simultaneous changes are all kept', async () => {
  const { device, app } = await launchWithItems({});
  await Promise.all([
    app.settings.updateSettings({ themePreference: 'dark' }),
    app.settings.updateSettings({ isAutoAdvanceEnabled: false }),
  ]);
  expect((await device.launchApp()).settings).toMatchObject({
    themePreference: 'dark',
    isAutoAdvanceEnabled: false,
    isSoundEnabled: true,
  });
});

test('a change after a failed read keeps the other stored settings', async () => {
  const { device, app } = await launchWithItems({});
  await app.settings.updateSettings({ themePreference: 'dark' });
  device.injectFault('storage.getItem');
  const appWithDefaults = await device.launchApp();
  device.clearFaults();
  await appWithDefaults.settings.updateSettings({ isSoundEnabled: false });
  expect((await device.launchApp()).settings).toMatchObject({
    themePreference: 'dark',
    isSoundEnabled: false,
  });
});

test('a change that cannot be stored applies and is reported', async () => {
  const { device, app } = await launchWithItems({});
  device.injectFault('storage.multiSet');
  await app.settings.updateSettings({ isSoundEnabled: false });
  expect(app.settings.isSoundEnabled).toBe(false);
  expect(app.snackbar.message).toMatch(/could not be saved/);
});

import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

let android;
let ios;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: PROJECT_ROOT, env: { ...process.env, EXPO_NO_TELEMETRY: '1' } },
  );
  ({ android, ios } = JSON.parse(output)._internal.modResults);
});

describe('Android', () => {
  function getApplication() {
    return android.manifest.manifest.application[0];
  }

  function listPermissions({ isRemoved }) {
    return android.manifest.manifest['uses-permission']
      .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isRemoved)
      .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
      .sort();
  }

  test('requests only network, audio routing and vibration permissions', () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
    ]);
  });

  test.each([
    'RECORD_AUDIO',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
  ])('removes %s from the merged manifest', (permission) => {
    expect(listPermissions({ isRemoved: true })).toContain(permission);
  });

  test('declares no service', () => {
    expect(getApplication().service ?? []).toEqual([]);
  });

  test('disables cloud backup', () => {
    expect(getApplication().$['android:allowBackup']).toBe('false');
  });

  // From Android 12, allowBackup does not govern device-to-device transfer.
  test('limits device transfer to shared preferences other than the secure store', () => {
    const resourcePath = getApplication().$['android:dataExtractionRules'].replace('@', '');
    const rules = readFileSync(
      path.join(
        PROJECT_ROOT,
        'node_modules/expo-secure-store/android/src/main/res',
        `${resourcePath}.xml`,
      ),
      'utf8',
    );
    const [, transferRules] = rules.match(/<device-transfer>(.*)<\/device-transfer>/s);

    expect(transferRules.match(/<.+>/g)).toEqual([
      '<include domain="sharedpref" path="."/>',
      '<exclude domain="sharedpref" path="SecureStore"/>',
    ]);
  });

  test('raises the AsyncStorage size limit to 256 MB', () => {
    expect(
      android.gradleProperties.filter(({ key }) => key === 'AsyncStorage_db_size_in_MB'),
    ).toMatchObject([{ value: '256' }]);
  });

  // The picker's config plugin gives the date dialog a light theme in both colour schemes.
  test('has no dark accent colour for the date dialog', () => {
    const listColorNames = ({ resources }) =>
      resources.color.map(({ $: attributes }) => attributes.name);

    expect(listColorNames(android.colors)).toContain('datePicker_colorAccent');
    expect(listColorNames(android.colorsNight)).not.toContain('datePicker_colorAccent');
  });
});

describe('iOS', () => {
  test('declares no usage description, so it can request no permission', () => {
    expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual(
      [],
    );
  });

  test('declares no background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
  });

  test('keeps the default that excludes AsyncStorage from backups', () => {
    expect(ios.infoPlist).not.toHaveProperty('RCTAsyncStorageExcludeFromBackup');
  });
});

import { execFileSync } from 'node:child_process';

const config = JSON.parse(
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
  }),
);
const { manifest } = config._internal.modResults.android.manifest;

it('requests only the Android permissions that the app uses', () => {
  const requestedNames = manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));

  expect(requestedNames.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
  ]);
});

it('has an iOS purpose string for the camera, location and photos only', () => {
  const purposeKeys = Object.keys(config.ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(purposeKeys.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

it('forbids cleartext traffic on both platforms', () => {
  expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe('false');
  expect(config.ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
});

// Android 12 and later ignore allowBackup for a transfer to a new phone. These rules transfer no database or file.
it('keeps resident data out of Android backups and transfers', () => {
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  });
});

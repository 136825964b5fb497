import { execFileSync } from 'node:child_process';

import pickBy from 'lodash/pickBy';

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, EXPO_OFFLINE: '1' },
      stdio: 'pipe',
    },
  ),
);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

it('asks iOS for exactly these permissions, with these texts', () => {
  // The development client's build phase removes its local network key from release builds.
  const isReleasePermission = (_text, key) =>
    key.endsWith('UsageDescription') && !key.includes('LocalNetwork');

  expect(pickBy(ios.infoPlist, isReleasePermission)).toEqual({
    NSLocationWhenInUseUsageDescription: 'Used to compute forecasts for where you fish',
    NSCameraUsageDescription: 'Used to photograph your trips and catches',
    NSPhotoLibraryUsageDescription: 'Used to add your photos to trips and catches',
  });
});

it('has no iOS background mode', () => {
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

it('asks Android for foreground location, and for no microphone or background location', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);

  expect(permissions.filter((name) => /LOCATION|AUDIO/.test(name)).sort()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
  ]);
});

it("raises Android's AsyncStorage limit to 256 MB", () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '256',
  });
});

it('includes the journal in iOS device backups', () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

it("allows Android's system backup", () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('true');
});

it('rotates on an iPad', () => {
  expect(ios.infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
});

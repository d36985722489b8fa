import { execFileSync } from 'node:child_process';

import { z } from 'zod';

const permissionSchema = z.object({
  $: z.object({ 'android:name': z.string(), 'tools:node': z.string().optional() }),
});
const modResultsSchema = z.object({
  ios: z.object({ infoPlist: z.record(z.string(), z.unknown()) }),
  android: z.object({
    gradleProperties: z.array(z.unknown()),
    manifest: z.object({
      manifest: z.object({
        'uses-permission': z.array(permissionSchema),
        application: z.array(z.object({ $: z.record(z.string(), z.unknown()) })),
      }),
    }),
  }),
});

/** Runs the config plugins as a native build does, without generating the native projects. */
function resolveNativeConfig(): z.infer<typeof modResultsSchema> {
  const cliPath = require.resolve('expo/bin/cli');
  const output = execFileSync(
    process.execPath,
    [cliPath, 'config', '--type', 'introspect', '--json'],
    { encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1' }, stdio: 'pipe' },
  );
  const configSchema = z.object({ _internal: z.object({ modResults: modResultsSchema }) });
  return configSchema.parse(JSON.parse(output))._internal.modResults;
}

const { ios, android } = resolveNativeConfig();
const { 'uses-permission': permissions, application } = android.manifest.manifest;

function listPermissions({ isRemoved }: { readonly isRemoved: boolean }): string[] {
  return permissions
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

test('iOS asks only to add photos', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSPhotoLibraryAddUsageDescription',
  ]);
});

test('iOS includes the drawings in device backups', () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

test('Android has no media-read, camera, microphone or location permission', () => {
  expect(listPermissions({ isRemoved: false })).toEqual([
    'INTERNET',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android removes the read permissions that the media library declares', () => {
  expect(listPermissions({ isRemoved: true })).toEqual(
    expect.arrayContaining(['READ_EXTERNAL_STORAGE', 'READ_MEDIA_VISUAL_USER_SELECTED']),
  );
});

test('Android includes the drawings in device backups', () => {
  expect(application[0]?.$['android:allowBackup']).toBe('true');
});

test('Android raises the storage cap to 1024 MB', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '1024',
  });
});

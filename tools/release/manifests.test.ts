import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const run = (script: string, args: string[], env = {}) =>
  JSON.parse(
    execFileSync(process.execPath, [path.resolve('node_modules/expo/bin', script), ...args, '--json'], {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
      encoding: 'utf8',
    }),
  );

function introspect(variant: string) {
  const config = run('cli', ['config', '--type', 'introspect'], { APP_VARIANT: variant });
  return config._internal.modResults;
}

/** Gradle merges each linked library's manifest into the app's, where introspection does not see it. */
function libraryPermissions() {
  const { modules } = run('autolinking', ['resolve', '--platform', 'android']);
  return modules
    .flatMap(({ projects }) =>
      projects.map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml')),
    )
    .filter(existsSync)
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*?android:name="(.+?)"/g),
    ])
    .map((match) => match[1]);
}

function grantedPermissions({ android }, fromLibraries = []) {
  const entries = android.manifest.manifest['uses-permission'].map((entry) => entry.$);
  const removed = entries
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  const asked = new Set([...entries.map((entry) => entry['android:name']), ...fromLibraries]);
  return [...asked]
    .filter((name) => !removed.includes(name))
    .map((name) => name.replace('android.permission.', ''))
    .sort();
}

describe('the release configuration', () => {
  let release;
  beforeAll(() => void (release = introspect('release')));

  test('gives Android no internet, and only the permissions for location, alerts and the haptic tick', () => {
    const fromLibraries = libraryPermissions();
    expect(fromLibraries).toContain('android.permission.INTERNET');
    expect(grantedPermissions(release, fromLibraries)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  test('keeps records out of cloud backups', () => {
    expect(release.android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
    expect(release.ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('builds iOS libraries from source, so that the storage repair is in the app', () => {
    expect(release.ios.podfileProperties.EXPO_USE_PRECOMPILED_MODULES).toBe('false');
  });

  test('gives iOS no entitlement, no background mode, and one permission, explained in Arabic', () => {
    const { infoPlist, entitlements } = release.ios;
    expect(entitlements).toEqual({});
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
    expect(infoPlist.NSAppTransportSecurity).toBeUndefined();
    expect(Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'))).toEqual([
      ['NSLocationWhenInUseUsageDescription', expect.stringMatching(/^[^a-z]+$/i)],
    ]);
  });

  test('never turns an iPhone upside down, and leaves Android’s back button to the navigator', () => {
    expect(release.ios.infoPlist.UISupportedInterfaceOrientations.join()).not.toMatch('UpsideDown');
    expect(release.android.manifest.manifest.application[0].$['android:enableOnBackInvokedCallback']).toBe(
      'false',
    );
  });

  test('is right-to-left from the first launch, whatever the phone’s language', () => {
    expect(release.ios.infoPlist.ExpoLocalization_forcesRTL).toBe(true);
    expect(release.android.manifest.manifest.application[0].$['android:supportsRtl']).toBe('true');
    expect(release.android.strings.resources.string).toContainEqual(
      expect.objectContaining({
        $: expect.objectContaining({ name: 'ExpoLocalization_forcesRTL' }),
        _: 'true',
      }),
    );
  });
});

test('a development build can reach Metro', () => {
  const development = introspect('development');
  expect(grantedPermissions(development)).toContain('INTERNET');
  expect(development.ios.infoPlist.NSAppTransportSecurity).toBeDefined();
});

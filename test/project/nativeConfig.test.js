import { execFileSync } from 'node:child_process';

const JAPANESE_TEXT = /[ぁ-ん]/;

let manifest;
let infoPlist;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
  const { android, ios } = JSON.parse(output)._internal.modResults;
  manifest = android.manifest.manifest;
  infoPlist = ios.infoPlist;
});

function listPermissions({ isBlocked }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

describe('Android manifest', () => {
  it('declares the query that lets canOpenURL find the dialer', () => {
    expect(manifest.queries[0].intent).toContainEqual(
      expect.objectContaining({
        action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
        data: [{ $: { 'android:scheme': 'tel' } }],
      }),
    );
  });

  it('keeps the data out of backups and phone-to-phone transfer', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  // The camera needs WRITE_EXTERNAL_STORAGE on Android 9 and older. Gradle merges CAMERA,
  // DETECT_SCREEN_CAPTURE and ACCESS_NETWORK_STATE later, from the libraries' own manifests.
  it('requests only the permissions that the app uses', () => {
    expect(listPermissions({ isBlocked: false })).toEqual([
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('blocks exactly the unused permissions that libraries add', () => {
    expect(listPermissions({ isBlocked: true })).toEqual([
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
      'WRITE_SETTINGS',
    ]);
  });
});

describe('Info.plist', () => {
  it('declares the tel scheme', () => {
    expect(infoPlist.LSApplicationQueriesSchemes).toEqual(['tel']);
  });

  it('supports the scene lifecycle', () => {
    expect(infoPlist.UIApplicationSceneManifest).toHaveProperty('UISceneConfigurations');
  });

  it('uses Japanese as the development language', () => {
    expect(infoPlist.CFBundleDevelopmentRegion).toBe('ja');
  });

  it('explains only the camera, Face ID and photos, each in Japanese', () => {
    // expo-dev-client adds the local network entry, and removes it from a release build.
    const { NSLocalNetworkUsageDescription, ...releaseEntries } = infoPlist;
    const usageEntries = Object.entries(releaseEntries).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(usageEntries)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(JAPANESE_TEXT),
      NSFaceIDUsageDescription: expect.stringMatching(JAPANESE_TEXT),
      NSPhotoLibraryUsageDescription: expect.stringMatching(JAPANESE_TEXT),
    });
  });
});

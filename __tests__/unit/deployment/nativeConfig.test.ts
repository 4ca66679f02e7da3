import { APP_LINK_PATH_PREFIXES, APP_URL_SCHEME } from '@clubroom/domain';
import { difference, partition, uniq } from 'es-toolkit';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import sharp from 'sharp';
import { dependencies } from '../../../package.json';

type XmlElement = { $: Record<string, string> };

const LINK_HOST = 'clubroom.example.org';

const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: {
      ...process.env,
      CLUBROOM_CONFIG: 'config/production.sample.json',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  }),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;
const [activity] = application.activity;

/** Gradle merges these into the app's manifest, but introspection does not. */
function readLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap(
      (manifestPath) =>
        readFileSync(manifestPath, 'utf8').match(/(?<=<uses-permission\s+android:name=")[^"]+/g) ??
        [],
    );
}

test('both platforms allow portrait and landscape, and Android rotates without a restart', () => {
  for (const key of ['UISupportedInterfaceOrientations', 'UISupportedInterfaceOrientations~ipad']) {
    expect(ios.infoPlist[key]).toEqual(
      expect.arrayContaining([
        'UIInterfaceOrientationPortrait',
        'UIInterfaceOrientationLandscapeLeft',
        'UIInterfaceOrientationLandscapeRight',
      ]),
    );
  }
  expect(activity.$['android:screenOrientation']).toBe('unspecified');
  expect(activity.$['android:configChanges']).toContain('orientation|screenSize');
});

test('iOS adopts the scene life cycle, without which the iOS 27 SDK aborts at launch', () => {
  expect(ios.infoPlist.UIApplicationSceneManifest?.UISceneConfigurations).toEqual({
    UIWindowSceneSessionRoleApplication: [
      expect.objectContaining({ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }),
    ],
  });
});

test('both build numbers exceed those of 1.0.0, as the stores require of an update', () => {
  expect(config.android.versionCode).toBeGreaterThan(1);
  expect(Number(ios.infoPlist.CFBundleVersion)).toBeGreaterThan(1);
});

test('iOS explains exactly the permissions that the app requests', () => {
  const usageDescriptions = Object.entries(ios.infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  expect(Object.fromEntries(usageDescriptions)).toEqual({
    NSCalendarsUsageDescription: expect.stringMatching(/^Clubroom .*calendar/),
    NSCalendarsFullAccessUsageDescription: expect.stringMatching(/^Clubroom .*calendar/),
    NSCameraUsageDescription: expect.stringMatching(/^Clubroom .*photo.*video/),
    NSMicrophoneUsageDescription: expect.stringMatching(/^Clubroom .*microphone/),
    // "Save Image" and "Save Video" in the share sheet run in the app's process.
    NSPhotoLibraryAddUsageDescription: expect.stringMatching(/^Clubroom saves .*photos/),
    // Never requested, but the App Store requires it because the picker links PhotoKit.
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Clubroom .*photos/),
  });
});

test('Android declares only the permissions that the app uses', () => {
  const getName = ({ $ }: XmlElement) => $['android:name'];
  const [removed, declared] = partition<XmlElement>(
    manifest['uses-permission'],
    ({ $ }) => $['tools:node'] === 'remove',
  );
  const mergedNames = uniq([...declared.map(getName), ...readLibraryPermissions()]);

  expect(difference(mergedNames, removed.map(getName)).sort()).toEqual(
    [
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'READ_CALENDAR',
      'RECORD_AUDIO',
      'WRITE_CALENDAR',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
  );
  // Up to Android 9, expo-image-picker requests write access for the camera.
  const storagePermissions = declared.filter((element) => getName(element).endsWith('_STORAGE'));
  expect(storagePermissions.map(({ $ }) => $['android:maxSdkVersion'])).toEqual(['32']);
});

test('neither platform allows cleartext traffic', () => {
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  expect(application.$['android:usesCleartextTraffic']).toBe('false');
});

test('iOS has the link domain for links and passkeys, the URL scheme and the push entitlement', () => {
  expect(ios.entitlements).toEqual({
    'com.apple.developer.associated-domains': [
      `applinks:${LINK_HOST}`,
      `webcredentials:${LINK_HOST}`,
    ],
    'aps-environment': expect.any(String),
  });
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(APP_URL_SCHEME);
});

test('Android has verified app links and the URL scheme', () => {
  expect(activity['intent-filter']).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ data: [{ $: { 'android:scheme': APP_URL_SCHEME } }] }),
      expect.objectContaining({
        $: expect.objectContaining({ 'android:autoVerify': 'true' }),
        data: APP_LINK_PATH_PREFIXES.map((prefix) => ({
          $: { 'android:scheme': 'https', 'android:host': LINK_HOST, 'android:pathPrefix': prefix },
        })),
      }),
    ]),
  );
});

test('Android neither backs up nor transfers the app’s data', () => {
  expect(application.$).toMatchObject({
    'android:allowBackup': 'false',
    // Since Android 12, a transfer ignores allowBackup. These rules omit databases and the session.
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  });
});

test('Android requires a version that has notification channels', () => {
  expect(android.gradleProperties).toContainEqual(
    expect.objectContaining({ key: 'android.minSdkVersion', value: '26' }),
  );
});

test('Android raises the size limit of AsyncStorage', () => {
  expect(android.gradleProperties).toContainEqual(
    expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB', value: '100' }),
  );
});

test('both platforms have a grey splash screen, which suits any brand colour', () => {
  const buildColor = (value: string) => ({ $: { name: 'splashscreen_background' }, _: value });
  expect(activity.$['android:theme']).toBe('@style/Theme.App.SplashScreen');
  expect(android.colors.resources.color).toContainEqual(buildColor('#F0F0F0'));
  expect(android.colorsNight.resources.color).toContainEqual(buildColor('#121212'));
  expect(ios.infoPlist.UILaunchStoryboardName).toBe('SplashScreen');
  expect(ios.splashScreenStoryboard.document.resources[0].image[0].$.name).toBe('SplashScreenLogo');
});

describe('images', () => {
  const pluginOptions = Object.fromEntries(config.plugins.filter(Array.isArray));
  const { foregroundImage, monochromeImage } = config.android.adaptiveIcon;

  test('the icon is 1024 px and has no alpha channel, as the App Store requires', async () => {
    expect(await sharp(config.icon).metadata()).toMatchObject({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });

  test.each([
    ['adaptive icon', foregroundImage],
    ['monochrome icon', monochromeImage],
    ['notification icon', pluginOptions['expo-notifications'].icon],
    ['splash image', pluginOptions['expo-splash-screen'].image],
  ])('the %s is square with a transparent background', async (_name, imagePath) => {
    const image = sharp(imagePath);
    const { width, height } = await image.metadata();
    expect(width).toBe(height);
    expect((await image.stats()).isOpaque).toBe(false);
  });
});

// Expo transpiles only this file; the hook lets it import other TypeScript modules.
import 'tsx/cjs';
import { APP_LINK_PATH_PREFIXES } from '@clubroom/domain';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { parseProductionConfig } from './config/parseProductionConfig';
import { readProductionConfig } from './config/readProductionConfig';

/** Android 8 added notification channels, which an offline sign-out needs to silence pushes. */
const MIN_ANDROID_SDK_VERSION = 26;

export default function createExpoConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const settings = parseProductionConfig(readProductionConfig());
  const { host } = new URL(settings.linkBaseUrl);

  return {
    ...config,
    name: settings.appName ?? config.name,
    extra: settings,
    ios: {
      ...config.ios,
      bundleIdentifier: settings.iosBundleIdentifier,
      associatedDomains: [`applinks:${host}`, `webcredentials:${host}`],
    },
    android: {
      ...config.android,
      package: settings.androidPackageName,
      googleServicesFile: './config/google-services.json',
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: APP_LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
        },
      ],
    },
    plugins: [
      ...(config.plugins ?? []),
      [
        'expo-build-properties',
        {
          android: { minSdkVersion: MIN_ANDROID_SDK_VERSION, usesCleartextTraffic: false },
          // A build with the iOS 27 SDK aborts at launch without the scene life cycle.
          ios: { enableSceneSupport: true },
        },
      ],
    ],
  };
}

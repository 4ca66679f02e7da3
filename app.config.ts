// Expo transpiles only this file; the hook lets it import other TypeScript modules.
import 'tsx/cjs';
import { APP_LINK_PATH_PREFIXES } from '@clubroom/domain';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseProductionConfig } from './config/parseProductionConfig';

/** Android 8 added notification channels, which an offline sign-out needs to silence pushes. */
const MIN_ANDROID_SDK_VERSION = 26;

export default function createExpoConfig({
  config,
  projectRoot,
}: ConfigContext): Partial<ExpoConfig> {
  const configPath = path.resolve(
    projectRoot,
    process.env.CLUBROOM_CONFIG ?? 'config/production.json',
  );
  if (!existsSync(configPath)) {
    throw new Error(
      `${configPath} does not exist. Copy config/production.sample.json and edit it.`,
    );
  }
  const settings = parseProductionConfig(JSON.parse(readFileSync(configPath, 'utf8')));
  const { host } = new URL(settings.linkBaseUrl);

  return {
    ...config,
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
        { android: { minSdkVersion: MIN_ANDROID_SDK_VERSION, usesCleartextTraffic: false } },
      ],
    ],
  };
}

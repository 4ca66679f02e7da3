import type { ExpoConfig } from 'expo/config';
import baseConfig from '../app.json';

/** The production settings, with asset and plugin paths relative to this directory. */
const { expo } = JSON.parse(JSON.stringify(baseConfig).replaceAll('"./', '"../')) as {
  expo: ExpoConfig;
};

const APPLICATION_ID = 'org.example.clubroom.dev';

export default {
  ...expo,
  platforms: ['ios', 'android', 'web'],
  ios: {
    ...expo.ios,
    bundleIdentifier: APPLICATION_ID,
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: true } },
  },
  android: { ...expo.android, package: APPLICATION_ID },
  web: { output: 'single', favicon: require.resolve('../assets/images/splash.png') },
} satisfies ExpoConfig;

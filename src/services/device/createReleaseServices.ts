import { PUBLIC_SETTINGS_PATH, publicSettingsSchema } from '@clubroom/domain';
import Constants from 'expo-constants';
import { z } from 'zod';
import type { AppConfig, AppServices } from '../AppServices';

/** The installed version, and the settings that say whether it is still supported. */
export function createReleaseServices({
  linkBaseUrl,
}: AppConfig): Pick<AppServices, 'appVersion' | 'fetchPublicSettings'> {
  return {
    appVersion: z.string().parse(Constants.expoConfig?.version),
    fetchPublicSettings: async () =>
      publicSettingsSchema.parse(await (await fetch(linkBaseUrl + PUBLIC_SETTINGS_PATH)).json()),
  };
}

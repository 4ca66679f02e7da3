import type { PublicSettings } from '@clubroom/domain';
import type { FunctionsConfig } from '../core/FunctionsContext';

export function createPublicSettings(config: FunctionsConfig): PublicSettings {
  return {
    minimumAppVersion: config.minimumAppVersion,
    storeUrls: {
      ios: config.appStoreUrl,
      android: `https://play.google.com/store/apps/details?id=${config.androidPackageName}`,
    },
  };
}

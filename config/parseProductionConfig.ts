import {
  httpsUrlSchema,
  parseSettings,
  requiredSettingSchema,
  sharedSettingsSchema,
} from '@clubroom/domain';
import { z } from 'zod';

const productionConfigSchema = sharedSettingsSchema.extend({
  /** The name under the icon. */
  appName: requiredSettingSchema.optional(),
  termsUrl: httpsUrlSchema,
  privacyUrl: httpsUrlSchema,
  firebase: z.object({
    apiKey: requiredSettingSchema,
    projectId: requiredSettingSchema,
    appId: requiredSettingSchema,
  }),
});

export function parseProductionConfig(settings: unknown): z.infer<typeof productionConfigSchema> {
  return parseSettings(productionConfigSchema, settings);
}

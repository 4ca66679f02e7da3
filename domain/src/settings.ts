import { z } from 'zod';

export const requiredSettingSchema = z.string('is required').trim().min(1, 'is required');

export const httpsUrlSchema = z.url({ protocol: /^https$/, error: 'must be an https:// URL' });

export const DEFAULT_REGION = 'us-central1';

/** The settings of config/production.json that the app and the functions both read. */
export const sharedSettingsSchema = z.object({
  organizationName: requiredSettingSchema,
  supportEmail: z.email('must be an e-mail address'),
  linkBaseUrl: z
    .string('is required')
    .regex(
      /^https:\/\/[a-z\d.-]+$/,
      'must be a lower-case https:// origin without a trailing slash',
    ),
  iosBundleIdentifier: requiredSettingSchema,
  androidPackageName: requiredSettingSchema,
  region: z
    .string()
    .regex(/^[a-z]+-[a-z]+\d+$/, 'must be a Cloud Functions region, such as europe-west1')
    .default(DEFAULT_REGION),
});

/** Throws an error that names every missing or invalid setting, and never includes a value. */
export function parseSettings<T>(schema: z.ZodType<T>, settings: unknown): T {
  const result = schema.safeParse(settings);
  if (result.success) return result.data;
  const issueMessages = result.error.issues.map(
    ({ path, message }) => `${path.join('.')}: ${message}`,
  );
  throw new Error(`Invalid configuration. ${issueMessages.join('; ')}`);
}

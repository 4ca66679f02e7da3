import { z } from 'zod';

export const requiredSettingSchema = z.string('is required').trim().min(1, 'is required');

export const httpsUrlSchema = z.url({ protocol: /^https$/, error: 'must be an https:// URL' });

/** The settings that the app and the functions both have. */
export const sharedSettingsSchema = z.object({
  organizationName: requiredSettingSchema,
  supportEmail: z.email('must be an e-mail address'),
  linkBaseUrl: z
    .string('is required')
    .regex(
      /^https:\/\/[a-z\d.-]+$/,
      'must be a lower-case https:// origin without a trailing slash',
    ),
  androidPackageName: requiredSettingSchema,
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

import {
  appVersionSchema,
  emailSchema,
  httpsUrlSchema,
  requiredSettingSchema,
  sharedSettingsSchema,
} from '@clubroom/domain';
import { z } from 'zod';

const fingerprintSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'must be a colon-separated SHA-256 fingerprint');

const smtpSchema = z
  .object(
    {
      host: requiredSettingSchema,
      port: z
        .int()
        .min(1)
        .max(65_535)
        .refine((port) => port !== 25, 'is blocked by Google Cloud: use 587 or 465')
        .default(587),
      user: requiredSettingSchema,
      /** Defaults to `user`. */
      from: requiredSettingSchema.optional(),
      /** The defaults are within the limits of both Google Workspace and Microsoft 365. */
      dailyLimit: z.int().min(1).default(2000),
      minuteLimit: z.int().min(1).default(30),
      /** The share of both limits that bulk mail leaves for sign-in mail. */
      reservedPercent: z.int().min(10).max(90).default(15),
      /** The client credentials grant, with the client secret in `SMTP_PASSWORD`. */
      oauth2: z
        .object({
          tokenUrl: httpsUrlSchema,
          clientId: requiredSettingSchema,
          scope: requiredSettingSchema.default('https://outlook.office365.com/.default'),
        })
        .optional(),
    },
    'is required',
  )
  .refine(({ user, from = user }) => from.includes('@'), {
    path: ['from'],
    error: "must contain the sender's e-mail address",
  });

/** The part of config/production.json that the functions read. */
export const serverSettingsSchema = sharedSettingsSchema.extend({
  bootstrapAdminEmail: requiredSettingSchema.pipe(emailSchema),
  firebase: z.object({ projectId: requiredSettingSchema }, 'is required'),
  smtp: smtpSchema,
  storage: z.object(
    {
      bucketUrl: httpsUrlSchema,
      region: requiredSettingSchema,
      accessKeyId: requiredSettingSchema,
    },
    'is required',
  ),
  pushGatewayUrl: httpsUrlSchema,
  minimumAppVersion: appVersionSchema.default('2.0.0'),
  appStoreUrl: httpsUrlSchema.nullable().default(null),
  appleTeamId: requiredSettingSchema.regex(
    /^[\dA-Z]{10}$/,
    'must be 10 capital letters and digits',
  ),
  androidCertificateFingerprints: z
    .array(fingerprintSchema, 'must be a list')
    .min(1, 'is required'),
});

/** Kept in Secret Manager. */
export const secretsSchema = z.object({
  SMTP_PASSWORD: requiredSettingSchema,
  PUSH_GATEWAY_TOKEN: requiredSettingSchema,
  S3_SECRET_ACCESS_KEY: requiredSettingSchema,
});

export type ServerSettings = z.infer<typeof serverSettingsSchema>;
export type Secrets = z.infer<typeof secretsSchema>;

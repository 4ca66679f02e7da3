import {
  emailSchema,
  httpsUrlSchema,
  parseSettings,
  requiredSettingSchema,
  sharedSettingsSchema,
} from '@clubroom/domain';
import { memoize } from 'es-toolkit';
import { z } from 'zod';
import type { FunctionsServices } from './core/FunctionsContext';
import { createGatewayPushSender } from './services/createGatewayPushSender';
import { createS3ObjectStorage } from './services/createS3ObjectStorage';
import { createSmtpMailSender } from './services/createSmtpMailSender';

const IMPLICIT_TLS_PORT = 465;

const fingerprintSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'must be a colon-separated SHA-256 fingerprint');

export const parametersSchema = z.object({
  ORGANIZATION_NAME: sharedSettingsSchema.shape.organizationName,
  SUPPORT_EMAIL: sharedSettingsSchema.shape.supportEmail,
  BOOTSTRAP_ADMIN_EMAIL: emailSchema,
  LINK_BASE_URL: sharedSettingsSchema.shape.linkBaseUrl,
  APPLE_APP_ID: requiredSettingSchema,
  ANDROID_PACKAGE_NAME: sharedSettingsSchema.shape.androidPackageName,
  ANDROID_CERTIFICATE_FINGERPRINTS: requiredSettingSchema
    .transform((list) => list.split(','))
    .pipe(z.array(fingerprintSchema)),
  SMTP_HOST: requiredSettingSchema,
  SMTP_PORT: z.coerce.number().int().min(1).max(65_535),
  SMTP_USER: requiredSettingSchema,
  SMTP_FROM: requiredSettingSchema,
  PUSH_GATEWAY_URL: httpsUrlSchema,
  S3_BUCKET_URL: httpsUrlSchema,
  S3_REGION: requiredSettingSchema,
  S3_ACCESS_KEY_ID: requiredSettingSchema,
});

export const secretsSchema = z.object({
  SMTP_PASSWORD: requiredSettingSchema,
  PUSH_GATEWAY_TOKEN: requiredSettingSchema,
  S3_SECRET_ACCESS_KEY: requiredSettingSchema,
});

/** Calls `readSettings` on first use: secrets are absent while a deploy discovers the functions. */
export function createProductionServices(readSettings: () => unknown): FunctionsServices {
  const getSettings = memoize(() =>
    parseSettings(parametersSchema.extend(secretsSchema.shape), readSettings()),
  );
  const selectSettings =
    <T>(select: (settings: ReturnType<typeof getSettings>) => T) =>
    () =>
      select(getSettings());

  return {
    getConfig: selectSettings((settings) => ({
      organizationName: settings.ORGANIZATION_NAME,
      supportEmail: settings.SUPPORT_EMAIL,
      bootstrapAdminEmail: settings.BOOTSTRAP_ADMIN_EMAIL,
      linkBaseUrl: settings.LINK_BASE_URL,
      appleAppId: settings.APPLE_APP_ID,
      androidPackageName: settings.ANDROID_PACKAGE_NAME,
      androidCertificateFingerprints: settings.ANDROID_CERTIFICATE_FINGERPRINTS,
      passkeyOrigin: settings.LINK_BASE_URL,
    })),
    mailSender: createSmtpMailSender(
      selectSettings((settings) => ({
        from: settings.SMTP_FROM,
        transport: {
          host: settings.SMTP_HOST,
          port: settings.SMTP_PORT,
          secure: settings.SMTP_PORT === IMPLICIT_TLS_PORT,
          requireTLS: true,
          auth: { user: settings.SMTP_USER, pass: settings.SMTP_PASSWORD },
        },
      })),
    ),
    pushSender: createGatewayPushSender(
      selectSettings((settings) => ({
        url: settings.PUSH_GATEWAY_URL,
        accessToken: settings.PUSH_GATEWAY_TOKEN,
        iosBundleIdentifier: settings.APPLE_APP_ID.replace(/^[^.]+\./, ''),
      })),
    ),
    objectStorage: createS3ObjectStorage(
      selectSettings((settings) => ({
        bucketUrl: settings.S3_BUCKET_URL,
        region: settings.S3_REGION,
        accessKeyId: settings.S3_ACCESS_KEY_ID,
        secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
      })),
    ),
  };
}

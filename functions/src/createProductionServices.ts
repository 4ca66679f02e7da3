import { pick } from 'es-toolkit';
import type { FunctionsServices } from './core/FunctionsContext';
import type { Secrets, ServerSettings } from './serverSettings';
import { createGatewayPushSender } from './services/createGatewayPushSender';
import { createS3ObjectStorage } from './services/createS3ObjectStorage';
import { createSmtpMailSender } from './services/createSmtpMailSender';

const IMPLICIT_TLS_PORT = 465;

/** Calls `getSecrets` on first use: secrets are absent while a deploy discovers the functions. */
export function createProductionServices(
  settings: ServerSettings,
  getSecrets: () => Secrets,
): FunctionsServices {
  const { smtp, iosBundleIdentifier } = settings;
  return {
    getConfig: () => ({
      ...pick(settings, [
        'organizationName',
        'supportEmail',
        'bootstrapAdminEmail',
        'linkBaseUrl',
        'minimumAppVersion',
        'appStoreUrl',
        'androidPackageName',
        'androidCertificateFingerprints',
      ]),
      appleAppId: `${settings.appleTeamId}.${iosBundleIdentifier}`,
      passkeyOrigin: settings.linkBaseUrl,
      mailLimits: pick(smtp, ['dailyLimit', 'minuteLimit', 'reservedPercent']),
    }),
    mailSender: createSmtpMailSender(() => ({
      from: smtp.from ?? smtp.user,
      transport: {
        host: smtp.host,
        port: smtp.port,
        secure: smtp.port === IMPLICIT_TLS_PORT,
        requireTLS: true,
      },
      login: { user: smtp.user, secret: getSecrets().SMTP_PASSWORD, oauth2: smtp.oauth2 },
    })),
    pushSender: createGatewayPushSender(() => ({
      url: settings.pushGatewayUrl,
      accessToken: getSecrets().PUSH_GATEWAY_TOKEN,
      iosBundleIdentifier,
    })),
    objectStorage: createS3ObjectStorage(() => ({
      ...settings.storage,
      secretAccessKey: getSecrets().S3_SECRET_ACCESS_KEY,
    })),
  };
}

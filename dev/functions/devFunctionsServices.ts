import type { FunctionsServices } from '../../functions/src/core/FunctionsContext';
import { createSmtpMailSender } from '../../functions/src/services/createSmtpMailSender';
import { endpoints } from '../endpoints/nodeEndpoints';
import { fakeObjectStorage } from '../media/fakeObjectStorage';
import { ORGANIZATION } from '../organization';
import { fakePushSender } from '../push/fakePushSender';

export const devFunctionsServices: FunctionsServices = {
  getConfig: () => ({
    organizationName: ORGANIZATION.organizationName,
    supportEmail: ORGANIZATION.supportEmail,
    bootstrapAdminEmail: 'founder@example.org',
    linkBaseUrl: endpoints.devServerUrl,
    minimumAppVersion: '2.0.0',
    appStoreUrl: 'https://apps.example.org/clubroom',
    appleAppId: 'ABCDE12345.org.example.clubroom',
    androidPackageName: 'org.example.clubroom',
    androidCertificateFingerprints: [Array<string>(32).fill('AB').join(':')],
    passkeyOrigin: endpoints.appUrl,
    mailLimits: { dailyLimit: 100_000, minuteLimit: 60_000, reservedPercent: 50 },
  }),
  mailSender: createSmtpMailSender(() => ({
    transport: { host: endpoints.host, port: endpoints.ports.smtp },
    from: 'clubroom@example.org',
  })),
  pushSender: fakePushSender,
  objectStorage: fakeObjectStorage,
};

import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { MailSender } from '../services/MailSender';
import type { ObjectStorage } from '../services/ObjectStorage';
import type { PushSender } from '../services/PushSender';

/** What the SMTP server accepts, and the share of both limits that bulk mail leaves unused. */
export type MailLimits = Record<'dailyLimit' | 'minuteLimit' | 'reservedPercent', number>;

export interface FunctionsConfig {
  organizationName: string;
  supportEmail: string;
  bootstrapAdminEmail: string;
  /** Origin of public pages and app links, without a trailing slash. */
  linkBaseUrl: string;
  minimumAppVersion: string;
  /** Null until the app is in Apple's store. */
  appStoreUrl: string | null;
  /** `<team id>.<bundle identifier>`. */
  appleAppId: string;
  androidPackageName: string;
  /** SHA-256 of each signing certificate, as colon-separated hexadecimal. */
  androidCertificateFingerprints: string[];
  /** The passkeys' web origin. Its host name is the relying party id. */
  passkeyOrigin: string;
  mailLimits: MailLimits;
}

export interface FunctionsServices {
  getConfig: () => FunctionsConfig;
  mailSender: MailSender;
  pushSender: PushSender;
  objectStorage: ObjectStorage;
}

export interface FunctionsContext extends FunctionsServices {
  auth: Auth;
  firestore: Firestore;
}

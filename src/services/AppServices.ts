import type { PublicSettings } from '@clubroom/domain';
import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { CalendarService } from './CalendarService';
import type { ConnectivityService } from './ConnectivityService';
import type { HapticsService } from './HapticsService';
import type { MediaServices } from './media/MediaServices';
import type { PasskeyService } from './PasskeyService';
import type { PushService } from './push/PushService';
import type { ShareService } from './ShareService';
import type { KeyValueStorage } from './storage/KeyValueStorage';

export interface AppConfig {
  organizationName: string;
  supportEmail: string;
  termsUrl: string;
  privacyUrl: string;
  /** Origin of public pages and app links, without a trailing slash. */
  linkBaseUrl: string;
}

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

/** Everything that an entry point passes to `App`. */
export interface AppServices extends MediaServices {
  config: AppConfig;
  /** `version` in app.json. */
  appVersion: string;
  fetchPublicSettings: () => Promise<PublicSettings>;
  firebase: FirebaseClients;
  storage: KeyValueStorage;
  connectivity: ConnectivityService;
  /** Returns a random UUID. */
  generateId: () => string;
  calendar: CalendarService;
  share: ShareService;
  haptics: HapticsService;
  passkeys: PasskeyService;
  push: PushService;
}

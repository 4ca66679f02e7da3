import type { Platform } from '../../../config/appBundles';

export interface HttpRequest {
  method: string;
  url: URL;
  body: string;
}

/** Resolves to the body of a 200 response, or rejects for a failed connection. */
export type RequestHandler = (request: HttpRequest) => Promise<string>;

/** The state of a phone that outlives a launch. */
export interface Device {
  platform: Platform;
  asyncStorage: Map<string, string>;
  secureStore: Map<string, string>;
}

/** What the stubs of native modules read and call during one launch. */
export interface NativeHost extends Device {
  isOnline: boolean;
  launchUrl: string | null;
  sendRequest: RequestHandler;
  emitEvent: (eventName: string, payload: unknown) => void;
  copyToRealm: (value: object) => object;
  runTask: (task: () => void) => void;
  reportError: (error: unknown) => void;
}

export const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** Returns a device with a copy of the storage of `source`, or a fresh installation. */
export function createDevice(platform: Platform, source?: Device): Device {
  return {
    platform,
    asyncStorage: new Map(source?.asyncStorage),
    secureStore: new Map(source?.secureStore),
  };
}

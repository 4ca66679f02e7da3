import { randomUUID } from 'node:crypto';
import { expo } from '../../../app.json';
import { parseProductionConfig } from '../../../config/parseProductionConfig';
import sampleSettings from '../../../config/production.sample.json';
import { createStub } from './createStub';
import type { NativeHost } from './Device';

/** Optional modules that the app does not link. */
const ABSENT_MODULE_NAMES = ['ExpoAppMetrics', 'ExpoGo', 'ExpoObserve', 'ExpoUpdates'];

/** The file system is empty. */
class MissingPath {
  readonly exists = false;
  constructor(readonly uri: string) {}
  validatePath() {}
}

function createFetchModule({ sendRequest }: NativeHost, SharedObject: new () => object) {
  const responseBodies = new WeakMap<object, string>();

  class NativeResponse extends SharedObject {
    status = 200;
    _rawHeaders = [];
    async text() {
      return responseBodies.get(this);
    }
  }

  class NativeRequest {
    constructor(private readonly response: NativeResponse) {}
    async start(url: string, { method }: { method: string }, bytes: Uint8Array | null) {
      const body = Buffer.from(bytes ?? []).toString();
      responseBodies.set(this.response, await sendRequest({ method, url: new URL(url), body }));
    }
    cancel() {}
  }

  return { NativeRequest, NativeResponse };
}

/** Returns `globalThis.expo`. An unlisted module, class or method does nothing. */
export function createExpoGlobal(host: NativeHost) {
  const { secureStore } = host;

  class EventEmitter {
    addListener() {
      return { remove() {} };
    }
    removeListener() {}
    removeAllListeners() {}
    release() {}
  }

  function createMember(name: string) {
    if (/^[A-Z]/.test(name)) return class extends EventEmitter {};
    return name.endsWith('Async') ? async () => undefined : () => undefined;
  }

  const membersByModule: Record<string, object> = {
    ExpoAsset: { downloadAsync: async (url: string) => url },
    ExpoCrypto: { randomUUID },
    ExpoFetchModule: createFetchModule(host, EventEmitter),
    ExpoFontLoader: { getLoadedFonts: () => [] },
    ExpoLocalization: {
      getLocales: () => [{ languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB' }],
      getCalendars: () => [{ timeZone: 'Europe/London', uses24hourClock: true, firstWeekday: 2 }],
    },
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: async () => ({ granted: true, status: 'granted' }),
    },
    ExpoNotificationPresenter: { getPresentedNotificationsAsync: async () => [] },
    ExpoPushTokenManager: { getDevicePushTokenAsync: async () => 'a'.repeat(64) },
    ExpoSecureStore: {
      getValueWithKeyAsync: async (key: string) => secureStore.get(key) ?? null,
      setValueWithKeyAsync: async (value: string, key: string) => secureStore.set(key, value),
      deleteValueWithKeyAsync: async (key: string) => secureStore.delete(key),
    },
    ExponentConstants: {
      executionEnvironment: 'bare',
      manifest: JSON.stringify({ ...expo, extra: parseProductionConfig(sampleSettings) }),
    },
    FileSystem: {
      cacheDirectory: 'file:///cache/',
      documentDirectory: 'file:///documents/',
      FileSystemDirectory: MissingPath,
      FileSystemFile: MissingPath,
    },
    ReactNativePasskeys: { isSupported: () => true },
  };

  return {
    EventEmitter,
    NativeModule: EventEmitter,
    SharedObject: EventEmitter,
    SharedRef: EventEmitter,
    uuidv4: randomUUID,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
    modules: createStub({}, (name) =>
      ABSENT_MODULE_NAMES.includes(name)
        ? undefined
        : createStub(Object.assign(new EventEmitter(), membersByModule[name]), createMember),
    ),
  };
}

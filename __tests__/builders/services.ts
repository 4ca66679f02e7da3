import { DEFAULT_BRAND_COLOR, type PublicSettings } from '@clubroom/domain';
import { randomUUID } from 'node:crypto';
import { ORGANIZATION } from '../../dev/organization';
import type { AppServices } from '../../src/services/AppServices';
import { createTestCalendar } from './calendarService';
import { createTestMediaServices } from './mediaServices';
import { createTestPushService } from './pushService';

/** Device storage. `entries` is open to inspection, and `isFull` makes every write fail. */
export function createMemoryStorage(initialEntries: Record<string, string> = {}) {
  const entries = new Map(Object.entries(initialEntries));
  const storage = {
    entries,
    isFull: false,
    getItem: async (key: string) => entries.get(key) ?? null,
    getAllKeys: async () => [...entries.keys()],
    multiRemove: async (keys: readonly string[]) => keys.forEach((key) => entries.delete(key)),
    setItem: async (key: string, value: string) => {
      if (storage.isFull) throw new Error('database or disk is full');
      entries.set(key, value);
    },
  };
  return storage;
}

export function createTestConnectivity(isInitiallyOnline = true) {
  const listeners = new Set<(isOnline: boolean) => void>();
  return {
    setOnline: (isOnline: boolean) => listeners.forEach((listener) => listener(isOnline)),
    onChange: (listener: (isOnline: boolean) => void) => {
      listeners.add(listener);
      if (!isInitiallyOnline) listener(false);
      return () => listeners.delete(listener);
    },
  };
}

export function buildPublicSettings(overrides: Partial<PublicSettings> = {}) {
  return {
    minimumAppVersion: '2.0.0',
    storeUrls: { ios: 'https://apps.example.org/ios', android: 'https://apps.example.org/android' },
    brand: { name: ORGANIZATION.organizationName, color: DEFAULT_BRAND_COLOR, logoPath: null },
    ...overrides,
  };
}

/** Services that do nothing. A test that reaches Firebase passes `firebase`. */
export function buildServices(overrides: Partial<AppServices> = {}) {
  return {
    ...createTestMediaServices(),
    config: { ...ORGANIZATION, linkBaseUrl: 'https://club.example.org' },
    appVersion: '2.0.0',
    fetchPublicSettings: async () => buildPublicSettings(),
    storage: createMemoryStorage(),
    connectivity: createTestConnectivity(),
    generateId: randomUUID,
    calendar: createTestCalendar(),
    share: { share: async () => undefined },
    haptics: { play: () => undefined },
    passkeys: { isSupported: () => false },
    push: createTestPushService(),
    ...overrides,
  } as AppServices;
}

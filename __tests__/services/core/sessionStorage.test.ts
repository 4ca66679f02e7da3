import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { createSessionStorage } from '../../../src/services/device/createSessionStorage';
import version1Storage from '../../fixtures/v1/deviceStorage.json';

const FIREBASE_KEY = 'firebase:authUser:AIza_key-1:[DEFAULT]';
const mockKeychain = new Map<string, string>();

// The library's own key validation runs; only the native module is replaced.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  getValueWithKeyAsync: async (key: string) => mockKeychain.get(key) ?? null,
  deleteValueWithKeyAsync: async (key: string) => mockKeychain.delete(key),
  setValueWithKeyAsync: async (value: string, key: string) => {
    if (Buffer.byteLength(value) > 2048 || value.includes('!'))
      throw new Error('keychain write failed');
    mockKeychain.set(key, value);
  },
}));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(async () => {
  mockKeychain.clear();
  await AsyncStorage.multiSet(Object.entries(version1Storage));
});

test('an update from format version 1 keeps the session, and a reinstall removes it', async () => {
  await createSessionStorage().setItem(FIREBASE_KEY, 'session');
  expect(await createSessionStorage().getItem(FIREBASE_KEY)).toBe('session');

  await AsyncStorage.clear();
  const storage = createSessionStorage();
  expect(await storage.getItem(FIREBASE_KEY)).toBeNull();
  expect(mockKeychain.size).toBe(0);
  await storage.setItem(FIREBASE_KEY, 'next session');
  expect(await storage.getItem(FIREBASE_KEY)).toBe('next session');
});

test('a failed read of the app’s storage does not count as a reinstall', async () => {
  await createSessionStorage().setItem(FIREBASE_KEY, 'session');
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('database is locked'));
  expect(await createSessionStorage().getItem(FIREBASE_KEY)).toBe('session');
});

test('stores a session larger than 2 KB under a key that SecureStore would reject', async () => {
  const session = JSON.stringify({ token: 'x'.repeat(3000), name: '😀'.repeat(1500) });
  await expect(SecureStore.setItemAsync(FIREBASE_KEY, 'x')).rejects.toThrow('Invalid key');
  await createSessionStorage().setItem(FIREBASE_KEY, session);
  expect(await createSessionStorage().getItem(FIREBASE_KEY)).toBe(session);
});

test('keeps the previous session when a write is interrupted', async () => {
  const storage = createSessionStorage();
  await storage.setItem(FIREBASE_KEY, 'a'.repeat(1200));
  await expect(storage.setItem(FIREBASE_KEY, `${'b'.repeat(1200)}!`)).rejects.toThrow();
  expect(await storage.getItem(FIREBASE_KEY)).toBe('a'.repeat(1200));
});

test('applies concurrent writes in order and leaves nothing after removal', async () => {
  const storage = createSessionStorage();
  await Promise.all([
    storage.setItem(FIREBASE_KEY, 'a'.repeat(3000)),
    storage.setItem(FIREBASE_KEY, 'b'),
  ]);
  expect(await storage.getItem(FIREBASE_KEY)).toBe('b');
  await storage.removeItem(FIREBASE_KEY);
  expect(await storage.getItem(FIREBASE_KEY)).toBeNull();
  expect(mockKeychain.size).toBe(0);
});

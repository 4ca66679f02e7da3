import AsyncStorage from '@react-native-async-storage/async-storage';
import { chunk } from 'es-toolkit/array/chunk';
import { range } from 'es-toolkit/math/range';
import * as SecureStore from 'expo-secure-store';
import { createSerialQueue } from '../createSerialQueue';
import { MEMBER_ID_KEY, type SessionStorage } from '../SessionStorage';

/** In code points. At up to 4 bytes each, a chunk stays under the 2,048 bytes that iOS accepts. */
const CHUNK_LENGTH = 500;
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** SecureStore accepts only keys that match `[\w.-]+`, and Firebase's keys contain colons. */
function encodeKey(key: string): string {
  return key.replace(/[^A-Za-z\d-]/g, (character) => `_${character.charCodeAt(0)}_`);
}

async function readChunkKeys(key: string): Promise<string[] | null> {
  const manifest = await SecureStore.getItemAsync(encodeKey(key), OPTIONS);
  return manifest === null ? null : toChunkKeys(key, manifest);
}

/** `manifest` is a generation (`a` or `b`) followed by the chunk count. */
function toChunkKeys(key: string, manifest: string): string[] {
  return range(Number(manifest.slice(1))).map(
    (index) => `${encodeKey(key)}.${index}${manifest.charAt(0)}`,
  );
}

async function deleteKeys(keys: string[]): Promise<void> {
  for (const key of keys) await SecureStore.deleteItemAsync(key, OPTIONS);
}

async function getItem(key: string): Promise<string | null> {
  const chunkKeys = await readChunkKeys(key);
  if (chunkKeys === null) return null;
  const chunks = await Promise.all(
    chunkKeys.map((chunkKey) => SecureStore.getItemAsync(chunkKey, OPTIONS)),
  );
  return chunks.includes(null) ? null : chunks.join('');
}

/** Writes the other generation and then the manifest, so an interruption keeps the old value. */
async function setItem(key: string, value: string): Promise<void> {
  const previousChunkKeys = (await readChunkKeys(key)) ?? [];
  const chunks = chunk(Array.from(value), CHUNK_LENGTH);
  const manifest = `${previousChunkKeys[0]?.endsWith('a') ? 'b' : 'a'}${chunks.length}`;
  for (const [index, chunkKey] of toChunkKeys(key, manifest).entries()) {
    await SecureStore.setItemAsync(chunkKey, chunks[index]?.join('') ?? '', OPTIONS);
  }
  await SecureStore.setItemAsync(encodeKey(key), manifest, OPTIONS);
  await deleteKeys(previousChunkKeys);
}

async function removeItem(key: string): Promise<void> {
  await deleteKeys([encodeKey(key), ...((await readChunkKeys(key)) ?? [])]);
}

/** The iOS keychain outlives the app, while deleting the app removes `MEMBER_ID_KEY`. */
async function restoreItem(key: string): Promise<string | null> {
  const isReinstalled = await AsyncStorage.getItem(MEMBER_ID_KEY).then(
    (memberId) => memberId === null,
    () => false,
  );
  if (isReinstalled) await removeItem(key);
  return getItem(key);
}

export function createSessionStorage(): SessionStorage {
  const runExclusively = createSerialQueue();
  // A sign-in stores its session before `MEMBER_ID_KEY`.
  const writtenKeys = new Set<string>();
  return {
    getItem: (key) =>
      runExclusively(() => (writtenKeys.has(key) ? getItem(key) : restoreItem(key))),
    setItem: (key, value) => {
      writtenKeys.add(key);
      return runExclusively(() => setItem(key, value));
    },
    removeItem: (key) => runExclusively(() => removeItem(key)),
  };
}

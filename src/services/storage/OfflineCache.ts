import { z } from 'zod';
import type { KeyValueStorage } from './KeyValueStorage';
import { readStoredJson } from './readStoredJson';

const FORMAT_VERSION = 1;
const INDEX_KEY = '#index';
/** In UTF-16 units. At up to 3 bytes each, an entry stays under Android's 2 MB row limit. */
export const MAX_CACHE_ENTRY_LENGTH = 600_000;
export const MAX_CACHE_LENGTH = 16_000_000;

const indexSchema = z.array(z.tuple([z.string(), z.number()]));

function getStorageKey(memberId: string, key: string): string {
  return `cache/v${FORMAT_VERSION}/${memberId}/${key}`;
}

/**
 * Disposable copies of server data. It evicts the least recently used entries, and logs a failure
 * instead of throwing, because the server has everything that it holds.
 */
export class OfflineCache {
  private openMemberId: string | null = null;
  /** Entry lengths by key, least recently used first. */
  private index = new Map<string, number>();
  private lastOperation: Promise<void> = Promise.resolve();
  private lastRevocation: Promise<void> = Promise.resolve();

  constructor(private readonly storage: KeyValueStorage) {}

  /** Accepts writes for `memberId` only, so that a late response cannot outlive a sign-out. */
  open(memberId: string): Promise<void> {
    return this.enqueue(async () => {
      const indexKey = getStorageKey(memberId, INDEX_KEY);
      this.index = new Map(await readStoredJson(this.storage, indexKey, indexSchema));
      this.openMemberId = memberId;
    });
  }

  /** Stops accepting writes and removes every entry of `memberId`. */
  clear(memberId: string): Promise<void> {
    return this.enqueue(async () => {
      this.openMemberId = null;
      await this.removeEntries(memberId, await this.listKeys(memberId));
    });
  }

  /** Returns undefined if the entry is missing or corrupt. */
  async read<T>(memberId: string, key: string, schema: z.ZodType<T>): Promise<T | undefined> {
    await this.lastRevocation;
    const value = await readStoredJson(this.storage, getStorageKey(memberId, key), schema);
    const length = this.index.get(key);
    if (length !== undefined && this.index.delete(key)) this.index.set(key, length);
    return value;
  }

  write(memberId: string, key: string, value: unknown): Promise<void> {
    return this.enqueue(async () => {
      if (memberId !== this.openMemberId) return;
      const json = JSON.stringify(value);
      if (json.length > MAX_CACHE_ENTRY_LENGTH) return this.removeEntries(memberId, [key]);
      const isNewEntry = !this.index.delete(key);
      this.index.set(key, json.length);
      await this.removeEntries(memberId, this.getKeysToEvict());
      if (isNewEntry) {
        await this.storage.setItem(
          getStorageKey(memberId, INDEX_KEY),
          JSON.stringify([...this.index]),
        );
      }
      await this.storage.setItem(getStorageKey(memberId, key), json);
    });
  }

  remove(memberId: string, key: string): Promise<void> {
    return this.enqueue(() => this.removeEntries(memberId, [key]));
  }

  /** Removes each entry whose key or value contains one of `ids`. Reads wait for it. */
  removeReferences(memberId: string, ids: string[]): Promise<void> {
    this.lastRevocation = this.enqueue(async () => {
      for (const key of await this.listKeys(memberId)) {
        if (key === INDEX_KEY) continue;
        const json = await this.storage.getItem(getStorageKey(memberId, key));
        if (ids.some((id) => key.includes(id) || json?.includes(id))) {
          await this.removeEntries(memberId, [key]);
        }
      }
    });
    return this.lastRevocation;
  }

  private getKeysToEvict(): string[] {
    let totalLength = 0;
    return [...this.index]
      .reverse()
      .filter(([, length]) => (totalLength += length) > MAX_CACHE_LENGTH)
      .map(([key]) => key);
  }

  private async listKeys(memberId: string): Promise<string[]> {
    const prefix = getStorageKey(memberId, '');
    const storageKeys = await this.storage.getAllKeys();
    return storageKeys
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length));
  }

  private async removeEntries(memberId: string, keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    for (const key of keys) this.index.delete(key);
    await this.storage.multiRemove(keys.map((key) => getStorageKey(memberId, key)));
  }

  private enqueue(operation: () => Promise<void>): Promise<void> {
    this.lastOperation = this.lastOperation.then(operation).catch((error: unknown) => {
      console.warn('Offline cache operation failed', error);
    });
    return this.lastOperation;
  }
}

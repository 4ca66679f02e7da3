import { difference } from 'es-toolkit/array/difference';
import { noop } from 'es-toolkit/function/noop';
import { z } from 'zod';
import {
  DocumentTable,
  storedTableSchema,
  type CachedDocument,
  type TableView,
} from './DocumentTable';
import type { KeyValueStorage } from './KeyValueStorage';
import { readStoredJson } from './readStoredJson';

const ROOT_PREFIX = 'cache/';
const FORMAT_PREFIX = `${ROOT_PREFIX}v2/`;
const INDEX_KEY = '#index';
/** Holds read cursors that the server may lack, so the entry of format version 1 is kept. */
export const READ_STATE_CACHE_KEY = 'chats/readState';
/** In UTF-16 units. At up to 3 bytes each, an entry stays under Android's 2 MB row limit. */
export const MAX_CACHE_ENTRY_LENGTH = 600_000;
export const MAX_CACHE_LENGTH = 16_000_000;

const indexSchema = z.array(z.tuple([z.string(), z.number()]));

/** Where the documents and the result of a query are cached. */
export interface CacheLocation<TFields> {
  schema: z.ZodType<TFields>;
  /** Equal for all queries that can return the same document. */
  tableKey: string;
  /** Null for a result that is kept in memory only. */
  resultKey: string | null;
}

function getStorageKey(memberId: string, key: string): string {
  return `${FORMAT_PREFIX}${memberId}/${key}`;
}

/**
 * Disposable copies of server data. It evicts the least recently used entries, and logs a failure
 * instead of throwing, because the server has everything that it holds.
 *
 * A `DocumentTable` is one entry. An entry per document would be slow on iOS, where AsyncStorage
 * keeps all small values in one file and rewrites it at each change.
 */
export class OfflineCache {
  private openMemberId: string | null = null;
  /** Entry lengths by key, least recently used first. */
  private index = new Map<string, number>();
  /** The tables that have an open view or an unwritten change, by storage key. */
  private readonly tables = new Map<string, DocumentTable>();
  private readonly dirtyTables = new Set<DocumentTable>();
  private lastOperation: Promise<void> = Promise.resolve();
  /** The last opening or revocation, which every read waits for. */
  private readBarrier: Promise<void> = Promise.resolve();

  constructor(private readonly storage: KeyValueStorage) {}

  /** Accepts writes for `memberId` only, so that a late response cannot outlive a sign-out. */
  open(memberId: string): Promise<void> {
    this.readBarrier = this.enqueue(async () => {
      const indexKey = getStorageKey(memberId, INDEX_KEY);
      this.index = new Map(await readStoredJson(this.storage, indexKey, indexSchema));
      this.openMemberId = memberId;
      if (this.index.size === 0) await this.replaceEarlierFormats(memberId);
    });
    return this.readBarrier;
  }

  /** Stops accepting writes and removes every entry of `memberId`. Reads wait for it. */
  clear(memberId: string): Promise<void> {
    for (const table of this.tables.values()) table.clear();
    this.readBarrier = this.enqueue(async () => {
      this.openMemberId = null;
      await this.removeEntries(memberId, await this.listKeys(memberId));
    });
    return this.readBarrier;
  }

  /** The view is usable once `loaded` has resolved. */
  openView<TFields extends object>(
    memberId: string,
    { schema, tableKey, resultKey }: CacheLocation<TFields>,
    onChange: () => void,
  ): { view: TableView<TFields & CachedDocument>; loaded: Promise<void> } {
    const table = (this.tables.get(getStorageKey(memberId, tableKey)) ??
      this.loadTable(memberId, tableKey, schema)) as unknown as DocumentTable<
      TFields & CachedDocument
    >;
    return { view: table.openView(resultKey, onChange), loaded: table.loaded };
  }

  /** Runs `accessView` on a view of `location`, for a read or write outside a live query. */
  async withView<TFields extends object, TResult>(
    memberId: string,
    location: CacheLocation<TFields>,
    accessView: (view: TableView<TFields & CachedDocument>) => TResult | Promise<TResult>,
  ): Promise<TResult> {
    const { view, loaded } = this.openView(memberId, location, noop);
    try {
      await loaded;
      return await accessView(view);
    } finally {
      view.close();
    }
  }

  /** Reads an entry that is not a table. Returns undefined if it is missing or corrupt. */
  async read<T>(memberId: string, key: string, schema: z.ZodType<T>): Promise<T | undefined> {
    await this.readBarrier;
    const value = await readStoredJson(this.storage, getStorageKey(memberId, key), schema);
    const length = this.index.get(key);
    if (length !== undefined && this.index.delete(key)) this.index.set(key, length);
    return value;
  }

  /** Resolves to false if the entry may still have its earlier value. */
  async write(memberId: string, key: string, value: unknown): Promise<boolean> {
    let isWritten = false;
    await this.enqueue(async () => {
      const json = JSON.stringify(value);
      await this.writeEntry(memberId, key, json.length > MAX_CACHE_ENTRY_LENGTH ? null : json);
      isWritten = true;
    });
    return isWritten;
  }

  removeByPrefix(memberId: string, keyPrefix: string, keptKeys: string[]): Promise<void> {
    return this.enqueue(() => {
      const keys = [...this.index.keys()].filter((key) => key.startsWith(keyPrefix));
      return this.removeEntries(memberId, difference(keys, keptKeys));
    });
  }

  /**
   * Removes each entry whose key or value contains one of `ids`. A table in memory loses only the
   * affected documents and results. Reads wait for it.
   */
  removeReferences(memberId: string, ids: string[]): Promise<void> {
    const hasReference = (text: string | null): boolean => ids.some((id) => text?.includes(id));
    const purgedTables = new Map(this.tables);
    for (const [storageKey, table] of purgedTables) {
      if (hasReference(storageKey)) table.clear();
      else table.removeReferences(ids);
    }
    this.readBarrier = this.enqueue(async () => {
      for (const key of await this.listKeys(memberId)) {
        if (key === INDEX_KEY) continue;
        const storageKey = getStorageKey(memberId, key);
        if (!hasReference(key) && !hasReference(await this.storage.getItem(storageKey))) continue;
        await this.removeEntries(memberId, [key]);
        const table = purgedTables.get(storageKey);
        if (table) this.scheduleTableWrite(memberId, key, table);
      }
    });
    return this.readBarrier;
  }

  private loadTable(memberId: string, key: string, schema: z.ZodType<object>): DocumentTable {
    const table: DocumentTable = new DocumentTable({
      schema,
      storedTable: this.read(memberId, key, storedTableSchema),
      onDirty: () => this.scheduleTableWrite(memberId, key, table),
      onUnused: () => this.flushTable(memberId, key, table),
    });
    this.tables.set(getStorageKey(memberId, key), table);
    return table;
  }

  private scheduleTableWrite(memberId: string, key: string, table: DocumentTable): void {
    this.dirtyTables.add(table);
    // A revocation that this change causes is enqueued first, so that no termination can skip it.
    void Promise.resolve().then(() => this.flushTable(memberId, key, table));
  }

  /** Writes `table` if it has changed, and unloads it if no view is open. */
  private flushTable(memberId: string, key: string, table: DocumentTable): void {
    void this.enqueue(async () => {
      if (this.dirtyTables.delete(table))
        await this.writeEntry(memberId, key, table.serialize(MAX_CACHE_ENTRY_LENGTH));
      const storageKey = getStorageKey(memberId, key);
      if (table.isUnused && !this.dirtyTables.has(table) && this.tables.get(storageKey) === table)
        this.tables.delete(storageKey);
    });
  }

  /** A null `json` removes the entry. */
  private async writeEntry(memberId: string, key: string, json: string | null): Promise<void> {
    if (memberId !== this.openMemberId) return;
    if (json === null) return this.removeEntries(memberId, [key]);
    const isNewEntry = !this.index.delete(key);
    this.index.set(key, json.length);
    await this.removeEntries(memberId, this.getKeysToEvict());
    if (isNewEntry)
      await this.storage.setItem(
        getStorageKey(memberId, INDEX_KEY),
        JSON.stringify([...this.index]),
      );
    await this.storage.setItem(getStorageKey(memberId, key), json);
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

  private async replaceEarlierFormats(memberId: string): Promise<void> {
    const storageKeys = (await this.storage.getAllKeys()).filter(
      (key) => key.startsWith(ROOT_PREFIX) && !key.startsWith(FORMAT_PREFIX),
    );
    if (storageKeys.length === 0) return;
    const readStateJson = await this.storage
      .getItem(`${ROOT_PREFIX}v1/${memberId}/${READ_STATE_CACHE_KEY}`)
      .catch(() => null);
    await this.storage.multiRemove(storageKeys);
    if (readStateJson) await this.writeEntry(memberId, READ_STATE_CACHE_KEY, readStateJson);
  }

  private enqueue(operation: () => Promise<void>): Promise<void> {
    this.lastOperation = this.lastOperation.then(operation).catch((error: unknown) => {
      console.warn('Offline cache operation failed', error);
    });
    return this.lastOperation;
  }
}

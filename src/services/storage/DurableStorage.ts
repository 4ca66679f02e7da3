import { DomainError } from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import { retry } from 'es-toolkit/function/retry';
import type { z } from 'zod';
import { createSerialQueue } from '../createSerialQueue';
import type { FileService } from '../media/FileService';
import type { KeyValueStorage } from './KeyValueStorage';
import { getFormatVersion, migrateRecord } from './recordMigrations';

const READ_RETRY_COUNT = 3;

/** `v1` is the layout of the keys. Each record states its own format version. */
function getKeyPrefix(...segments: string[]): string {
  return ['data', 'v1', ...segments, ''].join('/');
}

/** A member's records that exist only on this device, such as drafts and the outbox. */
export class DurableStorage {
  /** Serializes updates that read, decide and write. Not reentrant. */
  readonly runExclusively = createSerialQueue();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly files: Pick<FileService, 'resolveStoredUri'>,
  ) {}

  async listIds(memberId: string, collection: string): Promise<string[]> {
    const prefix = getKeyPrefix(memberId, collection);
    return (await this.listKeys(prefix)).map((key) => key.slice(prefix.length));
  }

  /** Returns undefined for a missing or corrupt record. Rejects if the device fails to read it. */
  async read<T>(
    memberId: string,
    collection: string,
    id: string,
    schema: z.ZodType<T>,
  ): Promise<T | undefined> {
    const key = getKeyPrefix(memberId, collection) + id;
    const json = await retry(() => this.storage.getItem(key), READ_RETRY_COUNT);
    if (json === null) return undefined;
    try {
      const record: unknown = JSON.parse(json, (name, value: unknown) =>
        name === 'localUri' && typeof value === 'string'
          ? this.files.resolveStoredUri(value)
          : value,
      );
      return schema.parse(migrateRecord(collection, id, record));
    } catch {
      // The error is not logged, because a parser's message quotes the member's text.
      console.warn(`Skipped corrupt record ${key}`);
      return undefined;
    }
  }

  /** Returns the records of `collection` by id. Rejects if the device fails to read one. */
  async readAll<T>(
    memberId: string,
    collection: string,
    schema: z.ZodType<T>,
  ): Promise<Record<string, T>> {
    const records: Record<string, T> = {};
    const readRecord = async (id: string): Promise<void> => {
      const record = await this.read(memberId, collection, id, schema);
      if (record !== undefined) records[id] = record;
    };
    await Promise.all((await this.listIds(memberId, collection)).map(readRecord));
    return records;
  }

  /** Throws `storage_full` if the device rejects the write. */
  async write(memberId: string, collection: string, id: string, record: object): Promise<void> {
    const json = JSON.stringify({ ...record, formatVersion: getFormatVersion(collection) });
    try {
      await this.storage.setItem(getKeyPrefix(memberId, collection) + id, json);
    } catch (error) {
      throw new DomainError('storage_full', `cannot write ${collection}/${id}: ${String(error)}`);
    }
  }

  remove(memberId: string, collection: string, id: string): Promise<void> {
    return this.storage.multiRemove([getKeyPrefix(memberId, collection) + id]);
  }

  /** Returns the ids of the members who have a record on this device. */
  async listMemberIds(): Promise<string[]> {
    const prefix = getKeyPrefix();
    const keys = await this.listKeys(prefix);
    return uniq(keys.map((key) => key.slice(prefix.length, key.indexOf('/', prefix.length))));
  }

  /** Returns the unparsed records of all members except `memberId`. Rejects if one is unreadable. */
  async readOtherMembersJson(memberId: string | null): Promise<string[]> {
    const keys = await this.listKeys(getKeyPrefix());
    const otherKeys = keys.filter(
      (key) => memberId === null || !key.startsWith(getKeyPrefix(memberId)),
    );
    return compact(await Promise.all(otherKeys.map((key) => this.storage.getItem(key))));
  }

  async clear(memberId: string): Promise<void> {
    const keys = await this.listKeys(getKeyPrefix(memberId));
    if (keys.length > 0) await this.storage.multiRemove(keys);
  }

  private async listKeys(prefix: string): Promise<string[]> {
    const keys = await retry(() => this.storage.getAllKeys(), READ_RETRY_COUNT);
    return keys.filter((key) => key.startsWith(prefix));
  }
}

import { DomainError } from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import type { z } from 'zod';
import type { KeyValueStorage } from './KeyValueStorage';
import { readStoredJson } from './readStoredJson';

const FORMAT_VERSION = 1;

function getKeyPrefix(...segments: string[]): string {
  return ['data', `v${FORMAT_VERSION}`, ...segments, ''].join('/');
}

/** A member's records that exist only on this device, such as drafts and the outbox. */
export class DurableStorage {
  constructor(private readonly storage: KeyValueStorage) {}

  /** Returns the records of `collection` by id, without the unreadable ones. */
  async readAll<T>(
    memberId: string,
    collection: string,
    schema: z.ZodType<T>,
  ): Promise<Record<string, T>> {
    const prefix = getKeyPrefix(memberId, collection);
    const records: Record<string, T> = {};
    const readRecord = async (key: string): Promise<void> => {
      const record = await readStoredJson(this.storage, key, schema);
      if (record !== undefined) records[key.slice(prefix.length)] = record;
    };
    await Promise.all((await this.listKeys(prefix)).map(readRecord));
    return records;
  }

  /** Throws `storage_full` if the device rejects the write. */
  async write(memberId: string, collection: string, id: string, record: unknown): Promise<void> {
    try {
      await this.storage.setItem(getKeyPrefix(memberId, collection) + id, JSON.stringify(record));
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
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }
}

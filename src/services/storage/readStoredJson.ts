import type { z } from 'zod';
import type { KeyValueStorage } from './KeyValueStorage';

/** Returns the value under `storageKey`, or undefined if it is missing, unreadable or corrupt. */
export async function readStoredJson<T>(
  storage: KeyValueStorage,
  storageKey: string,
  schema: z.ZodType<T>,
): Promise<T | undefined> {
  try {
    const json = await storage.getItem(storageKey);
    return json === null ? undefined : schema.parse(JSON.parse(json));
  } catch {
    // The error is not logged, because a parser's message quotes the member's text.
    console.warn(`Skipped unreadable storage entry ${storageKey}`);
    return undefined;
  }
}

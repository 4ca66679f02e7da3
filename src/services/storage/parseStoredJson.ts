import { attempt } from 'es-toolkit';
import type { z } from 'zod';

/** Returns the value of `json`, or undefined if it is corrupt. `storageKey` is for the log. */
export function parseStoredJson<T>(
  storageKey: string,
  json: string,
  schema: z.ZodType<T>,
): T | undefined {
  const [error, value] = attempt(() => schema.parse(JSON.parse(json)));
  if (error === null) return value as T;
  console.warn(`Skipped corrupt storage entry ${storageKey}`);
  return undefined;
}

import { z } from 'zod';
import { brandSchema } from '../brand/appearance';

/** Where the link domain serves `PublicSettings`. */
export const PUBLIC_SETTINGS_PATH = '/settings.json';

export const appVersionSchema = z
  .string()
  .regex(/^\d+\.\d+\.\d+$/, 'must be a version such as 2.1.0');

/** What the app needs before sign-in. Every release must keep these fields, for older apps. */
export const publicSettingsSchema = z.object({
  minimumAppVersion: appVersionSchema,
  storeUrls: z.object({ ios: z.string().nullable(), android: z.string() }),
  brand: brandSchema,
});

export type PublicSettings = z.infer<typeof publicSettingsSchema>;

/** The stores accept a `version` such as 2.1, whose missing part counts as 0. */
export function isVersionBelow(version: string, minimumVersion: string): boolean {
  const parts = version.split('.');
  const differences = minimumVersion
    .split('.')
    .map((minimumPart, index) => Number(parts[index] ?? 0) - Number(minimumPart));
  return (differences.find((difference) => difference !== 0) ?? 0) < 0;
}

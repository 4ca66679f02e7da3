import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['ios', 'android'] as const;

export type Platform = (typeof PLATFORMS)[number];

/** Returns the path of the exported JavaScript bundle of `platform`, if there is one. */
export function findBundlePath(platform: Platform): string | undefined {
  const directory = path.resolve('dist/_expo/static/js', platform);
  const fileNames = existsSync(directory) ? readdirSync(directory) : [];
  const fileName = fileNames.find((name) => name.endsWith('.js'));
  return fileName && path.join(directory, fileName);
}
